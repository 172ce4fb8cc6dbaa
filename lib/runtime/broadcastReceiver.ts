import isEqual from 'fast-deep-equal';
import {
  getDelayToNextSecond,
  projectClock,
  toDisplaySeconds,
  trackClockSample,
  type ClockTracker,
} from '../domain/clock';
import { trackDisplayReports } from '../domain/displayHealth';
import type { ClockStatus } from '../domain/scoreboard';
import { clockSchema, type Clock } from '../protocol/models';
import { createStateParser, type SectionErrors, type SectionName } from '../protocol/stateParser';
import type { RuntimeCore } from './runtimeCore';
import type { CancelTimer } from './scheduler';

export type BroadcastReceiver = ReturnType<typeof createBroadcastReceiver>;

/** Returns `previous` when `next` equals it, so that selectors see no change. */
function keepIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

function toClockStatus({ valueMs: _valueMs, ...status }: Clock): ClockStatus {
  return status;
}

/** Validates `state` and `tick` payloads and writes them to the scoreboard and clock stores. */
export function createBroadcastReceiver({ stores, scheduler, notifier, log }: RuntimeCore) {
  const parseState = createStateParser();
  let cancelSecondTimer: CancelTimer | undefined;
  let hasReportedInvalidTick = false;

  /** Publishes the displayed second and schedules the next update for the second boundary. */
  function publishClock(tracker: ClockTracker | null) {
    cancelSecondTimer?.();
    if (!tracker) return stores.clock.setState({ tracker, displaySeconds: null });

    const { anchor } = tracker;
    const now = performance.now();
    const delayMs = getDelayToNextSecond(anchor, now);
    if (delayMs !== null)
      cancelSecondTimer = scheduler.scheduleOnce(() => publishClock(tracker), delayMs);
    const displaySeconds = toDisplaySeconds(projectClock(anchor, now), anchor.direction);
    stores.clock.setState({ tracker, displaySeconds });
  }

  function logNewErrors(errors: SectionErrors, previousErrors: SectionErrors) {
    for (const name of Object.keys(errors) as SectionName[]) {
      if (!previousErrors[name]) log.addEntry(`state.${name}.unusable`);
    }
  }

  function applyState(payload: unknown, isFirstState: boolean) {
    const { sections, errors, serverTimeMs } = parseState(payload);
    const { clock, displays = [] } = sections;
    const previous = stores.scoreboard.getState();
    const previousTracker = isFirstState ? null : stores.clock.getState().tracker;
    const previousReports = isFirstState ? [] : previous.displayReports;

    logNewErrors(errors, previous.errors);
    publishClock(
      clock ? trackClockSample(previousTracker, clock, 'state', performance.now()) : null,
    );
    stores.scoreboard.setState({
      ...sections,
      clock: keepIfEqual(previous.clock, clock && toClockStatus(clock)),
      errors: keepIfEqual(previous.errors, errors),
      displayReports: keepIfEqual(
        previous.displayReports,
        trackDisplayReports(previousReports, displays, serverTimeMs, Date.now()),
      ),
    });
  }

  function reportInvalidTick() {
    if (hasReportedInvalidTick) return;
    hasReportedInvalidTick = true;
    log.addEntry('tick.invalid');
    notifier.showError('A clock update could not be read. Check the time against the board.');
  }

  return {
    receiveFirstState(payload: unknown) {
      hasReportedInvalidTick = false;
      applyState(payload, true);
    },

    receiveState: (payload: unknown) => applyState(payload, false),

    receiveTick(payload: unknown) {
      const clock = clockSchema.safeParse(payload).data;
      if (!clock) return reportInvalidTick();

      publishClock(
        trackClockSample(stores.clock.getState().tracker, clock, 'tick', performance.now()),
      );
      const { clock: previousStatus, errors } = stores.scoreboard.getState();
      const status = toClockStatus(clock);
      if (isEqual(previousStatus, status)) return;
      stores.scoreboard.setState({ clock: status, errors: { ...errors, clock: undefined } });
    },

    reset() {
      publishClock(null);
      stores.scoreboard.setState(stores.scoreboard.getInitialState());
    },
  };
}
