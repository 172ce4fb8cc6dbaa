import type { CommandResult } from '../connection/results';
import type { Offer, Toast } from '../stores/feedbackStore';
import type { Stores } from '../stores/stores';
import type { Haptics } from './haptics';
import type { CancelTimer, Scheduler } from './scheduler';

const TOAST_BASE_DURATION_MS = 3000;
const TOAST_DURATION_PER_CHARACTER_MS = 40;
const OFFER_DURATIONS_MS: Record<Offer['kind'], number> = { scorer: 8000, undo: 10_000 };

export function createNotifier(deps: { stores: Stores; scheduler: Scheduler; haptics: Haptics }) {
  const { stores, scheduler, haptics } = deps;
  let cancelToastTimer: CancelTimer | undefined;

  function dismissToast() {
    cancelToastTimer?.();
    stores.feedback.setState({ toast: null });
  }

  function showToast(toast: Toast) {
    const durationMs =
      TOAST_BASE_DURATION_MS + toast.message.length * TOAST_DURATION_PER_CHARACTER_MS;
    cancelToastTimer?.();
    cancelToastTimer = scheduler.scheduleOnce(dismissToast, durationMs);
    stores.feedback.setState({ toast });
  }

  function showError(message: string) {
    haptics.playRefusal();
    showToast({ kind: 'error', message });
  }

  function removeOffers(predicate: (offer: Offer) => boolean) {
    const { offers } = stores.feedback.getState();
    if (!offers.some(predicate)) return;
    stores.feedback.setState({ offers: offers.filter((offer) => !predicate(offer)) });
  }

  // An offer concerns the board as it was, and must not be accepted on a later connection.
  stores.session.subscribe(({ status }) => {
    if (status !== 'connected') removeOffers(() => true);
  });

  return {
    showError,
    showInfo: (message: string) => showToast({ kind: 'info', message }),
    dismissToast,

    /** Shows the toast and haptic for a failed command. Returns true when `result` is `ok`. */
    reportResult(result: CommandResult): boolean {
      if (result.status !== 'ok') showError(result.message);
      return result.status === 'ok';
    },

    /** Replaces any offer of the same kind. */
    showOffer(offer: Offer) {
      stores.feedback.setState(({ offers }) => ({
        offers: [...offers.filter(({ kind }) => kind !== offer.kind), offer],
      }));
      scheduler.scheduleOnce(
        () => removeOffers((shown) => shown === offer),
        OFFER_DURATIONS_MS[offer.kind],
      );
    },
    withdrawOffer: (kind: Offer['kind']) => removeOffers((offer) => offer.kind === kind),
  };
}
