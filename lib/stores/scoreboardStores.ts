import { createStore } from 'zustand';
import type { ClockTracker } from '../domain/clock';
import type { DisplayReport } from '../domain/displayHealth';
import type { Scoreboard } from '../domain/scoreboard';
import type { BySide } from '../protocol/models';
import type { SectionErrors } from '../protocol/stateParser';

interface ScoreboardState extends Scoreboard {
  errors: SectionErrors;
  displayReports: DisplayReport[];
}

export function createScoreboardStore() {
  return createStore<ScoreboardState>(() => ({
    teams: undefined,
    scores: undefined,
    rosters: undefined,
    clock: undefined,
    timer: undefined,
    shootout: undefined,
    mediaPlaylists: undefined,
    banners: undefined,
    musicPlaylists: undefined,
    playback: undefined,
    displays: undefined,
    blackout: undefined,
    errors: {},
    displayReports: [],
  }));
}

/** Separate from the scoreboard store, so that a tick runs only the clock's selectors. */
export function createClockStore() {
  return createStore<{ tracker: ClockTracker | null; displaySeconds: number | null }>(() => ({
    tracker: null,
    displaySeconds: null,
  }));
}

/** Values shown ahead of the server's. Null means that the server's value is shown. */
export function createOptimisticStore() {
  return createStore<BySide<number | null> & { volume: number | null }>(() => ({
    home: null,
    away: null,
    volume: null,
  }));
}
