import fc from 'fast-check';
import { Note } from 'tonal';
import { scoreOfNotes, sungNotes } from '../../../test/anyScores';
import { composeScore } from '../../../test/scores';
import { sum } from '../../arithmetic';
import { TUNING } from '../../music/arranger/guitarShapes';
import { runAtOnce } from '../../music/composer/runAtOnce';
import { withoutVoice } from '../../music/score/instrumental';
import { parseKey } from '../../music/score/key';
import { finger } from '../sheet/fingering';
import { chordName, LETTERS, spellChord, writeKey } from '../sheet/spelling';
import { SHORTEST, valuesOf } from '../sheet/values';
import { writeSheet } from '../sheet/writeSheet';
import { sayBar, saySheet, sectionName } from '../wording';

const sheetOf = score =>
  runAtOnce(writeSheet(score, { cues: true, cutAtChords: false }));
const struck = ({ bars }) =>
  bars
    .flatMap(({ entries }) => entries)
    .filter(({ note }) => note && !note.tiedFrom);
const quarters = names =>
  names.split(' ').map((name, beat) => [beat, 1, Note.midi(name)]);
const printed = sheet =>
  struck(sheet)
    .map(
      ({ note: { step, alter, accidental } }) =>
        LETTERS[step % 7] +
        (accidental ? ['bb', 'b', '=', '#', 'x'][alter + 2] : ''),
    )
    .join(' ');

