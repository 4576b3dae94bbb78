/** The style field's typeahead. Capitals, spaces and punctuation don't count, so "hiphop" finds "hip hop". */
import { wordsKey } from '../music/lyrics/passages';
import { STYLES } from '../music/styles/catalogue';
import type { Style } from '../music/styles/style';

/** Styles whose name matches come before those that match by a keyword. */
export function searchStyles(query: string): Style[] {
  const matches = (text: string): boolean =>
    wordsKey(text).includes(wordsKey(query));
  return [
    ...new Set([
      ...STYLES.filter(style => matches(style.name)),
      ...STYLES.filter(style => style.keywords.some(matches)),
    ]),
  ];
}
