/** The names that the user gives to songs, tags and playlists. */
import { MAX_TITLE_LENGTH } from '../music/score/limits';
import { Problem } from '../problem';

const MAX_LENGTHS = { song: MAX_TITLE_LENGTH, tag: 30, playlist: 60 } as const;
const NUMBER_WIDTH = 9;

/** The name as it is stored. Throws a `Problem` if nothing of it shows, or if it is too long. */
export function checkedName(
  of: keyof typeof MAX_LENGTHS,
  typed: string,
): string {
  const name = typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (!/[^\s\p{Cf}]/u.test(name)) {
    throw new Problem('library.names.empty');
  }
  if (name.length > MAX_LENGTHS[of]) {
    throw new Problem('library.names.tooLong', { max: MAX_LENGTHS[of] });
  }
  return name;
}

export function isSameName(one: string, other: string): boolean {
  const plain = (name: string): string => name.normalize('NFKC').toLowerCase();
  return plain(one) === plain(other);
}

/** SQLite compares bytes. This orders as an index does: without case, accents or an opening quote, and 2 before 10. */
export function sortKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|^[^\p{L}\p{N}]+/gu, '')
    .replace(/œ/g, 'oe')
    .replace(/ß/g, 'ss')
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
}

export function compareNames(one: string, other: string): number {
  return `${sortKey(one)}\n${one}` < `${sortKey(other)}\n${other}` ? -1 : 1;
}
