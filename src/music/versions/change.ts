/** Every kind of version: how it turns its parent's Score into its own, and which part must be recorded again. */
import { Problem } from '../../problem';
import type { Pronouncer } from '../lyrics/pronouncer';
import { isInstrumental, withoutVoice, withVoice } from '../score/instrumental';
import { QUALITIES, type Quality } from '../score/proposal';
import type { Score } from '../score/score';
import { timeWords } from '../score/time';
import type { Work } from '../work';
import { editLine, sungLine, type LineEdit } from './lineEdit';
import { lengthen } from './longer';
import { setLyrics } from './newLyrics';
import { redoFrom } from './redo';
import { restyle, type Restyling } from './restyle';
import { recompose, rework } from './take';
import { varyMelody } from './variation';

/** Room for a line's breath and opening consonants, and for its reverberation to die away. */
const BEFORE_LINE_SEC = 0.49;
const AFTER_LINE_SEC = 3.9;
/** A window that reaches this far past the song's end never fades back to the parent. */
const PAST_END_SEC = 1;

/** Whatever is left out stays as it is, but new lyrics are always sung. */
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

function* changeSung(
  score: Score,
  change: Change,
  pronouncer: Pronouncer,
): Work<Score> {
  switch (change.kind) {
    case 'lineEdit':
      return editLine(score, change, pronouncer);
    case 'take':
      return { ...(yield* recompose(score, change.seed)), seed: change.seed };
    case 'variation': {
      const vary = score.tune ? rework : varyMelody;
      return { ...(yield* vary(score, change.seed)), seed: change.seed };
    }
    case 'redoFrom':
      return yield* redoFrom(score, change.fromSec, change.seed);
    case 'longer':
      return yield* lengthen(score);
    case 'hq':
      return score;
    case 'workshop': {
      const styled = yield* restyle(score, change);
      return change.lyrics === undefined
        ? styled
        : yield* setLyrics(styled, change.lyrics, pronouncer);
    }
  }
}

function staysInstrumental(score: Score, change: Change): boolean {
  return change.kind === 'workshop'
    ? change.lyrics === undefined &&
        (change.instrumental ?? isInstrumental(score))
    : isInstrumental(score);
}

export function* applyChange(
  score: Score,
  change: Change,
  pronouncer: Pronouncer,
): Work<Score> {
  const sung = yield* changeSung(withVoice(score), change, pronouncer);
  return staysInstrumental(score, change) ? withoutVoice(sung) : sung;
}

export function qualityAbove(quality: Quality): Quality | undefined {
  return QUALITIES[QUALITIES.indexOf(quality) + 1];
}

export function qualityAfter(quality: Quality, { kind }: Change): Quality {
  const next = kind === 'hq' ? qualityAbove(quality) : quality;
  if (!next) {
    throw new Problem('versions.hq.from.quality');
  }
  return next;
}

/** Outside this, a version's samples are its parent's. It may reach past either end of the song. With none, all are new. */
export function windowOf(score: Score, change: Change): Window | undefined {
  switch (change.kind) {
    case 'lineEdit': {
      const words = timeWords(score, sungLine(score, change.line));
      return {
        startSec: words[0].startSec - BEFORE_LINE_SEC,
        endSec: words[words.length - 1].endSec + AFTER_LINE_SEC,
      };
    }
    case 'redoFrom':
      return {
        startSec: change.fromSec,
        endSec: score.durationSec + PAST_END_SEC,
      };
    default:
      return undefined;
  }
}
