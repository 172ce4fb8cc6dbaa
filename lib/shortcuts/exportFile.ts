import * as z from 'zod';
import type { ParseResult } from '../domain/numbers';
import { storedSequenceSchema } from '../domain/sequences';
import { cardSchema } from './cards';

export const EXPORT_FILE_NAME = 'touchline-shortcuts.json';
export const MAX_FILE_BYTES = 1_000_000;
export const FILE_TOO_LARGE_MESSAGE = 'This file is over 1 MB, too large to be a shortcuts file.';

const FORMAT_NAME = 'touchline-shortcuts';
const FORMAT_VERSION = 1;

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.coerce.number().min(1),
});
const contentSchema = z.object({
  cards: z.array(cardSchema),
  sequences: z.array(storedSequenceSchema),
});
export type ExportContent = z.infer<typeof contentSchema>;

const FIELD_NAMES: Record<string, string> = {
  cards: 'shortcut',
  sequences: 'timer',
  actions: 'action',
  steps: 'step',
};

function rejectFile(message: string) {
  return { ok: false, message } as const;
}

/** Turns a path such as `['cards', 2, 'actions', 0]` into "shortcut 3, action 1". */
function describePath(path: PropertyKey[]): string {
  return path
    .flatMap((key, index) => {
      if (typeof key === 'number') return [];
      const itemIndex = path[index + 1];
      if (typeof itemIndex !== 'number') return [String(key)];
      return [`${FIELD_NAMES[String(key)]} ${itemIndex + 1}`];
    })
    .join(', ');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function serializeExportFile({ cards, sequences }: ExportContent): string {
  const file = { format: FORMAT_NAME, version: FORMAT_VERSION, cards, sequences };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export function parseExportFile(fileText: string): ParseResult<ExportContent> {
  if (fileText.length > MAX_FILE_BYTES) return rejectFile(FILE_TOO_LARGE_MESSAGE);
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return rejectFile('This file is empty.');
  if (text.includes('\0') || text.includes('\ufffd')) {
    return rejectFile('This file is not UTF-8 text. If it was edited, save it again as UTF-8.');
  }

  const json = parseJson(text);
  if (json === undefined && (text.startsWith('{') || text.includes(FORMAT_NAME))) {
    return rejectFile('This file is cut short, or is no longer valid JSON. Export it again.');
  }
  const header = headerSchema.safeParse(json).data;
  if (!header) return rejectFile('This is not a Touchline shortcuts file.');
  if (header.version > FORMAT_VERSION) {
    return rejectFile(
      'This file is from a newer version of Touchline. Update the app to import it.',
    );
  }

  const content = contentSchema.safeParse(json);
  if (content.success) return { ok: true, value: content.data };
  const location = describePath(content.error.issues[0]?.path ?? []);
  return rejectFile(`This file has a missing or invalid value at: ${location}.`);
}
