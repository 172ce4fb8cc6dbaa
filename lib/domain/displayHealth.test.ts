import { hasDisplayWarning, isDisplayOffline, trackDisplayReports } from './displayHealth';

const HOUR_MS = 3_600_000;
const createDisplay = (changes) => ({
  id: 'main',
  status: 'ok',
  temperatureC: 40,
  updatedAt: new Date(0).toISOString(),
  ...changes,
});

it.each([
  [{ temperatureC: 69.9 }, false],
  [{ temperatureC: 70 }, true],
  [{ status: 'error' }, true],
])('a display with %j has a warning: %s', (changes, expected) => {
  expect(hasDisplayWarning(createDisplay(changes))).toBe(expected);
});

it.each([
  [29_999, false],
  [30_000, true],
])('a display with a report %i ms old is offline: %s', (ageMs, expected) => {
  expect(isDisplayOffline(createDisplay(), ageMs)).toBe(expected);
});

it('dates a first report against the server’s clock', () => {
  expect(trackDisplayReports([], [createDisplay()], 5000, HOUR_MS)[0].reportedAt).toBe(
    HOUR_MS - 5000,
  );
});

it('dates a later report from its receipt, whatever the clock skew', () => {
  const reports = trackDisplayReports([], [createDisplay()], undefined, HOUR_MS);
  const updated = createDisplay({ updatedAt: new Date(1000).toISOString() });
  expect(trackDisplayReports(reports, [updated], undefined, HOUR_MS + 1000)[0].reportedAt).toBe(
    HOUR_MS + 1000,
  );
});
