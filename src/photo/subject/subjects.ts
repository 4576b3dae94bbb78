/** Ranks what a photo might be about, from descriptions, labels or both. */
import type { Scene } from '../../platform/recognition';
import { keyWords, phraseFromDescription } from './description';
import { phrasesFromLabels } from './labels';

const MAX_SUBJECTS = 4;
/** "A dog" or "a brown dog" gives a song little to go on. */
const BARE_KEY_WORDS = 2;

export function findSubjects({ descriptions, labels }: Scene): string[] {
  const phrases = [
    ...descriptions.flatMap(reply => phraseFromDescription(reply) ?? []),
    ...phrasesFromLabels(labels),
  ];
  if (phrases.length === 0) {
    return [];
  }
  const ranked = [fullerForm(phrases[0], phrases), ...phrases];
  const meanings = ranked.map(phrase => keyWords(phrase).join(' '));
  return ranked
    .filter((_, index) => meanings.indexOf(meanings[index]) === index)
    .slice(0, MAX_SUBJECTS);
}

/** A bare subject gives way to a phrase that agrees with it and says more. */
function fullerForm(subject: string, phrases: string[]): string {
  const wanted = keyWords(subject);
  const saysMore = (phrase: string): boolean => {
    const words = keyWords(phrase);
    return (
      words.length > wanted.length && wanted.every(word => words.includes(word))
    );
  };
  return (wanted.length <= BARE_KEY_WORDS && phrases.find(saysMore)) || subject;
}
