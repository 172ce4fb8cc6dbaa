import { advanceClock, isClockAtEnd } from '../../lib/domain/clock';
import type { TimerSequence } from '../../lib/protocol/models';
import { Refusal, type Board, type CommandHandlers, type CommandTypeWithPrefix } from './board';

function refuseDuringTimer({ state }: Board) {
  if (state.timer) throw new Refusal('Stop the timer before you change the match clock.');
}

function hasReachedEnd({ state: { clock, timer } }: Board): boolean {
  const step = timer?.sequence.steps[timer.stepIndex];
  return isClockAtEnd({ valueMs: clock.elapsedMs, direction: clock.direction }, step);
}

/** Loads the step at `stepIndex`; past the last step, stops the clock at that step's end value. */
function loadStep({ state }: Board, sequence: TimerSequence, stepIndex: number) {
  const loadedIndex = Math.min(stepIndex, sequence.steps.length - 1);
  const step = sequence.steps[loadedIndex];
  if (!step) return;
  const isFinished = loadedIndex < stepIndex;
  const showsDuration = (step.direction === 'down') !== isFinished;
  state.timer = { sequence, stepIndex: loadedIndex };
  state.clock.direction = step.direction;
  state.clock.elapsedMs = showsDuration ? step.durationSec * 1000 : 0;
  if (isFinished) state.clock.running = false;
}

/** Returns true when the clock stopped or changed step, which needs a `state` broadcast. */
export function advanceBoardClock(board: Board, durationMs: number): boolean {
  const { clock, timer } = board.state;
  if (!clock.running) return false;
  clock.elapsedMs = advanceClock({ ...clock, valueMs: clock.elapsedMs }, durationMs);
  if (!hasReachedEnd(board)) return false;
  if (timer) loadStep(board, timer.sequence, timer.stepIndex + 1);
  else clock.running = false;
  return true;
}

export const CLOCK_HANDLERS: CommandHandlers<
  CommandTypeWithPrefix<'clock' | 'stoppage' | 'timer'>
> = {
  'clock.start'(board) {
    board.state.clock.running = !hasReachedEnd(board);
  },
  'clock.stop'({ state }) {
    state.clock.running = false;
  },
  'clock.set'(board, { elapsedMs }) {
    refuseDuringTimer(board);
    board.state.clock.elapsedMs = elapsedMs;
  },
  'clock.setPeriod'({ state }, { period }) {
    state.clock.period = period;
  },
  'clock.setDirection'(board, { direction }) {
    refuseDuringTimer(board);
    board.state.clock.direction = direction;
  },
  'stoppage.set'({ state }, { enabled, minutes }) {
    state.clock.stoppageEnabled = enabled;
    state.clock.stoppageMin = minutes;
  },
  'timer.run'(board, { sequence }) {
    const { clock } = board.state;
    board.savedClock ??= { elapsedMs: clock.elapsedMs, direction: clock.direction };
    clock.running = true;
    loadStep(board, sequence, 0);
  },
  'timer.skip'(board, { stepIndex }) {
    const { timer } = board.state;
    if (timer?.stepIndex !== stepIndex) throw new Refusal('That step is already over.');
    loadStep(board, timer.sequence, stepIndex + 1);
  },
  'timer.stop'(board) {
    if (!board.state.timer) return;
    Object.assign(board.state.clock, board.savedClock, { running: false });
    board.state.timer = null;
    board.savedClock = null;
  },
};
