import fc from 'fast-check';
import { Chord, Note } from 'tonal';
import { mean } from '../../../arithmetic';
import {
  CHORUS,
  composeScore,
  PASSAGES,
  proposalWith,
  tuneOf,
  TWINKLE,
} from '../../../../test/scores';
import {
  expectWholeSong,
  proposals,
  slurredSyllables,
  tunes,
} from '../../../../test/wholeSong';
import { describeError } from '../../../i18n';
import { english } from '../../lyrics/english/english';
import { voicesFor } from '../../singer/voices';
import { STYLES } from '../../styles/catalogue';
import { checkProposal } from '../check';
import { countExcessWords, excessWarning } from '../excess';
import { cutTune, spacesOf } from '../given/cut';
import { keyAndVoiceFor, tempoFor } from '../given/defaults';
import { STRETCH_SEMITONES } from '../given/register';
import { chordAt } from '../harmony';
import { movesOf } from '../judge';

const BIRTHDAY = tuneOf('G3 G3 A3- G3- C4- B3--- G3 G3 A3- G3- D4- C4---', 180);
const BREATHLESS = tuneOf('C4 D4 E4 G4 A4 G4 E4 D4 '.repeat(3).trim());

const verse = (...lines) => [{ kind: 'verse', lines }];
const linesOf = (score, kind) =>
  score.sections.flatMap(section =>
    !kind || section.kind === kind ? section.lines : [],
  );
const notesOf = (score, kind) =>
  linesOf(score, kind).flatMap(({ notes }) => notes);
const pitchesOf = notes => notes.map(({ pitchMidi }) => pitchMidi);
const intervalsOf = (notes, count = notes.length) =>
  movesOf(pitchesOf(notes.slice(0, count)));
const onTwinkle = changes =>
  composeScore({ tune: TWINKLE, key: 'C', tempo: 120, ...changes });

test('whatever passes the check opens on its tune, is sung whole and closes on the tonic', () => {
  fc.assert(
    fc.property(proposals, tunes, fc.nat(), (words, tune, seed) => {
      const [fault] = checkProposal({ ...words, tune }, english);
      fc.pre(!fault || fault.problem.key === 'music.needsMoreTime');
      const durationSec = fault?.problem.values.needed ?? words.durationSec;
      const proposal = { ...words, tune, durationSec };
      const score = composeScore(proposal, seed);
      expectWholeSong(proposal, score, STRETCH_SEMITONES);

      const [phrase] = cutTune(tune);
      const notes = notesOf(score);
      const rhythmOf = sung =>
        spacesOf(sung.slice(0, phrase.length))
          .slice(0, -1)
          .map((space, _, [first]) => space / first);
      expect(intervalsOf(notes, phrase.length)).toEqual(intervalsOf(phrase));
      expect(rhythmOf(notes)).toEqual(rhythmOf(phrase));
      expect(notes.at(-1).pitchMidi % 12).toBe(Note.chroma(score.key.tonic));
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('left to itself, a song starts with the whole tune, in the singer’s comfortable range', () => {
  const lyrics = fc.constantFrom(
    PASSAGES.slice(0, 2),
    [CHORUS],
    verse('My cat is asleep'),
  );
  fc.assert(
    fc.property(
      tunes,
      fc.constantFrom(...STYLES),
      lyrics,
      (tune, style, passages) => {
        const { key, voice } = keyAndVoiceFor(tune, voicesFor('en'));
        const proposal = proposalWith({
          tune,
          passages,
          styleId: style.id,
          voiceId: voice.id,
          key: `${key.tonic} ${key.mode}`,
          tempo: tempoFor(tune, style),
        });
        const score = composeScore(proposal);
        expectWholeSong(proposal, score);
        expect(intervalsOf(notesOf(score), tune.notes.length)).toEqual(
          intervalsOf(tune.notes),
        );
      },
    ),
    { seed: 6, numRuns: 25 },
  );
});

test.each([
  ['long notes', TWINKLE, [7, 7]],
  ['rests', tuneOf('C4 D4 E4 F4 G4 . G4 F4 E4 D4 D4 C4'), [5, 6]],
  ['the return of its opening', BREATHLESS, [8, 8, 8]],
  ['nothing, if it is short', tuneOf('C4 E4 G4 E4'), [4]],
])('a tune is cut at %s', (_, tune, lengths) => {
  expect(cutTune(tune).map(phrase => phrase.length)).toEqual(lengths);
});

test('short lines share a phrase, and a long one takes two', () => {
  const passages = verse(
    'Little bird',
    'Fly away home',
    'The morning train is running late',
  );
  const lines = linesOf(onTwinkle({ passages })).slice(0, 3);
  expect(lines.map(({ notes }) => notes.length)).toEqual([3, 4, 14]);
  const slurred = slurredSyllables(lines[2]);
  expect(mean(slurred.map(({ stressed }) => Number(stressed)))).toBeGreaterThan(
    0.6,
  );
});

test('a line that is too long is refused by name', () => {
  const long =
    'I count the red and green and gold and blue doors on the hill as we pass';
  const [fault] = checkProposal(
    proposalWith({ tune: TWINKLE, passages: verse('Little bird', long) }),
    english,
  );
  expect(fault.field).toBe('passages');
  expect(describeError(fault.problem)).toBe(
    "Line 2, “I count the red…”: 3 words don't fit; shorten the line",
  );
});

test('a word with a syllable too many is one that doesn’t fit', () => {
  const words = english.words('Home again tomorrow');
  expect([6, 5, 3, 2, 0].map(notes => countExcessWords(words, notes))).toEqual([
    0, 1, 1, 2, 3,
  ]);
  expect(describeError(excessWarning(words, 5))).toBe(
    "1 word doesn't fit; shorten the line",
  );
  expect(excessWarning(words, 6)).toBeUndefined();
});

test.each([
  ['follows', PASSAGES],
  ['opens', PASSAGES.slice(1)],
])('the chorus lies above the verse when it %s', (_, passages) => {
  const score = onTwinkle({ passages });
  const [low, high] = ['verse', 'chorus'].map(kind =>
    mean(pitchesOf(notesOf(score, kind))),
  );
  expect(high - low).toBeGreaterThan(2);
});

test('every style’s chords hold the notes on the strong beats', () => {
  const shares = STYLES.map(style => {
    const score = onTwinkle({
      styleId: style.id,
      tempo: tempoFor(TWINKLE, style),
      passages: [CHORUS],
      durationSec: 40,
    });
    const struck = notesOf(score).filter(
      ({ beat }) => beat % score.beatsPerBar === 0,
    );
    return mean(
      struck.map(({ beat, pitchMidi }) =>
        Number(
          Chord.get(chordAt(score.chords, beat).symbol)
            .notes.map(Note.chroma)
            .includes(pitchMidi % 12),
        ),
      ),
    );
  });
  expect(Math.min(...shares)).toBeGreaterThan(0.6);
  expect(mean(shares)).toBeGreaterThan(0.9);
});

test('a pickup comes before the bar line', () => {
  const score = composeScore({
    tune: BIRTHDAY,
    styleId: 'music-box',
    tempo: 90,
    passages: [CHORUS],
  });
  expect(
    notesOf(score)
      .slice(0, 6)
      .map(({ beat }) => beat % 3),
  ).toEqual([2, 2.5, 0, 1, 2, 0]);
});

test('a note that nobody could reach changes its octave', () => {
  const proposal = proposalWith({
    tune: tuneOf('C2 D2 E2 C7 G2- E2 D2 C2-'),
    passages: [CHORUS],
  });
  expectWholeSong(proposal, composeScore(proposal), STRETCH_SEMITONES);
});
