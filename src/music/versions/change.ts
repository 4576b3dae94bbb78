/** Every kind of version: how it derives its Score from its parent's, and which time range must be rendered again. */
import { Problem } from '../../problem';
import type { Pronouncer } from '../lyrics/pronouncer';
import { deriveSeed } from '../random';
import { isInstrumental, withoutVoice, withVoice } from '../score/instrumental';
import { QUALITIES, type Quality } from '../score/proposal';
import type { Score } from '../score/score';
import { timeWords } from '../score/time';
import type { Work } from '../work';
import { editLine, sungLine, type LineEdit } from './lineEdit';
import { lengthen } from './longer';
import { setLyrics } from './newLyrics';
import { redoScoreFrom } from './redo';
import { restyle, type Restyling } from './restyle';
import { recompose, rework } from './take';
import { varyMelody } from './variation';

/** Covers the breath and the consonants before a line's first vowel. */
const LINE_PRE_ROLL_SEC = 0.49;
/** Covers a line's reverb tail. */
const LINE_POST_ROLL_SEC = 3.9;
/** A window that extends this far past the song's end has no cross-fade back to the parent. */
const END_MARGIN_SEC = 1;

/** An omitted field keeps the parent's value, except that `lyrics` implies a sung version. */
export type Workshop = Restyling & {
  kind: 'workshop';
  lyrics?: string;
  instrumental?: boolean;
};

export type Change =
  | LineEdit
  | Workshop
  | { kind: 'take' | 'variation'; seed: number }
  | { kind: 'redoFrom'; fromSec: number; seed: number }
  | { kind: 'longer' | 'hq' };

export type Window = { startSec: number; endSec: number };

/** `change.seed` is combined with `score.seed`, so that reusing the parent's seed still gives new music. */
function* changeSungScore(
  score: Score,
  change: Change,
  pronouncer: Pronouncer,
): Work<Score> {
  switch (change.kind) {
    case 'lineEdit':
      return editLine(score, change, pronouncer);
    case 'take': {
      const seed = deriveSeed(score.seed, change.seed);
      return { ...(yield* recompose(score, seed)), seed };
    }
    case 'variation': {
      const seed = deriveSeed(score.seed, change.seed);
      const varyScore = score.tune ? rework : varyMelody;
      return { ...(yield* varyScore(score, seed)), seed };
    }
    case 'redoFrom': {
      const seed = deriveSeed(score.seed, change.seed);
      return yield* redoScoreFrom(score, change.fromSec, seed);
    }
    case 'longer':
      return yield* lengthen(score);
    case 'hq':
      return score;
    case 'workshop': {
      const restyled = yield* restyle(score, change);
      return change.lyrics === undefined
        ? restyled
        : yield* setLyrics(restyled, change.lyrics, pronouncer);
    }
  }
}

function isVersionInstrumental(parent: Score, change: Change): boolean {
  if (change.kind !== 'workshop') {
    return isInstrumental(parent);
  }
  if (change.lyrics !== undefined) {
    return false;
  }
  return change.instrumental ?? isInstrumental(parent);
}

export function* applyChange(
  parent: Score,
  change: Change,
  pronouncer: Pronouncer,
): Work<Score> {
  const sung = yield* changeSungScore(withVoice(parent), change, pronouncer);
  return isVersionInstrumental(parent, change) ? withoutVoice(sung) : sung;
}

export function getNextQuality(quality: Quality): Quality | undefined {
  return QUALITIES[QUALITIES.indexOf(quality) + 1];
}

/** Throws a Problem for an `hq` change if `parentQuality` is the highest. */
export function getVersionQuality(
  parentQuality: Quality,
  { kind }: Change,
): Quality {
  const quality = kind === 'hq' ? getNextQuality(parentQuality) : parentQuality;
  if (!quality) {
    throw new Problem('versions.hq.from.quality');
  }
  return quality;
}

/**
 * Samples outside the returned window are copied from the parent. It may extend past either end
 * of the song. Undefined means that the entire song is rendered.
 */
export function getRenderWindow(
  score: Score,
  change: Change,
): Window | undefined {
  switch (change.kind) {
    case 'lineEdit': {
      const words = timeWords(score, sungLine(score, change.line));
      return {
        startSec: words[0].startSec - LINE_PRE_ROLL_SEC,
        endSec: words[words.length - 1].endSec + LINE_POST_ROLL_SEC,
      };
    }
    case 'redoFrom':
      return {
        startSec: change.fromSec,
        endSec: score.durationSec + END_MARGIN_SEC,
      };
    default:
      return undefined;
  }
}
