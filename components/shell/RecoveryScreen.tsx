import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { Button } from '../ui/Button';
import { EmptyMessage } from '../ui/EmptyMessage';
import { layoutStyles } from '../ui/layoutStyles';
import { SystemThemeProvider, usePalette } from '../ui/theme';

function RecoveryMessage({ onRetry }: { onRetry: () => void }) {
  const backgroundColor = usePalette().page;
  return (
    <ScrollView style={{ backgroundColor }} contentContainerStyle={layoutStyles.grow}>
      <EmptyMessage
        icon="construct-outline"
        tone="danger"
        title="This screen ran into a problem"
        hint="The board has not changed, and nothing you saved is lost."
      >
        <Button title="Try again" onPress={onRetry} />
      </EmptyMessage>
    </ScrollView>
  );
}

/**
 * Replaces a layout whose screen threw while rendering. The runtime is above the router, so the
 * connection is unaffected. It has its own theme provider, since it may replace the root layout.
 */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const { log } = useRuntime();
  useEffect(() => {
    void hideSplashScreen();
    log.addEntry('screen.renderError');
  }, [error, log]);

  return (
    <SystemThemeProvider>
      <RecoveryMessage onRetry={retry} />
    </SystemThemeProvider>
  );
}
