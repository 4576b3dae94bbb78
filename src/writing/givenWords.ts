/** The words in a format's answer that the song has to sing. */
import type { Brief } from './brief';
import { holdsPhrase, plainWords, typedWords, unquote } from './words';

const AFTER_BRAND =
  /[,:;，、：\n]|\s[-–]\s|—|(?=["“「«„])|(?<=\p{L}{4}[.!])\s/u;

/** In the order that they are sung: a jingle ends on its brand. */
export function givenWords({
  format,
  answer,
}: Pick<Brief, 'format' | 'answer'>): string[] {
  const tidy = (parts: string[]): string[] =>
    parts
      .map(part => unquote(typedWords(part).join(' ')))
      .filter(part => plainWords(part).length > 0);

  if (format === 'full' || format === 'shortVideo') {
    return [];
  }
  const divider = format === 'jingle15' && AFTER_BRAND.exec(answer);
  if (!divider) {
    return tidy([answer]);
  }
  const brand = answer.slice(0, divider.index);
  const slogan = answer.slice(divider.index + divider[0].length);
  return tidy(holdsPhrase(slogan, brand) ? [slogan] : [slogan, brand]);
}
