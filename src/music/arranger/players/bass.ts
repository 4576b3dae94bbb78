/** Bass lines: the root on every new chord, then its other tones, and a step into the next. */
import type { Bassist } from '../../styles/band';
import { changeAt } from '../changes';
import type { Chart, Playing } from '../chart';
import { atOrAbove, classOf, nearest, OCTAVE } from '../pitches';
import { accompany, strike, type Hit } from './comping';

/** How far the last root draws the next one away from the part's centre, from 0 to 1. */
const FOLLOWING = 0.3;

/** The note of the key next to the coming root, on the side that the line comes from. */
function approach(
  { changes, scale, stretch }: Chart,
  hit: Hit,
  root: number,
  target: (bass: number) => number,
): number | undefined {
  const next = changeAt(changes, hit.beat + stretch);
  if (next.bass === hit.chord.bass) {
    return undefined;
  }
  const goal = target(next.bass);
  const side = Math.sign(root - goal);
  return [side, 2 * side, -side, -2 * side]
    .map(step => goal + step)
    .find(pitch => pitch !== root && scale.includes(classOf(pitch)));
}

export function playBass(chart: Chart, player: Bassist): Playing {
  const { centre } = player;
  let root = centre;
  const target = (bass: number): number =>
    nearest(bass, centre + FOLLOWING * (root - centre));

  function pitchOf(hit: Hit): number {
    const fifth = atOrAbove(hit.chord.fifth, root);
    // Notes that ring together need room, so only a detached line drops to the fifth below.
    const nearFifth = root > centre && !player.touch ? fifth - OCTAVE : fifth;
    switch (hit.symbol) {
      case '3':
        return atOrAbove(hit.chord.third, root);
      case '5':
        return nearFifth;
      case '8':
        return root + OCTAVE;
      case 'a':
        return approach(chart, hit, root, target) ?? nearFifth;
      default:
        return root;
    }
  }

  return accompany(chart, player, hit => {
    if (hit.arrives) {
      root = target(hit.chord.bass);
    }
    return strike(hit, [hit.arrives ? root : pitchOf(hit)]);
  });
}
