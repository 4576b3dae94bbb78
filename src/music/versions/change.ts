/** Every kind of version: how it turns its parent's Score into its own, and which part must be recorded again. */
import type { Pronouncer } from '../lyrics/pronouncer';
import type { Score } from '../score/score';
import { timeWords } from '../score/time';
import { editLine, sungLine, type LineEdit } from './lineEdit';

/** Room for a line's breath and opening consonants, and for its reverberation to die away. */
const BEFORE_LINE_SEC = 0.49;
const AFTER_LINE_SEC = 3.9;

export type Change = LineEdit;

export type Window = { startSec: number; endSec: number };

export function applyChange(
  score: Score,
  change: Change,
  pronouncer: Pronouncer,
): Score {
  switch (change.kind) {
    case 'lineEdit':
      return editLine(score, change, pronouncer);
  }
}

/** Outside this, a version's samples are its parent's. It may reach past either end of the song. */
export function windowOf(score: Score, change: Change): Window {
  switch (change.kind) {
    case 'lineEdit': {
      const words = timeWords(score, sungLine(score, change.line));
      return {
        startSec: words[0].startSec - BEFORE_LINE_SEC,
        endSec: words[words.length - 1].endSec + AFTER_LINE_SEC,
      };
    }
  }
}
