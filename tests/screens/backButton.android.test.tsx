import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  fillField,
  findButton,
  launchPairedApp,
  openPinScreen,
  openTab,
  tapButtons,
} from '../support/app';
import { startServer } from '../support/environment';

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

it('closes only the top sheet', async () => {
  await launchPairedApp();
  await tapButtons('Match', /^Match format/);
  await pressBackButton();
  expect(await findButton(/^Next period/)).toBeOnTheScreen();
});

it('cancels the pairing on the PIN screen', async () => {
  await openPinScreen(await startServer());
  await findButton('Delete digit');
  await pressBackButton();
  expect(await findButton('Connect')).toBeOnTheScreen();
});

it('asks before leaving the editor with unsaved changes', async () => {
  await launchPairedApp();
  await openTab('Shortcuts');
  await tapButtons('New shortcut');
  await fillField('Title', 'Unsaved');
  await pressBackButton();
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
