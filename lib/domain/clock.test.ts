import * as fc from 'fast-check';
import { getDelayToNextSecond, projectClock, toDisplaySeconds, trackClockSample } from './clock';
import { formatTime } from './time';

const HALF_SECONDS = 45 * 60;

const createSample = (valueMs, direction = 'up', running = true) => ({
  running,
  direction,
  valueMs,
});
const getShownSeconds = ({ anchor }, now) =>
  toDisplaySeconds(projectClock(anchor, now), anchor.direction);

/** Returns each second shown over 45 minutes of ticks, which arrive in order after `delays`. */
function simulateHalf(direction, delays) {
  const getValueMs = (timeMs) => (direction === 'up' ? timeMs : HALF_SECONDS * 1000 - timeMs);
  let now = delays[0];
  let tracker = trackClockSample(null, createSample(getValueMs(0), direction), 'state', now);
  const shown = [getShownSeconds(tracker, now)];
  const recordSecond = () => {
    const seconds = getShownSeconds(tracker, now);
    if (seconds !== shown[shown.length - 1]) shown.push(seconds);
  };

  for (let second = 1; second <= HALF_SECONDS; second += 1) {
    const arrival = Math.max(now, second * 1000 + delays[second % delays.length]);
    while (now + (getDelayToNextSecond(tracker.anchor, now) ?? Infinity) < arrival) {
      now += getDelayToNextSecond(tracker.anchor, now);
      recordSecond();
    }
    now = arrival;
    tracker = trackClockSample(
      tracker,
      createSample(getValueMs(second * 1000), direction),
      'tick',
      now,
    );
    recordSecond();
  }
  return shown;
}

it.each([
  ['up', 1],
  ['down', -1],
])(
  'shows each second once and in order through 45 min of jitter, counting %s',
  (direction, step) => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: 0, max: 900 }), { minLength: 20, maxLength: 200, size: 'max' }),
        (delays) => {
          const shown = simulateHalf(direction, delays);
          expect(shown.filter((seconds, index) => seconds !== shown[0] + index * step)).toEqual([]);
          expect(shown.length).toBeGreaterThan(HALF_SECONDS);
        },
      ),
      { numRuns: 20 },
    );
  },
);

it.each(['up', 'down'])('reads 10:30 as 10:30 when counting %s', (direction) => {
  expect(formatTime(toDisplaySeconds(630_000, direction))).toBe('10:30');
});

it('rounds a count-up down and a countdown up', () => {
  expect([toDisplaySeconds(1500, 'up'), toDisplaySeconds(1500, 'down')]).toEqual([1, 2]);
});

it('stops a countdown at 0:00', () => {
  const tracker = trackClockSample(null, createSample(1000, 'down'), 'state', 0);
  expect(projectClock(tracker.anchor, 5000)).toBe(0);
});

it.each([-10_000, -1000, 1000])('shows a correction of %i ms at once', (deltaMs) => {
  const tracker = trackClockSample(null, createSample(60_000), 'tick', 0);
  const corrected = trackClockSample(tracker, createSample(60_400 + deltaMs), 'state', 400);
  expect(projectClock(corrected.anchor, 400)).toBe(60_400 + deltaMs);
});

it('finds a 1 s correction from the ticks alone', () => {
  const tracker = trackClockSample(null, createSample(60_000), 'tick', 0);
  const corrected = trackClockSample(tracker, createSample(60_020), 'tick', 1020);
  expect(projectClock(corrected.anchor, 1020)).toBe(60_020);
});
