import { createAnimationCommand, sortPlayers } from './animations';

const ROSTER = [
  { id: 'a', number: 10, name: 'Novak' },
  { id: 'b', number: 2, name: 'Costa' },
  { id: 'c', number: 10, name: 'Ruiz' },
];

it('sorts players by number, and lists both of a duplicate number', () => {
  expect(sortPlayers(ROSTER).map(({ name }) => name)).toEqual(['Costa', 'Novak', 'Ruiz']);
});

it('does not substitute a player for themselves', () => {
  const selection = { player: ROSTER[0], playerIn: ROSTER[0] };
  expect(createAnimationCommand('substitution', { id: 'home' }, ROSTER, selection)).toBeNull();
});
