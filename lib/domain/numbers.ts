import type { Range } from '../protocol/limits';

/** The outcome of parsing typed text; `message` is shown beside the field. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** Converts full-width and Arabic-Indic digits to ASCII, and removes invisible characters. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .trim();
}

export function parseInteger(text: string, range: Range): ParseResult<number> {
  const digits = normalizeTypedText(text);
  if (/^\+?\d+$/.test(digits) && isInRange(Number(digits), range)) {
    return { ok: true, value: Number(digits) };
  }
  return { ok: false, message: `Enter a whole number from ${range.min} to ${range.max}.` };
}
