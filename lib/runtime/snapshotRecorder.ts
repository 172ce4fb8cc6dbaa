import { getClockValueAt } from '../domain/clock';
import { createRestoreOffer, isRestoreOfferValid, type RestoreOffer } from '../domain/restoreOffer';
import { createSnapshot, SNAPSHOT_INTERVAL_MS } from '../domain/snapshot';
import { selectProfileId } from '../stores/sessionStore';
import type { RuntimeCore } from './runtimeCore';

const SNAPSHOT_SECTIONS = ['teams', 'scores', 'clock', 'timer', 'shootout'] as const;

export type SnapshotRecorder = ReturnType<typeof createSnapshotRecorder>;

/** Saves the match while connected, and keeps the restore offer in step with the board. */
export function createSnapshotRecorder({ stores, scheduler }: RuntimeCore) {
  let isFirstSnapshot = false;
  let savedRevision: number | undefined;

  function getSavedMatch() {
    const profileId = selectProfileId(stores.session.getState());
    return profileId ? stores.snapshots.getState().matchesByProfileId[profileId] : undefined;
  }

  function saveMatch(match: NonNullable<ReturnType<typeof getSavedMatch>>) {
    const profileId = selectProfileId(stores.session.getState());
    if (!profileId) return;
    stores.snapshots.setState(({ matchesByProfileId }) => ({
      matchesByProfileId: { ...matchesByProfileId, [profileId]: match },
    }));
  }

  function recordSnapshot() {
    const { tracker } = stores.clock.getState();
    if (stores.session.getState().status !== 'connected' || !tracker) return;

    const saved = getSavedMatch();
    const valueMs = getClockValueAt(tracker.anchor, performance.now());
    const scoreboard = stores.scoreboard.getState();
    const snapshot = createSnapshot(scoreboard, valueMs, saved?.snapshot, Date.now());
    if (!snapshot) return;

    // A pending offer takes precedence: after a partial restore the last snapshot is incomplete.
    let restoreOffer = saved?.restoreOffer ?? null;
    if (restoreOffer && !isRestoreOfferValid(restoreOffer, snapshot)) restoreOffer = null;
    if (isFirstSnapshot && saved) restoreOffer ??= createRestoreOffer(saved.snapshot, snapshot);

    isFirstSnapshot = false;
    savedRevision = tracker.revision;
    saveMatch({ snapshot, restoreOffer });
  }

  stores.session.subscribe(({ status }, previous) => {
    if (status !== 'connected' || previous.status === 'connected') return;
    isFirstSnapshot = true;
    recordSnapshot();
  });
  stores.scoreboard.subscribe((scoreboard, previous) => {
    const hasChanged =
      SNAPSHOT_SECTIONS.some((name) => scoreboard[name] !== previous[name]) ||
      stores.clock.getState().tracker?.revision !== savedRevision;
    if (hasChanged) recordSnapshot();
  });
  scheduler.scheduleRepeating(recordSnapshot, SNAPSHOT_INTERVAL_MS);

  return {
    getRestoreOffer: () => getSavedMatch()?.restoreOffer ?? null,
    setRestoreOffer(restoreOffer: RestoreOffer | null) {
      const saved = getSavedMatch();
      if (saved) saveMatch({ ...saved, restoreOffer });
    },
  };
}
