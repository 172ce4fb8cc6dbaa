import { Stack } from 'expo-router';
import { AppFrame } from '../components/shell/AppFrame';
import { useStoreValue } from '../lib/runtime/hooks';

export { RecoveryScreen as ErrorBoundary } from '../components/shell/RecoveryScreen';

export default function RootLayout() {
  const stage = useStoreValue('session', (session) => session.stage);
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={stage === 'connect'}>
          <Stack.Screen name="index" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'pin'}>
          <Stack.Screen name="pin" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'remote'}>
          <Stack.Screen name="(remote)" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
