import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProvider } from './lib/runtime/AppProvider';
import type { Services } from './lib/services/services';

const routeContext = require.context('./app');

// The root layout hides the splash screen once the stored data and the fonts have loaded.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}
