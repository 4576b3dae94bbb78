/** The ways to a style: a few suggestions, a search, and the families. */
import { i18n } from '../../i18n';
import { wordsKey } from '../../music/lyrics/passages';
import {
  FAMILIES,
  findStyle,
  STYLES,
  type Family,
} from '../../music/styles/catalogue';
import { MOOD_MANNERS } from '../../music/styles/moods';
import type { Style } from '../../music/styles/style';
import { suitedStyles, type Brief } from '../../writing/brief';

const SUGGESTIONS = 4;

export function namedFamilies(): { name: string; styles: readonly Style[] }[] {
  return Object.entries(FAMILIES).map(([family, styles]) => ({
    name: i18n.t(`audition.families.${family as Family}`),
    styles,
  }));
}

/** The song's own style is always among them. It joins at the end, so choosing moves no other. */
export function suggestStyles(brief: Brief): Style[] {
  const suited = new Set([
    ...suitedStyles(brief),
    ...MOOD_MANNERS[brief.mood].styles,
  ]);
  const ids = new Set([...suited].slice(0, SUGGESTIONS)).add(brief.styleId);
  return [...ids].flatMap(id => findStyle(id) ?? []);
}

/** Best first. Capitals, spaces and punctuation don't count, so "hiphop" finds "hip hop". */
export function searchStyles(query: string): Style[] {
  const key = wordsKey(query);
  const opens = (text: string): boolean => wordsKey(text).startsWith(key);
  const matches = (text: string): boolean =>
    text.split(/[ -]/).some((_, at, words) => opens(words.slice(at).join('')));
  return [
    ...new Set([
      ...STYLES.filter(({ name }) => opens(name)).sort(
        (a, b) => a.name.length - b.name.length,
      ),
      ...STYLES.filter(({ name }) => matches(name)),
      ...STYLES.filter(({ keywords }) => keywords.some(matches)),
      ...namedFamilies().flatMap(({ name, styles }) =>
        matches(name) ? styles : [],
      ),
      ...STYLES.filter(({ about }) => matches(about)),
    ]),
  ];
}