describe('note values', () => {
  test.each([
    ['note', 0, 3, 4, [3]],
    ['note', 1, 3, 4, [2]],
    ['note', 0.5, 1.5, 4, [1]],
    ['note', 1.5, 2.5, 4, [0.5, 0.5]],
    ['note', 1, 2.5, 4, [1, 0.5]],
    ['note', 1.5, 4, 4, [0.5, 2]],
    ['note', 0, 1.75, 4, [1, 0.75]],
    ['note', 0.75, 1.5, 4, [0.25, 0.5]],
    ['note', 1, 3, 3, [2]],
    ['note', 1.5, 3, 3, [0.5, 1]],
    ['note', 0.5, 2.5, 3, [1.5, 0.5]],
    ['rest', 0.5, 4, 4, [0.5, 1, 2]],
    ['rest', 1, 3, 4, [1, 1]],
    ['rest', 0, 2, 3, [1, 1]],
    ['rest', 3, 6, 3, [3]],
  ])(
    'a %s from %d to %d in %d/4 is written %j',
    (kind, from, to, metre, lengths) => {
      expect(valuesOf(kind, from, to, metre).map(({ beats }) => beats)).toEqual(
        lengths,
      );
    },
  );

  test('fill any stretch of a bar exactly', () => {
    const kinds = fc.constantFrom('note', 'rest');
    fc.assert(
      fc.property(
        kinds,
        fc.constantFrom(3, 4),
        fc.nat(64),
        fc.nat(64),
        (kind, metre, ...ends) => {
          const [from, to] = ends
            .sort((a, b) => a - b)
            .map(end => Math.min(metre, end * SHORTEST));
          expect(
            sum(valuesOf(kind, from, to, metre).map(({ beats }) => beats)),
          ).toBe(to - from);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('spelling', () => {
  test.each([
    ['F', 'F', 'Bb4 B4 B4 Bb4', 'B B= B Bb'],
    ['C', 'E7', 'G#4 A4 G#4 G5', 'G# A G G='],
    ['C', 'Fm', 'Ab4 F4 F4 F4 A4 A4', 'Ab F F F A= A'],
    ['G#m', 'G#m', 'G4 G#4', 'Fx G'],
    ['Gb', 'Gb', 'B4 Bb4', 'C B'],
    ['A#', 'A#', 'Bb4 D5 Eb5', 'B D E'],
  ])('in %s over %s, %s reads %s', (key, chord, names, wanted) => {
    const score = scoreOfNotes(quarters(names), { key: parseKey(key), chord });
    expect(printed(sheetOf(score))).toBe(wanted);
  });

  test('a sign that is tied over the bar line is given again to the next note', () => {
    const score = scoreOfNotes([
      [3, 2, 66],
      [5, 1, 66],
    ]);
    expect(printed(sheetOf(score))).toBe('F# F#');
  });

  test.each([
    ['A#', 'E#7', 'F7'],
    ['Db', 'Cb', 'B'],
    ['Ebm', 'Cbmaj7', 'Cbmaj7'],
    ['D#', 'A#/D', 'Bb/D'],
  ])('in %s, %s is called %s', (key, symbol, name) => {
    expect(chordName(spellChord(writeKey(parseKey(key)), { symbol }))).toBe(
      name,
    );
  });
});

test('beams join a beat, or four eighths in half a bar', () => {
  const starts = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.25, 3.5];
  const notes = starts.map((beat, at) => [beat, (starts[at + 1] ?? 4) - beat]);
  const beams = struck(sheetOf(scoreOfNotes(notes))).map(
    ({ note }) => note.beam,
  );
  expect(beams).toEqual([0, 0, 0, 0, 2, 2, 3, 3, 3]);
});

test('a sheet holds every sung note, with rap and the band’s cues told apart', () => {
  const score = composeScore({
    styleId: 'boom-bap',
    tempo: 90,
    voiceId: 'thrush',
  });
  const sheet = sheetOf(score);
  const place = ({ beat, pitchMidi, note }) => [
    beat,
    pitchMidi ?? note.pitchMidi,
  ];
  expect(
    struck(sheet)
      .filter(({ note }) => note.manner !== 'cue')
      .map(place),
  ).toEqual(sungNotes(score).map(place));
  expect(new Set(struck(sheet).map(({ note }) => note.manner))).toEqual(
    new Set(['pitched', 'spoken', 'cue']),
  );
});

test('swing is named, and not written out', () => {
  const feels = [0.5, 0.58, 0.667].map(
    swing => sheetOf(scoreOfNotes([[0, 1]], { swing })).swing,
  );
  expect(feels).toEqual([undefined, 'light', 'full']);
});

test('an instrumental keeps its song’s sections and notes, at full size and with no words', () => {
  const score = composeScore();
  const [sung, played] = [score, withoutVoice(score)].map(sheetOf);
  const marks = ({ bars }) =>
    bars.flatMap(({ opens }) => (opens ? sectionName(opens) : []));
  expect(marks(sung)).toEqual(
    expect.arrayContaining(['Verse 1', 'Verse 2', 'Chorus']),
  );
  expect(marks(played)).toEqual(marks(sung));
  expect(printed(played)).toBe(printed(sung));
  expect(
    struck(played).filter(({ note }) => note.lyric || note.manner === 'cue'),
  ).toEqual([]);
});

test('consecutive outro sections have one section mark', () => {
  const score = scoreOfNotes([[0, 4]]);
  const outros = [8, 12].map(beat => ({
    kind: 'outro',
    beat,
    beats: 4,
    lines: [],
    tune: [],
  }));
  const { bars } = sheetOf({
    ...score,
    sections: [...score.sections, ...outros],
  });
  expect(bars.map(({ opens }) => opens?.kind)).toEqual([
    'verse',
    undefined,
    'outro',
    undefined,
  ]);
});

describe('fingering', () => {
  const fingered = notes => [
    ...runAtOnce(finger(sheetOf(scoreOfNotes(notes)).bars)).values(),
  ];

  test('a scale of C is played in the open position, as guitarists learn it', () => {
    const frets = fingered(quarters('C3 D3 E3 F3 G3 A3 B3 C4'));
    expect(frets.map(({ string, fret }) => `${string}:${fret}`).join(' ')).toBe(
      '5:3 4:0 4:2 4:3 3:0 3:2 2:0 2:1',
    );
  });

  test('any tune within a tenth sounds its own pitches, and stays under the hand', () => {
    const tunes = fc.array(fc.nat(16), { minLength: 2, maxLength: 8 });
    fc.assert(
      fc.property(fc.integer({ min: 43, max: 62 }), tunes, (low, steps) => {
        const pitches = steps.map(step => low + step);
        const frets = fingered(pitches.map((pitch, beat) => [beat, 1, pitch]));
        expect(
          frets.map(({ string, fret }) => TUNING[6 - string] + fret),
        ).toEqual(pitches);
        const leaps = frets
          .slice(1)
          .map(
            ({ fret }, at) =>
              fret && frets[at].fret && Math.abs(fret - frets[at].fret),
          );
        expect(Math.max(...leaps)).toBeLessThanOrEqual(5);
      }),
      { seed: 1 },
    );
  });
});

test('a screen reader hears the key, and each bar’s words, chords and notes', () => {
  const sheet = sheetOf(
    scoreOfNotes(
      [
        [0, 1.5, 66, 'Come'],
        [1.5, 1.5, 64, 'home'],
      ],
      { key: parseKey('F#m'), chord: 'F#m7' },
    ),
  );
  const opening = 'Bar 1. Verse. Come home. Chord: F sharp minor seventh.';
  expect(saySheet(sheet)).toBe(
    'F sharp minor, 4 beats to the bar, 108 beats a minute, 2 bars',
  );
  expect(sayBar(sheet.bars[0])).toBe(
    `${opening} F sharp dotted quarter, E eighth, tied quarter, quarter rest`,
  );
  expect(sayBar(sheet.bars[0], runAtOnce(finger(sheet.bars)))).toContain(
    `${opening} string 1 fret 2 dotted quarter`,
  );
});
