/** Puts a line on its clip's clock and cuts it into phrases, each sung on one breath. */
import type { Language } from '../score/proposal';
import type { Line, SungNote, Syllable } from '../score/score';
import { secondsAt, type Pulse } from '../score/time';
import {
  PHRASE_END,
  PHRASE_START,
  SHADOW_VOWEL,
  shadowSecAfter,
  spell,
  WORD_BREAK,
} from './diction';
import type { Breath, Phrase, SungVowel } from './vocalClip';

/** Shorter rests are sung through, which leaves their time to the consonants. */
const SHORTEST_REST_SEC = 0.24;
const SHORTEST_REST_IN_WORD_SEC = 0.7;
/** A rapper leaves the rest of a longer note empty. */
const LONGEST_SPOKEN_SEC = 0.28;
/** Closing consonants may run this far into a rest. */
const RELEASE_SEC = 0.08;
const BREATH_SEC = { min: 0.14, max: 0.32 };
const BREATH_TO_VOWEL_SEC = 0.05;
const ONSET_CONSONANT_SEC = 0.06;

export type TimedNote = SungNote & {
  syllable: Syllable;
  startSec: number;
  endSec: number;
  /** It carries on the vowel of the note before. */
  melisma: boolean;
  opensPhrase: boolean;
};

export function roundTo(places: number, value: number): number {
  return Math.round(value * 10 ** places) / 10 ** places;
}

/** The first note starts at `leadInSec`. The times don't depend on which bar the line is in. */
export function timeNotes(
  pulse: Pulse,
  line: Line,
  leadInSec: number,
): TimedNote[] {
  const firstBeat = line.notes[0].beat;
  const sinceBeat = (beat: number): number =>
    secondsAt(pulse, roundTo(6, beat - Math.floor(firstBeat)));
  const clock = (beat: number): number =>
    roundTo(4, leadInSec + sinceBeat(beat) - sinceBeat(firstBeat));

  const timed: TimedNote[] = [];
  for (const note of line.notes) {
    const before: TimedNote | undefined = timed[timed.length - 1];
    const startSec = clock(note.beat);
    const sameWord = before?.wordIndex === note.wordIndex;
    const melisma = sameWord && before.syllableIndex === note.syllableIndex;
    const shortestRest = sameWord
      ? SHORTEST_REST_IN_WORD_SEC
      : SHORTEST_REST_SEC;
    const opensPhrase =
      !before || (!melisma && startSec - before.endSec >= shortestRest);
    if (!opensPhrase) {
      before.endSec = startSec;
    }
    const endSec = clock(note.beat + note.beats);
    timed.push({
      ...note,
      syllable: line.words[note.wordIndex].syllables[note.syllableIndex],
      startSec,
      endSec: line.spoken
        ? Math.min(endSec, roundTo(4, startSec + LONGEST_SPOKEN_SEC))
        : endSec,
      melisma,
      opensPhrase,
    });
  }
  return timed;
}

function releaseOf(note: TimedNote): number {
  return roundTo(4, note.endSec + RELEASE_SEC);
}

function phraseOf(
  notes: TimedNote[],
  earliestSec: number,
  language: Language,
): Phrase {
  const tokens = [...PHRASE_START];
  const vowels: SungVowel[] = [];
  notes.forEach(({ syllable, wordIndex, melisma, startSec, endSec }, index) => {
    if (melisma) {
      Object.assign(vowels[vowels.length - 1], {
        lastNoteSec: startSec,
        endSec,
      });
      return;
    }
    if (index > 0 && notes[index - 1].wordIndex !== wordIndex) {
      tokens.push(WORD_BREAK);
    }
    const { onset, vowel, coda, glides } = spell(syllable);
    const fromToken = tokens.length + onset.length;
    const toToken = fromToken + vowel.length;
    tokens.push(...onset, ...vowel, ...coda);
    vowels.push({
      fromToken,
      toToken,
      glides,
      startSec,
      lastNoteSec: startSec,
      endSec,
    });
  });
  const soundsSec = shadowSecAfter(tokens[tokens.length - 1], language);
  const shadow =
    soundsSec === undefined
      ? undefined
      : {
          fromToken: tokens.length,
          toToken: tokens.length + SHADOW_VOWEL.length,
          soundsSec,
        };
  return {
    tokens: [...tokens, ...(shadow ? SHADOW_VOWEL : []), ...PHRASE_END],
    vowels,
    shadow,
    earliestSec,
    latestSec: releaseOf(notes[notes.length - 1]),
  };
}

export function phrasesOf(
  notes: TimedNote[],
  language: Language = 'en',
): Phrase[] {
  const starts = notes.flatMap((note, index) =>
    note.opensPhrase ? [index] : [],
  );
  return starts.map((start, nth) =>
    phraseOf(
      notes.slice(start, starts[nth + 1]),
      start === 0 ? 0 : releaseOf(notes[start - 1]),
      language,
    ),
  );
}

/** A breath before each phrase that has room for one. */
export function breathsBefore(phrases: Phrase[], gainDb: number): Breath[] {
  return phrases.flatMap(({ vowels: [first], earliestSec }) => {
    const consonants = first.fromToken - PHRASE_START.length;
    const endSec =
      first.startSec - BREATH_TO_VOWEL_SEC - consonants * ONSET_CONSONANT_SEC;
    const durSec = roundTo(4, Math.min(BREATH_SEC.max, endSec - earliestSec));
    return durSec < BREATH_SEC.min
      ? []
      : [{ startSec: roundTo(4, endSec - durSec), durSec, gainDb }];
  });
}
