import type { ParseResult } from './numbers';

const UNDECOMPOSED_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};

/** Lower-cases `text` and removes its accents, for search. */
export function toSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı’]/g, (letter) => UNDECOMPOSED_LETTERS[letter] ?? letter);
}

/** Returns a predicate that accepts a search key containing every word of `query`. */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const words = toSearchKey(query).split(/\s+/);
  return (searchKey) => words.every((word) => searchKey.includes(word));
}

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts once. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function parseName(text: string, maxLength: number): ParseResult<string> {
  const name = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (name === '') return { ok: false, message: 'This cannot be empty.' };
  if (/[\0-\x1f\x7f]/.test(name)) {
    return { ok: false, message: 'This has an invisible character in it. Type it again.' };
  }
  if (countCharacters(name) > maxLength) {
    return { ok: false, message: `Use ${maxLength} characters or fewer.` };
  }
  return { ok: true, value: name };
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function abbreviateTeamName(name: string): string {
  return Array.from(name.replace(/\s/g, '')).slice(0, 3).join('').toUpperCase();
}
