import * as fc from 'fast-check';
import { isValidAddress, parseAddress } from './address';

it.each([
  [' 192.168.1.20 ', '192.168.1.20', 8765],
  ['192 . 168 . 1 . 20', '192.168.1.20', 8765],
  ['192,168,1,20', '192.168.1.20', 8765],
  ['192.168.001.020', '192.168.1.20', 8765],
  ['１９２.１６８.１.２０', '192.168.1.20', 8765],
  ['\u200e192.168.1.20.', '192.168.1.20', 8765],
  ['HTTP://192.168.1.20:9000/', '192.168.1.20', 9000],
  ['Score-PC.Local.:9000', 'score-pc.local', 9000],
])('reads the host %j', (text, host, port) => {
  expect(parseAddress(text, '8765')).toEqual({ ok: true, address: { host, port } });
});

it('uses the default port when the field is empty', () => {
  expect(parseAddress('board', ' ').address.port).toBe(8765);
});

it.each([
  ['', /Enter the IP address/],
  ['192.168.1', /four numbers/],
  ['192.168.1.2o', /four numbers/],
  ['0x7f', /four numbers/],
  ['192.168.1.256', /255 or less/],
  ['192.168..20', /A dot needs/],
  ['192.168.1.2 0', /no spaces/],
  ['https://board', /“:\/\/”/],
  ['board/admin', /“\/”/],
  ['fe80::1', /IPv4/],
  ['user@board', /only letters/],
  ['board:99999', /port is a number/],
  ['a'.repeat(300), /too long/],
])('names the fault in the host %j', (text, message) => {
  expect(parseAddress(text, '8765')).toEqual({
    ok: false,
    field: 'host',
    message: expect.stringMatching(message),
  });
});

it.each(['0', '65536', '87.65', '-1', 'port'])('rejects the port %j', (text) => {
  expect(parseAddress('board', text)).toMatchObject({ ok: false, field: 'port' });
});

it('returns only addresses that a URL parser reads unchanged', () => {
  const addressLike = fc.string({ unit: fc.constantFrom(...'0129abxn-_.,:/ ') });
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), addressLike, fc.ipV4(), fc.domain()),
      (text) => {
        const { ok, address } = parseAddress(text, '8765');
        if (!ok) return;
        expect(isValidAddress(address)).toBe(true);
        expect(new URL(`http://${address.host}:${address.port}`).hostname).toBe(address.host);
      },
    ),
    { numRuns: 2000 },
  );
});
