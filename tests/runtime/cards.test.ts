import { BLANK_CARD } from '../../lib/shortcuts/cards';
import { READY_MADE_CARDS } from '../../lib/shortcuts/readyMadeCards';
import { launchConnectedRuntime, restartServer } from '../support/runtime';
import { waitForDelay, waitUntil } from '../support/waiting';

const HOME_GOAL = { type: 'score.inc', params: { side: 'home' } };
const WAIT = { type: 'wait', params: { seconds: 1 } };
const HADDAD_GOAL = {
  type: 'anim.trigger',
  params: { kind: 'goal', side: 'home', player: { number: 9, name: 'Haddad' }, playerIn: null },
};

const createCard = (...actions) => ({ ...BLANK_CARD, id: 'card', title: 'Card', actions });
const waitForPrompt = ({ stores }) =>
  waitUntil(() => {
    const [prompt] = stores.feedback.getState().prompts;
    expect(prompt).toBeDefined();
    return prompt;
  });

it('works in the next match, with new team and player ids', async () => {
  const { runtime, server } = await launchConnectedRuntime({}, (started) =>
    started.updateState(({ teams }) => {
      teams[0].id = 'team-77';
      teams[0].players[8].id = 'player-900';
    }),
  );
  await runtime.runCard(createCard(HOME_GOAL, HADDAD_GOAL));
  expect(server.commands.map(({ params }) => params)).toMatchObject([
    { teamId: 'team-77' },
    { teamId: 'team-77', playerId: 'player-900' },
  ]);
});

it('asks for a fixed player who has left the roster', async () => {
  const { runtime } = await launchConnectedRuntime({}, (server) =>
    server.updateState(({ teams }) => teams[0].players.splice(8, 1)),
  );
  void runtime.runCard(createCard(HADDAD_GOAL));
  expect((await waitForPrompt(runtime)).kind).toBe('player');
});

it('stops at the first failure', async () => {
  const { runtime, server } = await launchConnectedRuntime({
    faults: { refusedTypes: ['anim.trigger'] },
  });
  await runtime.runCard(createCard(HADDAD_GOAL, HOME_GOAL));
  expect(server.getCommandTypes()).toEqual(['anim.trigger']);
});

it('stops for good when the connection is lost', async () => {
  const { runtime, server } = await launchConnectedRuntime();
  void runtime.runCard(createCard(WAIT, HOME_GOAL));
  const restartedServer = await restartServer(server, [runtime]);
  await waitForDelay(1300);
  expect(restartedServer.commands).toEqual([]);
});

it('sends nothing more once the controls are locked', async () => {
  const { runtime, server } = await launchConnectedRuntime();
  const run = runtime.runCard(createCard(WAIT, HOME_GOAL));
  runtime.session.setLocked(true);
  await run;
  expect(server.commands).toEqual([]);
});

it('runs another card while one waits', async () => {
  const { runtime, server } = await launchConnectedRuntime();
  void runtime.runCard(createCard({ type: 'wait', params: { seconds: 60 } }));
  await runtime.runCard({ ...createCard(HOME_GOAL), id: 'other' });
  expect(server.getScores()).toEqual([1, 0]);
});

it('stops when the blackout question is declined', async () => {
  const { runtime, server } = await launchConnectedRuntime();
  const run = runtime.runCard(
    createCard({ type: 'blackout.set', params: { mode: 'on' } }, HOME_GOAL),
  );
  (await waitForPrompt(runtime)).resolve(null);
  await run;
  expect(server.commands).toEqual([]);
});

it('resolves each kick against the state after the previous one', async () => {
  const { runtime, server } = await launchConnectedRuntime({ faults: { stateDelayMs: 150 } });
  const kick = { type: 'shootout.kick', params: { result: 'scored' } };
  await runtime.runCard(
    createCard({ type: 'shootout.start', params: { side: 'away', regularRounds: 5 } }, kick, kick),
  );
  expect(server.state.shootout.kicks.map(({ teamId }) => teamId)).toEqual(['harbour', 'riverside']);
});

it('refuses a 61st card', async () => {
  const { runtime } = await launchConnectedRuntime();
  runtime.cards.addCards(Array(60).fill(READY_MADE_CARDS[0]));
  runtime.cards.addCards([READY_MADE_CARDS[1]]);
  expect(runtime.cards.getCards()).toHaveLength(60);
});
