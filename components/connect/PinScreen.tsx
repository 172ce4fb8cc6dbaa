import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/dimensions';
import { getLockoutEnd } from '../../lib/domain/pinLockout';
import { PIN_LENGTH } from '../../lib/protocol/events';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layoutStyles } from '../ui/layoutStyles';
import { selectStyles } from '../ui/theme';
import { TintedCircle } from '../ui/TintedCircle';
import { useAndroidBack } from '../ui/useAndroidBack';
import { useSecondsUntil } from '../ui/useSecondsUntil';
import { useWindowLayout } from '../ui/useWindowLayout';
import { Keypad } from './Keypad';
import { PinBoxes } from './PinBoxes';
import { PinStatus } from './PinStatus';

export function PinScreen() {
  const { session } = useRuntime();
  const { isShort, isCompact, isTablet } = useWindowLayout();
  const serverName = useStoreValue('session', ({ target }) => target?.name);
  const failure = useStoreValue('session', (state) => state.failure);
  const isAuthenticating = useStoreValue('session', ({ status }) => status === 'authenticating');
  const pinLockout = useStoreValue('device', (device) => device.pinLockout);
  const lockoutSeconds = useSecondsUntil((now) => getLockoutEnd(pinLockout, now));
  const [typedDigits, setTypedDigits] = useState('');
  // A submitted PIN is cleared by its failure.
  const digits = typedDigits.length === PIN_LENGTH && failure ? '' : typedDigits;
  // These failures are explained at length, in the space of the introduction.
  const hasNotice = !!failure && failure.reason !== 'badPin' && failure.reason !== 'unauthorized';

  useAndroidBack(session.disconnect);

  function addDigit(digit: string) {
    const nextDigits = (digits + digit).slice(0, PIN_LENGTH);
    setTypedDigits(nextDigits);
    if (nextDigits.length === PIN_LENGTH) session.submitPin(nextDigits);
  }

  return (
    <SafeAreaView style={layoutStyles.fill}>
      <View style={selectStyles(styles, 'columns', { isShort, isTablet })}>
        <ScrollView style={layoutStyles.fill} contentContainerStyle={styles.prompt}>
          {!isCompact && !hasNotice && (
            <TintedCircle tone="accent" size={56}>
              <Icon name="lock-closed" size={26} tone="accent" />
            </TintedCircle>
          )}
          <AppText
            role="heading"
            variant={isCompact ? 'title' : 'largeTitle'}
            hasLimitedScale
            isCentered
          >
            Enter the PIN
          </AppText>
          {!hasNotice && (
            <AppText tone="subdued" hasLimitedScale isCentered style={styles.hint}>
              It is shown in the desktop program on {serverName}.
            </AppText>
          )}
          <PinBoxes digits={digits} failure={failure} />
          <PinStatus lockoutSeconds={lockoutSeconds} />
        </ScrollView>
        <View style={isShort && styles.keypadColumn}>
          <Keypad
            disabled={isAuthenticating || lockoutSeconds > 0}
            onDigit={addDigit}
            onDelete={() => setTypedDigits(digits.slice(0, -1))}
          />
        </View>
      </View>
      <SafeAreaView edges={['top', 'left']} style={styles.backButton}>
        <IconButton icon="chevron-back" label="Back" tone="accent" onPress={session.disconnect} />
      </SafeAreaView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: SPACE.lg,
    gap: SPACE.sm,
  },
  isShort: { maxWidth: 800, flexDirection: 'row', gap: SPACE.xl },
  isTablet: { maxHeight: 720, marginVertical: 'auto' },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  hint: { maxWidth: 270, flexShrink: 0 },
  keypadColumn: { flex: 1, justifyContent: 'center' },
  backButton: { position: 'absolute', top: SPACE.xs, left: SPACE.xs },
});
