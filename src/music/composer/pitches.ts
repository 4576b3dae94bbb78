/** Bends the outline of one phrase to its chords and the singer's range, by dynamic programming over scale degrees. */
import { modulo, traceBack } from '../../arithmetic';
import type { Chord } from '../score/score';
import type { MelodyManner } from '../styles/style';
import { chordAt } from './harmony';
import { feltBeat, strengthAt, toSeconds, type Metre } from './metre';
import {
  chordScale,
  degreeOf,
  PENTATONIC,
  pitchOf,
  type ChordScale,
  type Range,
  type Tessitura,
} from './scale';
import type { Stroke } from './timing';

/** A pitch that a note could take, and what it costs against the harmony. */
export type Option = {
  degree: number;
  pitch: number;
  inChord: boolean;
  stressed: boolean;
  cost: number;
};

export type Palette = {
  metre: Metre;
  tessitura: Tessitura;
  manner: MelodyManner;
};

const LONG_NOTE_SEC = 0.36;

const COSTS = {
  /** For a note outside its chord. */
  lastNote: 6,
  longNote: 1.5,
  accentedNote: 0.6,
  passingNote: 0.1,
  /** Multiplies those when it lies a semitone above a note of the chord. */
  clash: 1.8,
  outsideOverlappedChord: 0.6,
  outsidePentatonic: 0.9,
  /** For each degree by which a move differs from the outline's, and for going the other way. */
  bentMove: 0.45,
  turnedMove: 0.4,
  leapFromDissonance: 1.2,
  leapToDissonance: 0.4,
  /** For each semitone beyond a step: height accents a syllable as much as the beat does. */
  leapUpToWeakSyllable: 0.45,
};

/** The cost of a move of each number of semitones, up to an octave. */
const MOVE_COSTS = [0.1, 0, 0, 0.1, 0.2, 0.3, 4, 0.6, 1.4, 1.2, 4, 6, 3];
const BEYOND_AN_OCTAVE = 12;

/** Returns a function that lists the options within `range` for each note of a phrase over these chords. */
export function optionsOver(
  { metre, tessitura, manner }: Palette,
  chords: readonly Chord[],
  { low, high }: Range,
): (phrase: readonly Stroke[]) => Option[][] {
  const scales: Record<string, ChordScale> = {};
  const scaleAt = (beat: number): ChordScale => {
    const { symbol } = chordAt(chords, beat);
    return (scales[symbol] ??= chordScale(tessitura, symbol));
  };
  const [lowest, highest] = [low, high].map(pitch =>
    Math.round(degreeOf(tessitura, pitch)),
  );
  return phrase =>
    phrase.map((stroke, index) => {
      const { beat, beats, stressed } = stroke;
      const felt = feltBeat(stroke);
      const { tones, scale } = scaleAt(felt);
      const overlapped = [scaleAt(beat), scaleAt(beat + beats * 0.7)];
      const isLong =
        toSeconds(metre, beats) >= LONG_NOTE_SEC * (beats >= 1 ? 1 : 2);
      const isAccented = stressed && strengthAt(metre, felt) >= 0;
      const dissonance =
        COSTS[
          index === phrase.length - 1
            ? 'lastNote'
            : isLong
              ? 'longNote'
              : isAccented
                ? 'accentedNote'
                : 'passingNote'
        ] * (stressed || index === phrase.length - 1 ? 1 : 0.5);
      const options: Option[] = [];
      for (let degree = lowest - 1; degree <= highest + 1; degree++) {
        const pitch = pitchOf(tessitura, scale, degree);
        if (pitch < low || pitch > high) {
          continue;
        }
        const tone = modulo(pitch - tessitura.home, 12);
        const inChord = tones.includes(tone);
        const harmony = inChord
          ? COSTS.outsideOverlappedChord *
            Number(
              !overlapped[0].tones.includes(tone) ||
                !overlapped[1].tones.includes(tone),
            )
          : dissonance *
            (tones.includes(modulo(tone - 1, 12)) ? COSTS.clash : 1);
        const colour = PENTATONIC[tessitura.mode].includes(tone)
          ? 0
          : COSTS.outsidePentatonic * manner.pentatonic;
        options.push({
          degree,
          pitch,
          inChord,
          stressed,
          cost: harmony + colour,
        });
      }
      return options;
    });
}

/** The best option for each note. `loyalty` is the cost of each degree between a note and the outline. */
export function fitPitches(
  options: readonly Option[][],
  outline: readonly number[],
  loyalty: number,
): Option[] {
  let totals = options[0].map(
    ({ degree, cost }) => cost + loyalty * Math.abs(degree - outline[0]),
  );
  const cameFrom: number[][] = [];
  for (let index = 1; index < options.length; index++) {
    const wanted = outline[index] - outline[index - 1];
    const before = options[index - 1];
    const next: number[] = [];
    const sources: number[] = [];
    for (const { degree, pitch, inChord, stressed, cost } of options[index]) {
      let least = Infinity;
      let source = 0;
      for (let from = 0; from < before.length; from++) {
        if (totals[from] >= least) {
          continue;
        }
        const previous = before[from];
        const move = degree - previous.degree;
        const semitones =
          move < 0 ? previous.pitch - pitch : pitch - previous.pitch;
        let total = totals[from] + (MOVE_COSTS[semitones] ?? BEYOND_AN_OCTAVE);
        if (move !== wanted) {
          total +=
            COSTS.bentMove * (move > wanted ? move - wanted : wanted - move) +
            (move * wanted <= 0 ? COSTS.turnedMove : 0);
        }
        if (semitones > 2) {
          total +=
            (previous.inChord ? 0 : COSTS.leapFromDissonance) +
            (inChord ? 0 : COSTS.leapToDissonance) +
            (move > 0 && !stressed
              ? COSTS.leapUpToWeakSyllable * (semitones - 2)
              : 0);
        }
        if (total < least) {
          least = total;
          source = from;
        }
      }
      next.push(least + cost + loyalty * Math.abs(degree - outline[index]));
      sources.push(source);
    }
    totals = next;
    cameFrom.push(sources);
  }
  return traceBack(totals, cameFrom).map(
    (choice, index) => options[index][choice],
  );
}
