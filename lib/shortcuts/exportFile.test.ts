import * as fc from 'fast-check';
import { mutateArbitrarily } from '../../tests/support/arbitraries';
import { INITIAL_SEQUENCES } from '../domain/sequences';
import { parseExportFile, serializeExportFile } from './exportFile';
import { createImportPlan } from './importPlan';
import { READY_MADE_CARDS } from './readyMadeCards';

const CONTENT = {
  cards: READY_MADE_CARDS.map((card, index) => ({
    ...card,
    id: `card-${index}`,
    title: `Olé ${index}`,
  })),
  sequences: INITIAL_SEQUENCES,
};
const FILE_TEXT = serializeExportFile(CONTENT);
const createId = () => 'new-id';

describe('parseExportFile', () => {
  it.each([
    ['as exported', FILE_TEXT],
    ['with a byte order mark and CRLF', `\ufeff${FILE_TEXT.replace(/\n/g, '\r\n')}`],
    ['minified', JSON.stringify(JSON.parse(FILE_TEXT))],
    ['with escaped accents', FILE_TEXT.replace(/é/g, '\\u00e9')],
    ['with decomposed accents', FILE_TEXT.normalize('NFD')],
  ])('reads a file %s', (_name, text) => {
    expect(parseExportFile(text)).toEqual({ ok: true, value: CONTENT });
  });

  it.each([
    [/is empty/, ' \n'],
    [/cut short/, FILE_TEXT.slice(0, -40)],
    [/not a Touchline/, '{"pages": []}'],
    [/not a Touchline/, 'name,score'],
    [/valid JSON/, `// Our shortcuts\n${FILE_TEXT}`],
    [/newer version/, FILE_TEXT.replace('"version": 1', '"version": 2')],
    [/over 1 MB/, FILE_TEXT + ' '.repeat(1_000_000)],
    [/UTF-8/, Buffer.from(FILE_TEXT, 'latin1').toString()],
    [/UTF-8/, Buffer.from(FILE_TEXT, 'utf16le').toString()],
    [/shortcut 1, action 1/, FILE_TEXT.replace('"side": "home"', '"side": "left"')],
  ])('refuses with the cause %s', (message, text) => {
    expect(parseExportFile(text)).toEqual({ ok: false, message: expect.stringMatching(message) });
  });

  it('returns content or a message for any text', () => {
    const changedFile = mutateArbitrarily(JSON.parse(FILE_TEXT)).map((file) =>
      JSON.stringify(file),
    );
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json(), changedFile), (text) => {
        const result = parseExportFile(text);
        if (result.ok) expect(parseExportFile(serializeExportFile(result.value))).toEqual(result);
        else expect(result.message).toMatch(/^This (?!.*undefined)/);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('createImportPlan', () => {
  it('adds nothing that the phone already has', () => {
    expect(createImportPlan(CONTENT, CONTENT, createId).value).toEqual({
      cards: [],
      sequences: [],
      skippedCount: 7,
    });
  });

  it('points a card at its own timer when the phone has another under that id', () => {
    const existing = { cards: [], sequences: [{ ...INITIAL_SEQUENCES[0], name: 'Short break' }] };
    const { cards, sequences } = createImportPlan(existing, CONTENT, createId).value;
    expect([sequences[0].id, cards[3].actions[1].params.sequence.id]).toEqual(['new-id', 'new-id']);
  });

  it('refuses to pass 60 cards', () => {
    const cards = Array.from({ length: 57 }, (_, index) => ({
      ...READY_MADE_CARDS[0],
      id: `own-${index}`,
    }));
    expect(createImportPlan({ cards, sequences: [] }, CONTENT, createId).message).toMatch(
      /61 shortcuts.*limit is 60/,
    );
  });
});
