/** The drummer: a groove, a fill on the way out of a phrase, and a landing on the next. */
import { createRandom } from '../../random';
import {
  DRUM_KEYS,
  type Drum,
  type Drummer,
  type Fills,
  type Groove,
} from '../../styles/band';
import type { Chart, Playing, Stroke } from '../chart';
import type { Phrase } from '../plan';
import {
  layOut,
  patternFor,
  readSteps,
  stepOf,
  stopOf,
  type Step,
} from '../steps';

/** Loudness follows the square of velocity. */
const DB_PER_DECADE_OF_FORCE = 40;

function hit(
  { trimDb }: Drummer,
  drum: Drum,
  { beat, beats, force }: Step,
): Stroke {
  const trim = 10 ** ((trimDb?.[drum] ?? 0) / DB_PER_DECADE_OF_FORCE);
  return { beat, beats, pitchMidi: DRUM_KEYS[drum], force: force * trim };
}

function beatOut(
  chart: Chart,
  player: Drummer,
  groove: Groove,
  from: number,
  to: number,
): Stroke[] {
  return Object.entries(groove).flatMap(([drum, written]) =>
    layOut(chart, written, from, to).map(step =>
      hit(player, drum as Drum, step),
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

/** The drum that the player lands on, and the one that their fills start from. */
function tagDrums({ landing, small }: Fills): Drum[] {
  return [...new Set([landing[0], Object.keys(small[0])[0] as Drum])];
}

export function playDrums(chart: Chart, player: Drummer): Playing {
  return phrase => {
    const { beat, end } = phrase;
    const groove = patternFor(chart, player.plays, phrase);
    const downbeat = stepOf('X', beat, Math.min(chart.stretch, end - beat));
    const landing =
      groove && phrase.lands && player.fills
        ? player.fills.landing.map(drum => hit(player, drum, downbeat))
        : [];
    if (phrase.isEnding) {
      return landing;
    }
    if (phrase.tag) {
      const drums = groove && player.fills ? tagDrums(player.fills) : [];
      return layOut(chart, phrase.tag, beat, end).flatMap(step =>
        drums.map(drum => hit(player, drum, step)),
      );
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
        player,
        groove ?? {},
        beat,
        Math.min(fillStart, stopOf(chart, phrase)),
      ),
      ...beatOut(chart, player, fill, fillStart, end).filter(
        stroke => stroke.beat >= beat,
      ),
    ];
    const landed = landing.map(stroke => stroke.pitchMidi);
    return [
      ...landing,
      ...played.filter(
        stroke => stroke.beat > beat || !landed.includes(stroke.pitchMidi),
      ),
    ];
  };
}
