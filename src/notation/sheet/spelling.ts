/** Names for keys, chords and notes. They are found on the line of fifths, where C is 0, G is 1 and F is -1. */
import { Chord as Chords, Note as Notes } from 'tonal';
import { modulo } from '../../arithmetic';
import type { Key } from '../../music/score/key';
import type { Chord } from '../../music/score/score';
import type { ChordSymbol, Pitch, WrittenKey } from './sheet';

export const LETTERS = 'CDEFGAB';

const TWELVE = 12;
const FIFTH_SEMITONES = 7;
const MOST_SIGNS = 7;
const RELATIVE_MINOR = 3;
const LEADING_NOTE = 5;
/** F flat and B sharp: beyond them lie the double signs. */
const SINGLE_SIGNS = { flattest: -8, sharpest: 12 };
/** G flat and A sharp. A chord from outside the key is called B, not C flat. */
const EVERYDAY = { flattest: -6, sharpest: 10 };
/** The flattest of the twelve names that a key uses, from its tonic: the flat second, or the flat sixth. */
const FLATTEST = { chord: -5, minor: -5, major: -4 };

const placeOf = (name: string): number => Notes.get(name).coord[0];
const nameAt = (place: number): string => Notes.transposeFifths('C', place);

/** The name for the same sound among the twelve from `flattest`. */
function among(flattest: number, place: number): number {
  return flattest + modulo(place - flattest, TWELVE);
}

function within(
  place: number,
  { flattest, sharpest }: typeof EVERYDAY,
): number {
  return place + TWELVE * (Number(place < flattest) - Number(place > sharpest));
}

function inScale({ fifths }: WrittenKey, place: number): number | undefined {
  const named = among(fifths - 1, place);
  return named < fifths - 1 + LETTERS.length ? named : undefined;
}

/** A key that has no signature, such as A sharp major, is written as the one that sounds the same. */
export function writeKey({ tonic, mode }: Key): WrittenKey {
  const relative = mode === 'minor' ? RELATIVE_MINOR : 0;
  const fifths = within(placeOf(tonic) - relative, {
    flattest: -MOST_SIGNS,
    sharpest: MOST_SIGNS,
  });
  return { tonic: nameAt(fifths + relative), mode, fifths };
}

export function spellChord(
  key: WrittenKey,
  { beat, symbol }: Chord,
): ChordSymbol {
  const respell = (name: string): string => {
    const place = among(placeOf(key.tonic) + FLATTEST.chord, placeOf(name));
    return nameAt(inScale(key, place) ?? within(place, EVERYDAY));
  };
  const [root, quality, bass] = Chords.tokenize(symbol);
  return {
    beat,
    root: respell(root),
    quality,
    bass: bass ? respell(bass) : undefined,
  };
}

export function chordName({ root, quality, bass }: ChordSymbol): string {
  return root + quality + (bass ? `/${bass}` : '');
}

/** A note from outside the key takes its name from its chord, if it belongs to that. */
export function spellNote(
  key: WrittenKey,
  chord: ChordSymbol,
  pitchMidi: number,
): Pitch {
  const usual = among(
    placeOf(key.tonic) + FLATTEST[key.mode],
    pitchMidi * FIFTH_SEMITONES,
  );
  const place =
    inScale(key, usual) ??
    Chords.get(chordName(chord))
      .notes.map(placeOf)
      .find(tone => modulo(tone - usual, TWELVE) === 0) ??
    (usual === placeOf(key.tonic) + LEADING_NOTE
      ? usual
      : within(usual, SINGLE_SIGNS));
  const { step, alt } = Notes.get(nameAt(place));
  const octave = Math.floor((pitchMidi - alt) / TWELVE) - 1;
  return { pitchMidi, step: step + LETTERS.length * octave, alter: alt };
}

/** What the key signature does to a letter. */
export function signedAlter({ fifths }: WrittenKey, step: number): number {
  const natural = placeOf(LETTERS[step % LETTERS.length]);
  return Math.floor((fifths + 5 - natural) / LETTERS.length);
}
