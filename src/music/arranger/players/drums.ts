/** The drummer: a groove, a fill on the way out of a phrase, and a landing on the next. */
import { createRandom } from '../../random';
import {
  DRUM_KEYS,
  type Drum,
  type Drummer,
  type Groove,
} from '../../styles/band';
import type { Chart, Playing, Stroke } from '../chart';
import type { Phrase } from '../plan';
import { layOut, patternFor, readSteps, stepOf, stopOf } from '../steps';
import { strike } from './comping';

function beatOut(
  chart: Chart,
  groove: Groove,
  from: number,
  to: number,
): Stroke[] {
  return Object.entries(groove).flatMap(([drum, written]) =>
    layOut(chart, written, from, to).flatMap(step =>
      strike(step, [DRUM_KEYS[drum as Drum]]),
    ),
  );
}

/** A drummer who is sitting out comes in only to lift the song; a break ends on a pickup. */
function fillFor(
  chart: Chart,
  { fills }: Drummer,
  phrase: Phrase,
  isPlaying: boolean,
): Groove {
  if (
    !fills ||
    phrase.exit === 'plain' ||
    (phrase.exit === 'smallFill' && !isPlaying)
  ) {
    return {};
  }
  return createRandom(chart.score.seed, 'fill', phrase.beat).pick(
    phrase.exit === 'bigFill' ? fills.big : fills.small,
  );
}

export function playDrums(chart: Chart, player: Drummer): Playing {
  return phrase => {
    const { beat, end } = phrase;
    const groove = patternFor(chart, player.plays, phrase);
    const landing =
      groove && phrase.lands
        ? (player.fills?.landing ?? []).map(drum => DRUM_KEYS[drum])
        : [];
    const landed = strike(
      stepOf('X', beat, Math.min(chart.stretch, end - beat)),
      landing,
    );
    if (phrase.isEnding) {
      return landed;
    }
    const fill = fillFor(chart, player, phrase, groove !== undefined);
    const fillBeats = Math.max(
      0,
      ...Object.values(fill).map(written => readSteps(written).beats),
    );
    const fillStart = end - fillBeats * chart.stretch;
    const played = [
      ...beatOut(
        chart,
        groove ?? {},
        beat,
        Math.min(fillStart, stopOf(chart, phrase)),
      ),
      ...beatOut(chart, fill, fillStart, end),
    ];
    return [
      ...landed,
      ...played.filter(
        stroke =>
          stroke.beat > beat ||
          (stroke.beat === beat && !landing.includes(stroke.pitchMidi)),
      ),
    ];
  };
}
