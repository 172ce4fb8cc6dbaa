export type CancelTimer = () => void;
export type Scheduler = ReturnType<typeof createScheduler>;

/** Owns the runtime's timers, so that `dispose` leaves none running. */
export function createScheduler() {
  const timers = new Set<ReturnType<typeof setTimeout>>();
  let isDisposed = false;

  function scheduleOnce(callback: () => void, delayMs: number): CancelTimer {
    const timer = setTimeout(() => {
      timers.delete(timer);
      callback();
    }, delayMs);
    const cancelTimer = () => {
      clearTimeout(timer);
      timers.delete(timer);
    };
    timers.add(timer);
    if (isDisposed) cancelTimer();
    return cancelTimer;
  }

  return {
    scheduleOnce,

    scheduleRepeating(callback: () => void, intervalMs: number) {
      const runAndReschedule = () => {
        scheduleOnce(runAndReschedule, intervalMs);
        callback();
      };
      scheduleOnce(runAndReschedule, intervalMs);
    },

    /** Resolves to true once `predicate` holds for the state of `store`, or false on timeout. */
    waitUntil<State>(
      store: { getState: () => State; subscribe: (listener: (state: State) => void) => () => void },
      predicate: (state: State) => boolean,
      timeoutMs: number,
    ): Promise<boolean> {
      if (predicate(store.getState())) return Promise.resolve(true);
      return new Promise((resolve) => {
        const cancelTimer = scheduleOnce(() => settleWait(false), timeoutMs);
        const unsubscribe = store.subscribe((state) => {
          if (predicate(state)) settleWait(true);
        });
        function settleWait(isMet: boolean) {
          cancelTimer();
          unsubscribe();
          resolve(isMet);
        }
      });
    },

    dispose() {
      isDisposed = true;
      timers.forEach((timer) => clearTimeout(timer));
    },
  };
}
