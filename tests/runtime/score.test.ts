import { connectRuntime, launchConnectedRuntime } from '../support/runtime';
import { waitForDelay, waitUntil } from '../support/waiting';

const HOME_GOAL = { type: 'score.inc', params: { teamId: 'riverside' } };

/** Returns a list that receives every change of the home score on screen. */
function recordShownScores(runtime) {
  const scores = [runtime.getHomeScore()];
  const recordScore = () => {
    if (runtime.getHomeScore() !== scores.at(-1)) scores.push(runtime.getHomeScore());
  };
  runtime.stores.optimistic.subscribe(recordScore);
  runtime.stores.scoreboard.subscribe(recordScore);
  return scores;
}

const waitForRelease = (runtime) =>
  waitUntil(() => expect(runtime.stores.optimistic.getState().home).toBeNull());

it.each([
  ['precedes', { ackDelayMs: 50 }],
  ['follows', { ackDelayMs: 50, stateDelayMs: 100 }],
])('does not flicker when state %s the ack', async (_order, faults) => {
  const { runtime } = await launchConnectedRuntime({ faults });
  const shownScores = recordShownScores(runtime);
  for (let tapCount = 0; tapCount < 3; tapCount += 1) {
    void runtime.sendCommand(HOME_GOAL);
    await waitForDelay(30);
  }
  await waitForRelease(runtime);
  expect(shownScores).toEqual([0, 1, 2, 3]);
});

it('rolls back only the refused tap', async () => {
  const { runtime, server } = await launchConnectedRuntime();
  const shownScores = recordShownScores(runtime);
  await runtime.sendCommand(HOME_GOAL);
  server.faults.refusedTypes = ['score.inc'];
  await runtime.sendCommand(HOME_GOAL);
  await waitForRelease(runtime);
  expect(shownScores).toEqual([0, 1, 2, 1]);
});

it('rolls back on a timeout, then shows the late apply without resending', async () => {
  const { runtime, server } = await launchConnectedRuntime({ faults: { ackDelayMs: 2600 } });
  const shownScores = recordShownScores(runtime);
  await runtime.submitCommand(HOME_GOAL);
  expect(runtime.getToastMessage()).toBe(
    'No answer from the scoreboard. Check it before you tap again.',
  );
  await waitUntil(() => expect(shownScores).toEqual([0, 1, 0, 1]));
  expect(server.commands).toHaveLength(1);
});

it('ends on the server’s score when two operators tap at once', async () => {
  const { runtime, server } = await launchConnectedRuntime({ faults: { ackDelayMs: 50 } });
  const runtimes = [runtime, await connectRuntime(server)];
  await Promise.all(runtimes.map(({ sendCommand }) => sendCommand(HOME_GOAL)));
  await Promise.all(runtimes.map(waitForRelease));
  expect(runtimes.map(({ getHomeScore }) => getHomeScore())).toEqual([2, 2]);
});

it('stays connected through a JS thread that is blocked for 5 s', async () => {
  const { runtime } = await launchConnectedRuntime();
  const onSessionChange = jest.fn();
  await waitForDelay(200);
  runtime.stores.session.subscribe(onSessionChange);
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 5000);
  await waitForDelay(600);
  expect(onSessionChange).not.toHaveBeenCalled();
});

it('sends only the first and the latest value of a volume drag', async () => {
  const { runtime, server } = await launchConnectedRuntime();
  for (let volume = 1; volume <= 50; volume += 1) runtime.volume.setVolume(volume);
  await waitUntil(() => expect(server.state.music.playback.volume).toBe(50));
  expect(server.commands.map(({ params }) => params.volume)).toEqual([1, 50]);
});
