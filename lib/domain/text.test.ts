import { parseInteger } from './numbers';
import { createSearchMatcher, parseName, toSearchKey } from './text';
import { parseStepDuration } from './time';

it.each([
  ['cafe OLE', 'Café Olé'],
  ['sondergaard', 'Søndergaard'],
  ["o'clock  three", 'Three O’Clock'],
])('the query %j finds %j', (query, title) => {
  expect(createSearchMatcher(query)(toSearchKey(title))).toBe(true);
});

it('counts an emoji as one character of a name', () => {
  expect(parseName('🥅'.repeat(24), 24).ok).toBe(true);
});

it.each(['', '   ', 'x'.repeat(25), 'Goal\0'])('rejects the name %j', (text) => {
  expect(parseName(text, 24).ok).toBe(false);
});

it.each([' 12 ', '012', '+12', '１２', '١٢'])('reads %j as 12', (text) => {
  expect(parseInteger(text, { min: 0, max: 30 })).toEqual({ ok: true, value: 12 });
});

it.each([
  ['0', '0', 'seconds'],
  ['1', '60', 'seconds'],
  ['200', '0', 'minutes'],
  ['1.5', '', 'minutes'],
])('rejects the step duration %j:%j in its %s field', (minutes, seconds, field) => {
  expect(parseStepDuration(minutes, seconds)).toMatchObject({ ok: false, field });
});
