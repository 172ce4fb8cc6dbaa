import type { Display } from '../protocol/models';

const HOT_TEMPERATURE_C = 70;
const OFFLINE_AFTER_MS = 30_000;

export interface DisplayReport {
  displayId: string;
  updatedAt: string;
  /** When the display reported, on the phone's clock. */
  reportedAt: number;
}

/**
 * Dates each display's latest report on the phone's clock. A first report is dated from its
 * timestamp and a later one from its receipt, so clock skew cannot keep a live display offline.
 */
export function trackDisplayReports(
  previousReports: DisplayReport[],
  displays: Display[],
  serverTimeMs: number | undefined,
  now: number,
): DisplayReport[] {
  return displays.map(({ id: displayId, updatedAt }) => {
    const previous = previousReports.find((report) => report.displayId === displayId);
    if (previous?.updatedAt === updatedAt) return previous;
    const ageMs = previous ? 0 : Math.max(0, (serverTimeMs ?? now) - Date.parse(updatedAt));
    return { displayId, updatedAt, reportedAt: now - ageMs };
  });
}

export function isDisplayOffline(display: Display, ageMs: number): boolean {
  return display.status === 'offline' || ageMs >= OFFLINE_AFTER_MS;
}

export function isDisplayHot(display: Display): boolean {
  return display.temperatureC >= HOT_TEMPERATURE_C;
}

export function hasDisplayWarning(display: Display): boolean {
  return isDisplayHot(display) || display.status === 'error';
}
