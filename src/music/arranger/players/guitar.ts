/** A guitarist's right hand: strums that cross the strings one by one, and fingerpicking. */
import type { Guitarist } from '../../styles/band';
import type { Work } from '../../work';
import type { Chart, Playing, Stroke } from '../chart';
import { pitchesOf, shapeFor } from '../guitarShapes';
import { accompany, strike, type Hit } from './comping';

/** The time from one string to the next. */
const STRUM_SEC = 0.007;
const CHOP_SEC = 0.003;
const LAST_STRUM_SEC = 0.028;
/** A stroke shorter than this is a chop. */
const CHOP_UNDER_SEC = 0.25;
const PALM_MUTE_SEC = 0.11;
/** The force that the pick loses on each string. */
const STRUM_FADE = 0.035;

/** Half the strings sound ahead of the beat, so that the strum is heard on it. */
function strum(hit: Hit, strings: readonly number[], gapSec: number): Stroke[] {
  const aheadSec = (Math.min(gapSec, STRUM_SEC) * (strings.length - 1)) / 2;
  return strings.map((pitchMidi, order) => ({
    beat: hit.beat,
    beats: hit.beats,
    pitchMidi,
    force: hit.force * (1 - STRUM_FADE * order),
    lateSec: order * gapSec - aheadSec,
  }));
}

function pick(hit: Hit, strings: readonly number[], beatSec: number): Stroke[] {
  const gapSec = hit.beats * beatSec < CHOP_UNDER_SEC ? CHOP_SEC : STRUM_SEC;
  switch (hit.symbol) {
    case 'X':
      return strum(hit, strings, gapSec);
    case 'x':
      return strum(hit, strings.slice(-5), gapSec);
    case 'o':
    case '?':
      return strum(hit, strings.slice(-4), gapSec);
    case 'U':
      return strum(hit, strings.slice(-4).reverse(), gapSec);
    case 'u':
      return strum(hit, strings.slice(-3).reverse(), gapSec);
    case 'm':
      return strum(
        { ...hit, beats: Math.min(hit.beats, PALM_MUTE_SEC / beatSec) },
        strings.slice(0, 2),
        CHOP_SEC,
      );
    case 'P':
      return strike(hit, strings.slice(1).slice(-4), CHOP_SEC);
    case 'B':
      return strike(hit, [strings[0]]);
    case 'b':
      return strike(hit, [
        strings[hit.arrives ? 0 : Math.max(1, strings.length - 4)],
      ]);
    default:
      return strike(hit, [
        strings[Math.max(0, strings.length - Number(hit.symbol))],
      ]);
  }
}

export function* playGuitar(chart: Chart, player: Guitarist): Work<Playing> {
  const shapes: Record<string, number[]> = {};
  for (const chord of chart.changes) {
    if (!shapes[chord.symbol]) {
      shapes[chord.symbol] = pitchesOf(shapeFor(chord, player.grip));
      yield;
    }
  }
  return accompany(chart, player, (hit, { isEnding }) => {
    const strings = shapes[hit.chord.symbol];
    return isEnding
      ? strum(hit, strings, LAST_STRUM_SEC)
      : pick(hit, strings, 60 / chart.score.tempo);
  });
}
