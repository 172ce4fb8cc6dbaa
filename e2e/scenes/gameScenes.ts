import { INITIAL_SEQUENCES } from '../../lib/domain/sequences';
import { expect } from '../support/fixtures';
import { SAMPLE_CARDS } from '../support/sampleCards';
import { applyExtremeState, defineRemoteScene } from './remoteScene';

function defineTapScene(...names) {
  return defineRemoteScene(({ device }) => device.tap(...names));
}

function defineShootoutScene(kicks, prepareServer = () => {}) {
  return defineRemoteScene(async ({ device, server }) => {
    prepareServer(server);
    server.playShootout(kicks);
    await device.tap('Shootout');
  });
}

const runWarmUp = (server) => server.apply('timer.run', { sequence: INITIAL_SEQUENCES[1] });

export const GAME_SCENES = {
  game: defineRemoteScene(({ device }) => device.installCards(SAMPLE_CARDS)),
  'game-extreme': defineRemoteScene(({ server }) => applyExtremeState(server)),
  'game-who-scored': defineTapScene('Increase Harbour Town score'),
  'game-undo': defineTapScene('Stop clock'),
  'game-both-offers': defineTapScene('Stop clock', 'Increase Harbour Town score'),
  'game-locked': defineTapScene('Lock controls'),
  'game-timer-and-media': defineRemoteScene(({ server }) => {
    runWarmUp(server);
    server.apply('media.play', { playlistId: 'highlights' });
  }),
  'game-blackout': defineRemoteScene(({ server }) =>
    server.apply('blackout.set', { enabled: true }),
  ),
  'game-refused': defineRemoteScene(({ device }) => device.tap('Stop clock'), {
    faults: { refusedTypes: ['clock.stop'] },
  }),
  'game-unreadable': defineRemoteScene(({ server }) => {
    server.setScores(-4, 0);
    server.setClock({ period: 77 });
  }),
  'game-reconnecting': defineRemoteScene(({ server }) => server.close()),
  'game-moved': defineRemoteScene(async ({ device, server }) => {
    await server.close();
    await device.advertise({ port: server.port + 1 });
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
    await device.tap('Riverside FC score 2');
    await device.fill('Score', '1200');
    await device.tap('Set score');
  }),
  'sheet-stoppage': defineTapScene('Stoppage minutes, 3'),
  'sheet-match': defineTapScene('Match'),
  'sheet-match-format': defineTapScene('Match', /^Match format/),
  'sheet-goal-no-team': defineTapScene('Goal'),
  'sheet-goal': defineRemoteScene(async ({ device }) => {
    await device.tap('Goal');
    await device.choose('Riverside FC');
    await device.choose('7 Takeda');
  }),
  'sheet-offside': defineTapScene('Offside'),
  'sheet-substitution': defineRemoteScene(
    async ({ device, server }) => {
      applyExtremeState(server, ['#FFFFFF', '#FFFFFF']);
      await device.tap('Substitution');
      await device.choose(/^Borussia/);
      await device.choose('2 Lindqvist');
    },
    { scenario: 'large' },
  ),
  'sheet-empty-roster': defineRemoteScene(
    async ({ device }) => {
      await device.tap('Red card');
      await device.choose('Harbour Town');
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
    server.apply('timer.skip', { stepIndex: 0 });
    await device.tap('Timer');
  }),
  'timer-sequence': defineRemoteScene(async ({ device, server }) => {
    runWarmUp(server);
    await device.tap('Timer', /^Warm-up, 3/);
  }),
  'timer-rename': defineTapScene('Timer', /^Warm-up, 3/, 'Rename timer'),
  'timer-empty': defineRemoteScene(async ({ device }) => {
    await device.restartWith('sequences', () => ({ sequences: [] }));
    await device.tap(/^Main Stand/, 'Timer');
  }),
  'timer-step-invalid': defineRemoteScene(async ({ device }) => {
    await device.tap('Timer', 'New timer');
    await device.fill('Seconds', '75');
    await device.tap('Save');
  }),
};
