/**
 * Gathers phones into syllables. Phones are the voices' symbols, with two signs that only rules
 * use: ˈ before a stressed vowel, and ^ before a vowel that glides and takes no note.
 */
import type { Syllable } from '../score/score';
import type { Piece } from './rewrite';

/** A syllable before it has its letters. `at` is where they start in the word's spelling, if that is known. */
export type Sound = Omit<Syllable, 'text'> & { at?: number };

const PHONE = /[ˈ^]?.[\u0303ːʰʲᵝ]*/g;
const VOWEL = /^ˈ?[aeiouyæɑɐɔəɚɛɜɪʊʌøœɨɯɤAIOWY]/;

export function isNucleus(phone: string): boolean {
  return VOWEL.test(phone);
}

export function splitPhones(said: string): string[] {
  return said.match(PHONE) ?? [];
}

/** Singers hold the vowel, so the next syllable takes every consonant that `startsSyllable` allows. */
export function syllabify(
  pieces: readonly Piece[],
  startsSyllable: RegExp,
): Sound[] {
  const phones = pieces.flatMap(({ said, at }) =>
    splitPhones(said).map(phone => ({ said: phone, at })),
  );
  const say = (from: number, to: number): string =>
    phones
      .slice(from, to)
      .map(({ said }) => said)
      .join('');
  const nuclei = phones.flatMap(({ said }, index) =>
    isNucleus(said) ? [index] : [],
  );
  let end = 0;
  return nuclei.map((nucleus, index) => {
    const [start, next] = [end, nuclei[index + 1]];
    end = next === undefined ? phones.length : nucleus + 1;
    while (end < next && !startsSyllable.test(say(end, next))) {
      end++;
    }
    return {
      onset: say(start, nucleus).replace(/\^/g, ''),
      vowel: phones[nucleus].said.replace('ˈ', ''),
      coda: say(nucleus + 1, end).replace(/\^/g, ''),
      stressed: phones[nucleus].said.startsWith('ˈ'),
      at: phones[start].at,
    };
  });
}

/** Stresses a syllable counted from the end, 1 being the last, unless the spelling has marked one. */
export function stressFromEnd(sounds: Sound[], place: number): Sound[] {
  return sounds.some(({ stressed }) => stressed)
    ? sounds
    : stressOnly(sounds, Math.max(0, sounds.length - place));
}

export function stressOnly(sounds: Sound[], strong: number): Sound[] {
  return sounds.map((sound, index) => ({
    ...sound,
    stressed: index === strong,
  }));
}

export function unstressed(sounds: Sound[]): Sound[] {
  return stressOnly(sounds, -1);
}

/** For sounds that were read from other letters than the written ones. */
export function unplaced(sounds: Sound[]): Sound[] {
  return sounds.map(sound => ({ ...sound, at: undefined }));
}

export function shifted(sounds: Sound[], letters: number): Sound[] {
  return sounds.map(sound =>
    sound.at === undefined ? sound : { ...sound, at: sound.at + letters },
  );
}

/**
 * Reads a word that may mix scripts, each run of it by the first reader whose pattern fits.
 * It has no sounds if any of it is left unread.
 */
export function readRuns(
  spelling: string,
  readers: readonly (readonly [run: RegExp, read: (run: string) => Sound[]])[],
): Sound[] {
  const sounds: Sound[] = [];
  for (let at = 0; at < spelling.length;) {
    const rest = spelling.slice(at);
    const reader = readers.find(([pattern]) => rest.search(pattern) === 0);
    if (!reader) {
      return [];
    }
    const [run] = reader[0].exec(rest)!;
    const own = reader[1](run).map((sound, index, all) => ({
      ...sound,
      at: sound.at ?? Math.ceil((index * run.length) / all.length),
    }));
    sounds.push(...shifted(own, at));
    at += run.length;
  }
  return sounds;
}
