/**
 * The CMU dictionary as one sorted ASCII string of "word phones" lines, searched by bisection.
 * Loading it builds nothing, where an object would make 125,000 keys.
 */
import packed from '../../../../assets/dictionaries/en.json';
import { unpack, type Phones } from './arpabet';

export function lookUp(word: string): Phones | undefined {
  const { entries } = packed;
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const start = entries.lastIndexOf('\n', middle - 1) + 1;
    const space = entries.indexOf(' ', start);
    const end = entries.indexOf('\n', space);
    const found = entries.slice(start, space);
    if (found === word) {
      return unpack(entries.slice(space + 1, end));
    }
    if (found < word) {
      low = end + 1;
    } else {
      high = start;
    }
  }
  return undefined;
}
