import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/dimensions';
import { listServers } from '../../lib/domain/profiles';
import { useStoreValue } from '../../lib/runtime/hooks';
import { StorageNotices } from '../settings/StorageNotices';
import { layoutStyles } from '../ui/layoutStyles';
import { Section } from '../ui/Section';
import { AddressForm } from './AddressForm';
import { DiscoverySection } from './DiscoverySection';
import { SavedServerRow } from './SavedServerRow';
import { Wordmark } from './Wordmark';

export function ConnectScreen() {
  const profiles = useStoreValue('profiles', (state) => state.profiles);
  const servers = useStoreValue('discovery', (discovery) => discovery.servers);
  const { savedServers, newServers } = listServers(profiles, servers);

  return (
    <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
      <SafeAreaView style={layoutStyles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layoutStyles.readableColumn, styles.content]}
        >
          <Wordmark />
          <StorageNotices />
          {savedServers.length > 0 && (
            <Section title="Saved">
              {savedServers.map((savedServer) => (
                <SavedServerRow key={savedServer.profile.id} savedServer={savedServer} />
              ))}
            </Section>
          )}
          <DiscoverySection newServers={newServers} hasFoundServer={servers.length > 0} />
          <Section title="Enter an address">
            <AddressForm />
          </Section>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ content: { gap: 20, padding: SPACE.lg } });
