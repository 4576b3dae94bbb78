/** Ranks what a photo might be about, from descriptions, labels or both. */
import type { Scene } from '../../platform/recognition';
import { keyWords, phraseFromDescription } from './description';
import { phrasesFromLabels } from './labels';
import { VAGUE_WORDS } from './vocabulary';

const MAX_SUBJECTS = 4;
/** "A dog" or "a small brown dog" gives a song little to go on. */
const BARE_KEY_WORDS = 3;

export function findSubjects({ descriptions, labels }: Scene): string[] {
  const phrases = [
    ...descriptions.flatMap(reply => phraseFromDescription(reply) ?? []),
    ...phrasesFromLabels(labels),
  ];
  const meanings = phrases.map(phrase => keyWords(phrase).join(' '));
  const distinct = phrases.filter(
    (_, index) => meanings.indexOf(meanings[index]) === index,
  );
  if (distinct.length === 0) {
    return [];
  }
  const best = fullerForm(distinct.find(isTelling) ?? distinct[0], distinct);
  const others = distinct.filter(phrase => phrase !== best);
  return [
    best,
    ...others.filter(phrase => !covers(best, phrase)),
    ...others.filter(phrase => covers(best, phrase)),
  ].slice(0, MAX_SUBJECTS);
}

/** Nobody photographs "a table with many items": it is the cake on it that they mean. */
function isTelling(phrase: string): boolean {
  return keyWords(phrase).some(word => !VAGUE_WORDS.has(word));
}

/** A bare subject gives way to a phrase that agrees with it and goes on to say where or what it is doing. */
function fullerForm(subject: string, phrases: string[]): string {
  const words = keyWords(subject);
  const goesOn = (phrase: string): boolean =>
    covers(phrase, subject) && !words.includes(keyWords(phrase).slice(-1)[0]);
  return (words.length <= BARE_KEY_WORDS && phrases.find(goesOn)) || subject;
}

/** Whether `phrase` says everything that `part` does. */
function covers(phrase: string, part: string): boolean {
  const words = keyWords(phrase);
  return keyWords(part).every(word => words.includes(word));
}
