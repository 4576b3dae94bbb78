/** Versions of real Scores, and what must be true of a Score however many it has been through. */
import { Chord } from 'tonal';
import { describeError } from '../src/i18n';
import { runAtOnce } from '../src/music/composer/runAtOnce';
import { english } from '../src/music/lyrics/english/english';
import { withVoice } from '../src/music/score/instrumental';
import { LENGTHS, TEMPO } from '../src/music/score/limits';
import { endOf, secondsAt } from '../src/music/score/time';
import { applyChange } from '../src/music/versions/change';
import { linesOf } from '../src/music/versions/lineEdit';

export const changed = (score, change) =>
  runAtOnce(applyChange(score, change, english));

/** The message with which `change` is rejected, or undefined if it succeeds. */
export function getChangeError(score, change) {
  try {
    changed(score, change);
    return undefined;
  } catch (error) {
    return describeError(error);
  }
}

export const notesOf = score =>
  linesOf(withVoice(score)).flatMap(line => line.notes);
export const pitchesOf = score => notesOf(score).map(note => note.pitchMidi);
export const textsOf = score =>
  linesOf(withVoice(score)).map(line => line.text);

const gapsIn = items =>
  items.slice(1).map((item, at) => item.beat - endOf(items[at]));
const isIn = (value, { min, max }) =>
  Number.isInteger(value) && value >= min && value <= max;

function isSungThrough({ words, notes }) {
  const sung = new Set(notes.map(at => `${at.wordIndex}.${at.syllableIndex}`));
  const written = words.flatMap((word, index) =>
    word.syllables.map((_, at) => `${index}.${at}`),
  );
  return [...sung].join() === written.join();
}

/** The names of the rules that the Score breaks. */
export function brokenRules(score) {
  const { sections, chords, beatsPerBar, durationSec } = score;
  const melody = sections.flatMap(({ lines, tune }) => [
    ...lines.flatMap(line => line.notes),
    ...tune,
  ]);
  const closing = chords.at(-1);
  const rules = {
    length: isIn(durationSec, LENGTHS[score.format]),
    tempo: isIn(score.tempo, TEMPO),
    sungThrough: linesOf(score).every(isSungThrough),
    lengthsArePositive: [...melody, ...chords, ...sections].every(
      ({ beats }) => beats > 0,
    ),
    pitchesAreWhole: melody.every(({ pitchMidi }) =>
      Number.isInteger(pitchMidi),
    ),
    oneNoteAtATime: gapsIn([{ beat: 0, beats: 0 }, ...melody]).every(
      gap => gap >= 0,
    ),
    noGaps: [sections, chords].every(
      items => items[0].beat === 0 && gapsIn(items).every(gap => gap === 0),
    ),
    sectionsOnBarLines: sections.every(({ beat }) => beat % beatsPerBar === 0),
    chordsHaveNames: chords.every(({ symbol }) => !Chord.get(symbol).empty),
    closesOnTonic: Chord.get(closing.symbol).tonic === score.key.tonic,
    endsOnLastBeat: [sections.at(-1), closing].every(
      last => endOf(last) === Math.floor((durationSec * score.tempo) / 60),
    ),
    nothingCutOff: melody.every(note => endOf(note) <= endOf(closing)),
    ringsOut: durationSec - secondsAt(score, closing.beat) > 1.99,
    noLongSilence:
      durationSec - secondsAt(score, closing.beat + 2 * beatsPerBar) < 4.5,
  };
  return Object.keys(rules).filter(name => !rules[name]);
}
