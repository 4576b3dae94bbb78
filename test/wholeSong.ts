/** Proposals of every kind, and what must be true of any song that is composed from one. */
import fc from 'fast-check';
import { Chord } from 'tonal';
import { proposalWith, tuneOf } from './scores';
import { LENGTHS, TEMPO } from '../src/music/score/limits';
import { FORMATS, MOODS, SECTION_KINDS } from '../src/music/score/proposal';
import { secondsAt } from '../src/music/score/time';
import { MAX_TUNE_SEC, MIN_TUNE_NOTES } from '../src/music/score/tune';
import { findVoice, VOICES } from '../src/music/singer/voices';
import { STYLES } from '../src/music/styles/catalogue';

const WORDS =
  'the a I and of you night strengths, river again Anna beautiful tomorrow! la 1999 777,777,777 unbelievable 🎉'.split(
    ' ',
  );

/** What a user might ask for, with lyrics drawn from `words`. The length may be left open. */
export function requestsOf(words) {
  const lines = fc
    .array(fc.constantFrom(...words), { minLength: 1, maxLength: 12 })
    .map(drawn => drawn.join(' '));
  const passages = fc.array(
    fc.record({
      kind: fc.constantFrom('verse', 'chorus', 'verse', ...SECTION_KINDS),
      lines: fc.array(lines, { minLength: 1, maxLength: 5 }),
    }),
    { minLength: 1, maxLength: 4 },
  );
  return fc.constantFrom(...FORMATS).chain(format =>
    fc.record({
      format: fc.constant(format),
      answer: fc.constantFrom('', 'Anna'),
      styleId: fc.constantFrom(...STYLES.map(({ id }) => id)),
      voiceId: fc.constantFrom(...VOICES.map(({ id }) => id)),
      mood: fc.constantFrom(...MOODS),
      key: fc.stringMatching(/^[A-G][#b]?m?$/),
      tempo: fc.integer(TEMPO),
      durationSec: fc.option(fc.integer(LENGTHS[format]), { nil: undefined }),
      passages: fc.oneof(
        passages,
        lines.map(line => [{ kind: 'verse', lines: [line] }]),
      ),
    }),
  );
}

export const proposals = requestsOf(WORDS).map(proposalWith);

const PITCHES = 'G3 A3 B3 C4 D4 E4 F4 F#4 G4 A4'.split(' ');
const LENGTH_MARKS = [
  '',
  '',
  '',
  '',
  '',
  '',
  '-',
  '-',
  '---',
  ' .',
  '- . . . . .',
];

/** From four notes to a whole minute, hummed low or whistled high. */
export const tunes = fc
  .record({
    marks: fc.array(
      fc.tuple(fc.constantFrom(...PITCHES), fc.constantFrom(...LENGTH_MARKS)),
      { minLength: MIN_TUNE_NOTES, maxLength: 120, size: 'max' },
    ),
    most: fc.constantFrom(MIN_TUNE_NOTES, 15, Infinity),
    tempo: fc.integer(TEMPO),
    key: fc.constantFrom('C', 'Am'),
    octave: fc.constantFrom(-1, 0, 2),
  })
  .map(({ marks, most, tempo, key, octave }) => {
    const written = marks.slice(0, most).map(mark => mark.join(''));
    const tune = tuneOf(written.join(' '), tempo, key);
    const notes = tune.notes
      .filter(({ beat }) => (beat * 60) / tempo < MAX_TUNE_SEC)
      .map(note => ({ ...note, pitchMidi: note.pitchMidi + 12 * octave }));
    return { ...tune, notes };
  });

const endOf = ({ beat, beats }) => beat + beats;
const gapsIn = items =>
  items.slice(1).map((item, index) => item.beat - endOf(items[index]));

/** `stretch` is how many semitones the singer may go beyond the comfortable range. */
export function expectWholeSong(proposal, score, stretch = 0) {
  const sung = score.sections.flatMap(section => section.lines);
  const notes = sung.flatMap(line => line.notes);

  const unsung = proposal.passages.flatMap(passage => passage.lines);
  sung.forEach(({ text }) => text === unsung[0] && unsung.shift());
  expect(unsung).toEqual([]);

  expect(
    sung.map(line =>
      [
        ...new Set(
          line.notes.map(note => `${note.wordIndex}.${note.syllableIndex}`),
        ),
      ].join(),
    ),
  ).toEqual(
    sung.map(({ words }) =>
      words
        .flatMap((word, index) =>
          word.syllables.map((_, at) => `${index}.${at}`),
        )
        .join(),
    ),
  );

  const { low, high } = findVoice(score.voiceId).range;
  expect(
    notes.filter(
      ({ pitchMidi }) =>
        !(
          Number.isInteger(pitchMidi) &&
          pitchMidi >= low - stretch &&
          pitchMidi <= high + stretch
        ),
    ),
  ).toEqual([]);
  expect(
    Math.min(
      ...notes.map(
        note => secondsAt(score, endOf(note)) - secondsAt(score, note.beat),
      ),
    ),
  ).toBeGreaterThan(0.11);
  const melody = score.sections.flatMap(section => [
    ...section.lines.flatMap(line => line.notes),
    ...section.tune,
  ]);
  expect(Math.min(...gapsIn(melody))).toBeGreaterThanOrEqual(0);
  expect(secondsAt(score, notes[0].beat)).toBeGreaterThanOrEqual(0.4);

  const closing = score.chords.at(-1);
  expect(score.durationSec).toBe(proposal.durationSec);
  expect(
    [...gapsIn(score.sections), ...gapsIn(score.chords)].filter(
      gap => gap !== 0,
    ),
  ).toEqual([]);
  expect(
    score.sections.filter(
      ({ beat, beats }) => beat % score.beatsPerBar || beats <= 0,
    ),
  ).toEqual([]);
  expect(
    score.chords.filter(
      ({ symbol, beats }) => Chord.get(symbol).empty || beats <= 0,
    ),
  ).toEqual([]);
  expect(endOf(score.sections.at(-1))).toBe(endOf(closing));
  expect(endOf(melody.at(-1))).toBeLessThanOrEqual(endOf(closing));
  expect(secondsAt(score, endOf(closing))).toBeLessThanOrEqual(
    score.durationSec,
  );
  const ring = score.durationSec - secondsAt(score, closing.beat);
  expect(ring).toBeGreaterThan(1.99);
  expect(ring).toBeLessThan(2.01 + secondsAt(score, score.beatsPerBar));
}

/** The syllable of each note that carries on the one before it. */
export function slurredSyllables({ words, notes }) {
  const sung = notes.map(({ wordIndex, syllableIndex }) => ({
    place: `${wordIndex}.${syllableIndex}`,
    ...words[wordIndex].syllables[syllableIndex],
  }));
  return sung.filter(({ place }, at) => place === sung[at - 1]?.place);
}
