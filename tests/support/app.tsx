import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';
import { TEST_PIN } from '../../dev/server/identity';
import { AppProvider } from '../../lib/runtime/AppProvider';
import { createServices, startServer } from './environment';
import { waitForDelay } from './waiting';

// expo-router's testing library installs a Reanimated mock that the bottom sheet cannot run on.
jest.dontMock('react-native-reanimated');
configure({ asyncUtilTimeout: 15_000 });
// The presets' own window is as wide as a tablet's.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

/** The first launch in a test file also transforms every route. */
const COLD_START_TIMEOUT_MS = 150_000;
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const findButton = (name) => screen.findByRole('button', { name });
export const queryButton = (name) => screen.queryByRole('button', { name });
export const findTab = (name) => screen.findByRole(TAB_ROLE, { name });
export const waitFixedTime = (durationMs) => act(() => waitForDelay(durationMs));
export const waitPastDoubleTap = () => waitFixedTime(450);

/** Matches the accessible name alone; `getByRole` also matches the text inside a control. */
export function getControl(role, name) {
  const controls = screen.getAllByLabelText(name).filter(({ props }) => props.role === role);
  expect(controls).toHaveLength(1);
  return controls[0];
}

async function pressWhenEnabled(role, name) {
  await waitFor(() => expect(getControl(role, name)).toBeEnabled());
  await act(async () => fireEvent.press(getControl(role, name)));
}

export async function tapButtons(...names) {
  for (const name of names) await pressWhenEnabled('button', name);
}

export const selectRadio = (name) => pressWhenEnabled('radio', name);
export const toggleSwitch = (name) => pressWhenEnabled('switch', name);
export const openTab = (name) => pressWhenEnabled(TAB_ROLE, name);

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitForClock(text) {
  return waitFor(() => expect(screen.getAllByRole('timer')[0]).toHaveTextContent(text));
}

/** Renders the real routes. Calling it again with the same `services` is an app restart. */
export async function launchApp(services = createServices()) {
  const view = renderRouter('./app', {
    wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
  });
  // `renderRouter` turns fake timers on, which would stop the sockets.
  jest.useRealTimers();
  await screen.findByRole('button', { name: 'Connect' }, { timeout: COLD_START_TIMEOUT_MS });
  return { services, view };
}

export async function restartApp({ services, view }) {
  await act(async () => view.unmount());
  return launchApp(services);
}

export async function openPinScreen(server) {
  const app = await launchApp();
  act(() => app.services.advertiseServer(server));
  await tapButtons(/^Main Stand/);
  return app;
}

/** Starts a server, lets `prepareServer` change it, and pairs the app with it. */
export async function launchPairedApp(serverOptions, prepareServer = () => {}) {
  const server = await startServer(serverOptions);
  prepareServer(server);
  const app = await openPinScreen(server);
  await tapButtons(...TEST_PIN);
  await findTab('Game');
  return { ...app, server };
}
