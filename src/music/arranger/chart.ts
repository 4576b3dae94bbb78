/** What every player reads: the Score with its chords spelled out, its phrases and its feel. */
import type { Format } from '../score/proposal';
import type { Note, Score } from '../score/score';
import { MOOD_MANNERS } from '../styles/moods';
import type { Style } from '../styles/style';
import { addBookends } from './bookends';
import { readChanges, scaleOf, type Change } from './changes';
import { planPhrases, type Phrase } from './plan';

/** In triple time, a tempo this many times the style's fastest leaves room only for the beats. */
const HURRIED = 1.5;
const SHUFFLE_SWING = 0.6;
/** The least density of a lively mood. */
const LIVELY_DENSITY = 0.55;
/** These have no time for a quiet start or finish. */
const BRIEF_FORMATS: readonly Format[] = ['jingle15', 'shortVideo'];

export type Chart = {
  score: Score;
  changes: Change[];
  /** The key's pitch classes. */
  scale: number[];
  phrases: Phrase[];
  /** The length of the band's beat in the Score's beats: 2 is half time, 0.5 double time. */
  stretch: number;
  /** Whether players leave out whatever falls between the beats. */
  beatsOnly: boolean;
  /** As `MoodManner.density`. */
  density: number;
};

/** A note as a player means it. `force` is 1 for a plain stroke; `lateSec` spreads a strum. */
export type Stroke = Note & { force: number; lateSec?: number };

/** Called for each phrase in turn, so that it can lead on from the last. */
export type Playing = (phrase: Phrase) => Stroke[];

/**
 * Halves or doubles the tempo until it is nearest to the style's own. A bar of three can't be
 * halved, and in double time a shuffle's beats would limp.
 */
function stretchFor(score: Score, { tempo }: Style): number {
  if (score.beatsPerBar % 2 !== 0) {
    return 1;
  }
  const stretch =
    2 ** Math.round(Math.log2(score.tempo / Math.sqrt(tempo.min * tempo.max)));
  return score.swing >= SHUFFLE_SWING ? Math.max(1, stretch) : stretch;
}

export function drawChart(score: Score, style: Style): Chart {
  const { density } = MOOD_MANNERS[score.mood];
  const stretch = stretchFor(score, style);
  const isLively =
    BRIEF_FORMATS.includes(score.format) ||
    (density >= LIVELY_DENSITY && !style.band.isGentle);
  return {
    score,
    stretch,
    density,
    changes: readChanges(score.chords),
    scale: scaleOf(score.key),
    phrases: addBookends(
      planPhrases(score, stretch, isLively),
      score,
      style.band,
      stretch,
    ),
    beatsOnly: score.tempo / stretch > style.tempo.max * HURRIED,
  };
}
