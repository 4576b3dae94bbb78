/** Bass lines: the root on every new chord, then its other tones, and a step into the next. */
import type { Bassist } from '../../styles/band';
import { changeAt } from '../changes';
import type { Chart, Playing } from '../chart';
import { atOrAbove, classOf, nearest, OCTAVE } from '../pitches';
import { accompany, strike, type Hit } from './comping';

/** How far the line draws the next root away from the part's centre, from 0 to 1. */
const FOLLOWING = 0.3;

/** The sizes that a passing degree comes in, in semitones, the usual one first. */
const PASSING_DEGREES: Record<string, readonly number[]> = {
  2: [2, 1],
  6: [9, 8],
  7: [10, 11],
};

/** A note next to the coming root, on the side that the line comes from. */
function approach(
  { scale }: Chart,
  hit: Hit,
  from: number,
  goal: number,
): number | undefined {
  const side = Math.sign(from - goal) || -1;
  return [side, 2 * side, -side, -2 * side]
    .map(step => goal + step)
    .filter(pitch => pitch !== from)
    .find(pitch =>
      hit.symbol === 'c'
        ? Math.abs(pitch - goal) === 1
        : scale.includes(classOf(pitch)),
    );
}

/** The chord decides a degree's size if it holds that degree, and otherwise the key does. */
function passingNote({ scale }: Chart, hit: Hit, root: number): number {
  const choices = PASSING_DEGREES[hit.symbol].map(size => root + size);
  const among = (classes: number[]): number | undefined =>
    choices.find(pitch => classes.includes(classOf(pitch)));
  return among(hit.chord.classes) ?? among(scale) ?? choices[0];
}

export function playBass(chart: Chart, player: Bassist): Playing {
  const { centre } = player;
  let root = centre;
  let last = centre;
  /** The root that the line has made its approach to. */
  let goal: number | undefined;

  function leadOn(hit: Hit): number | undefined {
    const { bass } = changeAt(chart.changes, hit.beat + chart.stretch);
    if (bass === hit.chord.bass) {
      return undefined;
    }
    goal = nearest(bass, centre + FOLLOWING * (last - centre));
    return approach(chart, hit, last, goal);
  }

  function pitchOf(hit: Hit): number {
    const fifth = atOrAbove(hit.chord.fifth, root);
    // Notes that ring together need room, and a line that has climbed stays up.
    const drops = root > centre && !player.touch && last <= root;
    const nearFifth = drops ? fifth - OCTAVE : fifth;
    switch (hit.symbol) {
      case '3':
        return atOrAbove(hit.chord.third, root);
      case '5':
        return nearFifth;
      case '8':
        return root + OCTAVE;
      case '2':
      case '6':
      case '7':
        return passingNote(chart, hit, root) - (last < root ? OCTAVE : 0);
      case 'a':
      case 'c':
        return leadOn(hit) ?? nearFifth;
      default:
        return root;
    }
  }

  return accompany(chart, player, hit => {
    if (hit.arrives) {
      root = nearest(
        hit.chord.bass,
        goal ?? centre + FOLLOWING * (root - centre),
      );
      goal = undefined;
    }
    last = hit.arrives ? root : pitchOf(hit);
    return strike(hit, [last]);
  });
}
