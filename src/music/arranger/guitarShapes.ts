/** Finds the shape that a guitarist's hand would take for a chord, in standard tuning. */
import { cheapest } from '../../arithmetic';
import type { Grip } from '../styles/band';
import type { Tones } from './changes';
import { classOf, OCTAVE } from './pitches';

/** The open strings' pitches, lowest first. */
export const TUNING: readonly number[] = [40, 45, 50, 55, 59, 64];

const FIFTH = 7;
const FINGERS = 4;
/** The most frets between the first finger and the last. */
const REACH_FRETS = 3;
/** The lowest fret of a shape up the neck. */
const HIGH_FRET = 7;
const TOP_FRET = 15;

/** Costs, against playing one fret further up the neck. */
const STRETCH_COST = 0.6;
const MUTED_STRING_COST = 0.9;
const MISSING_TONE_COST = 20;
const MISSING_FRAME_COST = 2.5;
/** For an open string in a shape that reaches above the third fret. */
const STRAY_OPEN_COST = 3;
const OPEN_POSITION_FRETS = 3;

/** Frets on neighbouring strings, from `lowString` upwards. The other strings are silent. */
export type Shape = { lowString: number; frets: number[] };

export function pitchesOf({ lowString, frets }: Shape): number[] {
  return frets.map((fret, index) => TUNING[lowString + index] + fret);
}

/** The first finger can bar its fret, unless a string above has to ring open. */
function fingersFor(frets: readonly number[]): number {
  const stopped = frets.filter(fret => fret > 0);
  const lowest = Math.min(...stopped);
  const canBar = !frets.includes(0, frets.indexOf(lowest));
  return canBar
    ? 1 + stopped.filter(fret => fret > lowest).length
    : stopped.length;
}

function costOf(shape: Shape, chord: Tones): number {
  const { frets, lowString } = shape;
  if (fingersFor(frets) > FINGERS) {
    return Infinity;
  }
  const sounded = pitchesOf(shape).map(classOf);
  const stopped = frets.filter(fret => fret > 0);
  const highest = Math.max(...frets);
  const isSpare = (tone: number): boolean =>
    tone === chord.root || classOf(tone - chord.root) === FIFTH;
  return (
    highest +
    (STRETCH_COST * (highest - Math.min(highest, ...stopped)) ** 2) / 2 +
    MUTED_STRING_COST * lowString +
    (highest > OPEN_POSITION_FRETS
      ? STRAY_OPEN_COST * (frets.length - stopped.length)
      : 0) +
    chord.classes
      .filter(tone => !sounded.includes(tone))
      .reduce(
        (cost, tone) =>
          cost + (isSpare(tone) ? MISSING_FRAME_COST : MISSING_TONE_COST),
        0,
      )
  );
}

function fretsFor(
  string: number,
  tones: readonly number[],
  lowestFret: number,
): number[] {
  return tones
    .map(tone => classOf(tone - TUNING[string]))
    .flatMap(fret => [fret, fret + OCTAVE])
    .filter(fret => fret >= lowestFret && fret <= TOP_FRET);
}

/** Every way to put a chord tone on each string from `lowString` up, within one hand's reach. */
function shapesFrom(
  lowString: number,
  lowTones: readonly number[],
  chord: Tones,
  lowestFret: number,
): Shape[] {
  let hands = fretsFor(lowString, lowTones, lowestFret).map(fret => [fret]);
  for (let string = lowString + 1; string < TUNING.length; string++) {
    const choices = fretsFor(string, chord.classes, lowestFret);
    const interval = TUNING[string] - TUNING[string - 1];
    hands = hands.flatMap(frets =>
      choices
        .filter(
          fret =>
            fret + interval > frets[frets.length - 1] &&
            frets.every(
              other => !fret || !other || Math.abs(fret - other) <= REACH_FRETS,
            ),
        )
        .map(fret => [...frets, fret]),
    );
  }
  return hands.map(frets => ({ lowString, frets }));
}

/** Root, fifth and octave, on whichever of the two low strings has the root nearer the nut. */
function powerShape({ root, fifth }: Tones): Shape {
  const [onSixth, onFifth] = TUNING.map(open => classOf(root - open));
  const lowString = onSixth <= onFifth ? 0 : 1;
  const low = TUNING[lowString] + Math.min(onSixth, onFifth);
  const pitches = [low, low + (classOf(fifth - root) || FIFTH), low + OCTAVE];
  return {
    lowString,
    frets: pitches.map((pitch, index) => pitch - TUNING[lowString + index]),
  };
}

/** `open` is the chord book's shape, with the bass lowest; `high` is any inversion on the top four strings. */
export function shapeFor(chord: Tones, grip: Grip): Shape {
  if (grip === 'power') {
    return powerShape(chord);
  }
  const shapes =
    grip === 'open'
      ? [0, 1, 2].flatMap(string => shapesFrom(string, [chord.bass], chord, 0))
      : shapesFrom(2, chord.classes, chord, HIGH_FRET);
  return cheapest(shapes, shape => costOf(shape, chord));
}
