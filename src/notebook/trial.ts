/** What an edit would do, for showing while it is typed. */
import { isEqual } from 'ohash';
import type { Pronouncer } from '../music/lyrics/pronouncer';
import type { Score, Word } from '../music/score/score';
import {
  editLine,
  readEdit,
  sungLine,
  type LineEdit,
} from '../music/versions/lineEdit';
import { respellingsIn } from '../music/versions/soundsLike';
import { Problem } from '../problem';

export type Trial = {
  words: Word[];
  changed: boolean;
  /** With a `problem`, this is the Score from before the edit. */
  score: Score;
  problem?: Problem;
};

export function tryEdit(
  score: Score,
  edit: LineEdit,
  pronouncer: Pronouncer,
): Trial {
  const old = sungLine(score, edit.line);
  // The words are kept from the last step that worked, so that a bad spelling can still be put right.
  let words: Word[] = [];
  try {
    words = pronouncer.words(edit.text);
    words = readEdit(score, edit, pronouncer).words;
    const changed =
      edit.text !== old.text ||
      !isEqual(respellingsIn(words), respellingsIn(old.words));
    return { words, changed, score: editLine(score, edit, pronouncer) };
  } catch (problem) {
    if (problem instanceof Problem) {
      return { words, changed: true, score, problem };
    }
    throw problem;
  }
}
