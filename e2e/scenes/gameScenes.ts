import { INITIAL_SEQUENCES } from '../../lib/domain/sequences';
import { expect } from '../support/fixtures';
import { SAMPLE_CARDS } from '../support/sampleCards';
import { applyExtremeState, defineRemoteScene } from './remoteScene';

function defineTapScene(...names) {
  return defineRemoteScene(({ device }) => device.tapButtons(...names));
}

function defineShootoutScene(kicks, prepareServer = () => {}) {
  return defineRemoteScene(async ({ device, server }) => {
    prepareServer(server);
    server.playShootout(kicks);
    await device.tapButtons('Shootout');
  });
}

const runWarmUp = (server) => server.applyCommand('timer.run', { sequence: INITIAL_SEQUENCES[1] });

export const GAME_SCENES = {
  game: defineRemoteScene(({ device }) => device.installCards(SAMPLE_CARDS)),
  'game-extreme': defineRemoteScene(({ server }) => applyExtremeState(server)),
  'game-who-scored': defineTapScene('Increase Harbour Town score'),
  'game-undo': defineTapScene('Stop clock'),
  'game-both-offers': defineTapScene('Stop clock', 'Increase Harbour Town score'),
  'game-locked': defineTapScene('Lock controls'),
  'game-timer-and-media': defineRemoteScene(({ server }) => {
    runWarmUp(server);
    server.applyCommand('media.play', { playlistId: 'highlights' });
  }),
  'game-blackout': defineRemoteScene(({ server }) =>
    server.applyCommand('blackout.set', { enabled: true }),
  ),
  'game-refused': defineRemoteScene(({ device }) => device.tapButtons('Stop clock'), {
    faults: { refusedTypes: ['clock.stop'] },
  }),
  'game-unreadable': defineRemoteScene(({ server }) => {
    server.setScores(-4, 0);
    server.setClock({ period: 77 });
  }),
  'game-reconnecting': defineRemoteScene(({ server }) => server.close()),
  'game-moved': defineRemoteScene(async ({ device, server }) => {
    await server.close();
    await device.advertiseServers({ port: server.port + 1 });
  }),
  'game-restore': defineRemoteScene(async ({ device, server, startServer }) => {
    await server.close();
    await startServer({ port: server.port });
    await expect(device.getButton('Restore')).toBeVisible();
  }),
  'sheet-blackout': defineRemoteScene(({ device }) =>
    device.getByRole('switch', 'Blackout').click(),
  ),
  'sheet-clock': defineTapScene('Edit clock'),
  'sheet-score': defineRemoteScene(async ({ device }) => {
    await device.tapButtons('Riverside FC score 2');
    await device.fillField('Score', '1200');
    await device.tapButtons('Set score');
  }),
  'sheet-stoppage': defineTapScene('Stoppage minutes, 3'),
  'sheet-match': defineTapScene('Match'),
  'sheet-match-format': defineTapScene('Match', /^Match format/),
  'sheet-goal-no-team': defineTapScene('Goal'),
  'sheet-goal': defineRemoteScene(async ({ device }) => {
    await device.tapButtons('Goal');
    await device.selectRadio('Riverside FC');
    await device.selectRadio('7 Takeda');
  }),
  'sheet-offside': defineTapScene('Offside'),
  'sheet-substitution': defineRemoteScene(
    async ({ device, server }) => {
      applyExtremeState(server, ['#FFFFFF', '#FFFFFF']);
      await device.tapButtons('Substitution');
      await device.selectRadio(/^Borussia/);
      await device.selectRadio('2 Lindqvist');
    },
    { scenario: 'large' },
  ),
  'sheet-empty-roster': defineRemoteScene(
    async ({ device }) => {
      await device.tapButtons('Red card');
      await device.selectRadio('Harbour Town');
    },
    { scenario: 'empty' },
  ),
  'shootout-setup': defineTapScene('Shootout'),
  'shootout-start': defineShootoutScene(''),
  'shootout-sudden-death': defineShootoutScene('11100111111'),
  'shootout-long': defineShootoutScene(`${'11'.repeat(10)}10`, applyExtremeState),
  timer: defineTapScene('Timer'),
  'timer-running': defineRemoteScene(async ({ device, server }) => {
    runWarmUp(server);
    server.applyCommand('timer.skip', { stepIndex: 0 });
    await device.tapButtons('Timer');
  }),
  'timer-sequence': defineRemoteScene(async ({ device, server }) => {
    runWarmUp(server);
    await device.tapButtons('Timer', /^Warm-up, 3/);
  }),
  'timer-rename': defineTapScene('Timer', /^Warm-up, 3/, 'Rename timer'),
  'timer-empty': defineRemoteScene(async ({ device }) => {
    await device.restartWith('sequences', () => ({ sequences: [] }));
    await device.tapButtons(/^Main Stand/, 'Timer');
  }),
  'timer-step-invalid': defineRemoteScene(async ({ device }) => {
    await device.tapButtons('Timer', 'New timer');
    await device.fillField('Seconds', '75');
    await device.tapButtons('Save');
  }),
};
