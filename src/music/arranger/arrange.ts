/** From a Score to what each member of its style's band plays. */
import { Problem } from '../../problem';
import { withVocalCues } from '../score/instrumental';
import type { Quality } from '../score/proposal';
import type { Score } from '../score/score';
import { secondsAt } from '../score/time';
import { soundPackOf } from '../soundPack';
import type { Band, Player } from '../styles/band';
import { findStyle } from '../styles/catalogue';
import type { Work } from '../work';
import type { Arrangement, Part } from './arrangement';
import type { PlayedNote } from './bandClip';
import { drawChart, type Chart, type Playing } from './chart';
import { perform, untangle } from './perform';
import type { Phrase } from './plan';
import { playAnswers } from './players/answers';
import { playBass } from './players/bass';
import { playDrums } from './players/drums';
import { playGuitar } from './players/guitar';
import { playKeys } from './players/keys';
import { playRiser } from './players/riser';
import { playTune } from './players/tune';

/** The share of the extra players that even the sparsest mood keeps throughout. Density adds to it. */
const LEAST_EXTRAS = 0.35;
/** The share of them that waits until a section comes round again. */
const HELD_BACK = 0.3;

/** Extra players join as the song goes on, take turns to rest in a long one, and all play its height. */
function phrasesOfExtra(
  { phrases, density }: Chart,
  seat: number,
  seats: number,
): Phrase[] {
  const height = Math.max(...phrases.map(({ energy }) => energy));
  return phrases.filter(({ energy, take }) => {
    const share = LEAST_EXTRAS + density - (take === 0 ? HELD_BACK : 0);
    const rests = take > 1 && take % seats === seat;
    return energy === height || (seat < seats * share && !rests);
  });
}

function* prepare(chart: Chart, band: Band, player: Player): Work<Playing> {
  switch (player.role) {
    case 'drums':
      return playDrums(chart, player);
    case 'bass':
      return playBass(chart, player);
    case 'keys':
      return playKeys(chart, player);
    case 'guitar':
      return yield* playGuitar(chart, player);
    case 'tune':
      return playTune(chart, band, player);
    case 'answers':
      return playAnswers(chart, player);
    case 'riser':
      return playRiser(chart, player);
  }
}

function* playPart(
  chart: Chart,
  band: Band,
  player: Player,
  phrases: readonly Phrase[],
): Work<Part> {
  const { sound, name = sound.name } = player;
  const play = yield* prepare(chart, band, player);
  const notes: PlayedNote[] = [];
  for (const phrase of phrases) {
    yield;
    if (phrase.roles?.includes(player.role) ?? true) {
      notes.push(...perform(chart, band, player, phrase, play(phrase)));
    }
  }
  yield;
  return {
    name,
    program: sound.program,
    isDrums: player.role === 'drums',
    instrument: sound.instrument,
    channel: { ...sound.channel, ...player.channel },
    notes: untangle(notes),
  };
}

export function* arrange(score: Score, quality: Quality): Work<Arrangement> {
  const style = findStyle(score.styleId);
  if (!style) {
    throw new Problem('music.unknownStyle', { id: score.styleId });
  }
  const { band } = style;
  const chart = drawChart(withVocalCues(score), style);
  const players =
    quality === 'light' ? band.core : [...band.core, ...band.extras];

  const parts: Part[] = [];
  for (const player of players) {
    yield;
    const seat = band.extras.indexOf(player);
    const phrases =
      seat < 0
        ? chart.phrases
        : phrasesOfExtra(chart, seat, band.extras.length);
    parts.push(yield* playPart(chart, band, player, phrases));
  }
  return {
    seed: score.seed,
    barSec: secondsAt(score, score.beatsPerBar),
    beatSec: secondsAt(score, 1) * chart.stretch,
    roomSec: band.roomSec,
    pack: soundPackOf(quality),
    parts: parts.filter(part => part.notes.length > 0),
  };
}
