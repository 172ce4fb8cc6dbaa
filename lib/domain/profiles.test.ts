import { createAddressTarget, listServers } from './profiles';

const SERVER = { name: 'Main Stand', host: '192.168.1.20', hostname: 'score-pc.local', port: 8765 };
const createProfile = (changes) => ({
  id: 'main',
  name: 'Ours',
  advertisedName: 'Main Stand',
  host: '192.168.1.20',
  port: 8765,
  lastUsedAt: '2026-05-01T12:00:00Z',
  ...changes,
});

it('lists a saved and discovered server once', () => {
  expect(listServers([createProfile()], [SERVER])).toMatchObject({
    savedServers: [{ isNearby: true }],
    newServers: [],
  });
});

it('recognises a profile that was typed as a hostname', () => {
  const profile = createProfile({ host: 'score-pc.local', advertisedName: null });
  expect(listServers([profile], [SERVER]).newServers).toEqual([]);
});

it('puts the most recently used profile first', () => {
  const profiles = [
    createProfile(),
    createProfile({ id: 'hall', lastUsedAt: '2026-06-01T12:00:00Z' }),
  ];
  expect(listServers(profiles, []).savedServers.map(({ profile }) => profile.id)).toEqual([
    'hall',
    'main',
  ]);
});

it('offers a known name at a new address as a move', () => {
  const moved = { ...SERVER, host: '192.168.1.44' };
  expect(listServers([createProfile()], [moved])).toMatchObject({
    savedServers: [{ movedTo: moved }],
    newServers: [],
  });
});

it('reuses the profile of a known address', () => {
  expect(createAddressTarget(SERVER, [createProfile()], []).profileId).toBe('main');
});

it('treats another name at a known address as another server', () => {
  const other = { ...SERVER, name: 'Sports Hall' };
  expect(createAddressTarget(other, [createProfile()], [other]).profileId).toBeNull();
});
