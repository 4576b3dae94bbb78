/** Words that are written one way and sung another, such as "Siobhan" and "shivawn". */
import { Problem } from '../../problem';
import { divideLetters } from '../lyrics/english/syllables';
import { wordsKey } from '../lyrics/passages';
import type { Pronouncer } from '../lyrics/pronouncer';
import type { Word } from '../score/score';

/** A blank spelling has the word sung as it is written. */
export type Respelling = { word: string; spelling: string };

export function isSameWord(a: string, b: string): boolean {
  return wordsKey(a) === wordsKey(b);
}

export function respellingsIn(words: readonly Word[]): Respelling[] {
  return words.flatMap(({ text, soundsLike }) =>
    soundsLike ? [{ word: text, spelling: soundsLike }] : [],
  );
}

/** The latest spelling that was given for a word. */
export function spellingOf(
  text: string,
  respellings: readonly Respelling[],
): string {
  const given = respellings.filter(({ word }) => isSameWord(word, text));
  return given.at(-1)?.spelling ?? '';
}

export function respell(
  word: Word,
  respellings: readonly Respelling[],
  pronouncer: Pronouncer,
): Word {
  const soundsLike = spellingOf(word.text, respellings).trim();
  if (!soundsLike) {
    return word;
  }
  const sounds = pronouncer.words(soundsLike).flatMap(part => part.syllables);
  if (sounds.length === 0) {
    throw new Problem('notebook.silentSpelling', { spelling: soundsLike });
  }
  const letters = divideLetters(word.text, sounds);
  return {
    ...word,
    soundsLike,
    syllables: sounds.map((sound, at) => ({ ...sound, text: letters[at] })),
  };
}
