/** Which style a sentence means, when its words fit several. */
import { STYLES } from '../music/styles/catalogue';
import type { Style } from '../music/styles/style';
import type { Cues } from './cues/cues';
import { holdsPhrase } from './words';

/**
 * A phrase inside a longer one doesn't count, so "k-pop" is not pop. The catalogue opens with its
 * broadest styles, so of two hints the later wins: "upbeat jazz" is jazz.
 */
export function askedStyles(
  asksFor: (phrase: string) => boolean,
  otherNames: Cues['styles'] = {},
): {
  named?: Style;
  hinted?: Style;
} {
  const namesOf = ({ id, name }: Style): string[] => [
    name,
    ...(otherNames[id] ?? []),
  ];
  const asked = STYLES.flatMap(style => [
    ...namesOf(style),
    ...style.keywords,
  ]).filter(asksFor);
  const isMeant = (phrase: string): boolean =>
    asked.includes(phrase) &&
    !asked.some(
      other => other.length > phrase.length && holdsPhrase(other, phrase),
    );
  return {
    named: STYLES.find(style => namesOf(style).some(isMeant)),
    hinted: STYLES.filter(({ keywords }) => keywords.some(isMeant)).pop(),
  };
}
