/** The ways to a style without a search: a few suggestions, and the families. */
import { i18n } from '../../i18n';
import { FAMILIES, findStyle, type Family } from '../../music/styles/catalogue';
import { MOOD_MANNERS } from '../../music/styles/moods';
import type { Style } from '../../music/styles/style';
import { suitedStyles, type Brief } from '../../writing/brief';

const SUGGESTIONS = 4;
const USUAL_SUGGESTIONS = 2;

export function namedFamilies(): { name: string; styles: readonly Style[] }[] {
  return Object.entries(FAMILIES).map(([family, styles]) => ({
    name: i18n.t(`audition.families.${family as Family}`),
    styles,
  }));
}

/** The user's usual styles lead. The song's own is always among them: it joins at the end, so choosing moves no other. */
export function suggestStyles(brief: Brief, usual: string[] = []): Style[] {
  const suited = new Set([
    ...usual.slice(0, USUAL_SUGGESTIONS),
    ...suitedStyles(brief),
    ...MOOD_MANNERS[brief.mood].styles,
  ]);
  const ids = new Set([...suited].slice(0, SUGGESTIONS)).add(brief.styleId);
  return [...ids].flatMap(id => findStyle(id) ?? []);
}
