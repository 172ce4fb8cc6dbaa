import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import {
  selectRadio,
  fillField,
  findButton,
  launchPairedApp,
  openTab,
  restartApp,
  tapButtons,
} from '../support/app';
import { startServer } from '../support/environment';

async function openSettings() {
  await openTab('More');
  await tapButtons(/^Settings/);
}

it.each([
  ['Light', 'light'],
  ['Strong', 'heavy'],
])('vibrates at the %s strength', async (option, impactStyle) => {
  await launchPairedApp();
  await openSettings();
  await selectRadio(option);
  await openTab('Game');
  expect(impactAsync).toHaveBeenLastCalledWith(impactStyle);
});

it('gives two pulses for a refusal, after the tap’s own', async () => {
  await launchPairedApp({ faults: { refusedTypes: ['clock.start'] } });
  impactAsync.mockClear();
  await tapButtons('Start clock');
  await waitFor(() => expect(impactAsync).toHaveBeenCalledTimes(3));
});

it('keeps haptics off after a restart', async () => {
  const app = await launchPairedApp();
  await openSettings();
  await selectRadio('Off');
  await restartApp(app);
  impactAsync.mockClear();
  await tapButtons(/^Main Stand/, 'Increase Riverside FC score');
  expect(impactAsync).not.toHaveBeenCalled();
});

it('reorders the tabs through a screen-reader action', async () => {
  await launchPairedApp();
  await openSettings();
  fireEvent(await findButton('Reorder Media'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  const tabs = screen.getAllByLabelText(/^(Game|Media)$/);
  expect(tabs.map(({ props }) => props.accessibilityLabel)).toEqual(['Media', 'Game']);
});

it('reconnects when the open profile’s address is edited', async () => {
  await launchPairedApp();
  const otherServer = await startServer();
  await openSettings();
  await tapButtons(/^Main Stand/);
  await fillField('Port', String(otherServer.port));
  await tapButtons('Save');
  await waitFor(() => expect(otherServer.io.engine.clientsCount).toBe(1));
});

it('asks before discarding text typed in a sheet', async () => {
  await launchPairedApp();
  await openSettings();
  await tapButtons(/^Main Stand/);
  await fillField('Name', 'North End');
  await tapButtons('Close', 'Keep editing');
  expect(await screen.findByDisplayValue('North End')).toBeOnTheScreen();
});

it('clears the log', async () => {
  await launchPairedApp();
  await openSettings();
  await tapButtons('Diagnostics log');
  await screen.findByText('connection.established');
  await tapButtons('Clear');
  expect(screen.getByText('The log is empty')).toBeOnTheScreen();
});
