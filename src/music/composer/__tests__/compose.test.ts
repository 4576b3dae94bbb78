import { Chord } from 'tonal';
import { mean } from '../../../arithmetic';
import {
  CHORUS,
  composeScore,
  PASSAGES,
  proposalWith,
} from '../../../../test/scores';
import { expectWholeSong, slurredSyllables } from '../../../../test/wholeSong';
import { secondsAt } from '../../score/time';
import { findStyle } from '../../styles/catalogue';
import { chordAt } from '../harmony';
import { movesOf } from '../judge';
import { chordScale } from '../scale';

const SEEDS = [1, 2, 3];
const D = 2;

const verse = (...lines) => ({ kind: 'verse', lines });
const sung = (score, kind) =>
  score.sections.filter(
    section => section.lines.length && (!kind || section.kind === kind),
  );
const notesOf = section =>
  section.lines.flatMap(({ notes }) =>
    notes.map(note => ({ ...note, beat: note.beat - section.beat })),
  );
const pitchesOf = section => notesOf(section).map(({ pitchMidi }) => pitchMidi);

describe.each(SEEDS)('a full song from seed %i', seed => {
  const score = composeScore({}, seed);
  const [chorus, ...repeats] = sung(score, 'chorus');
  const [first, second] = sung(score, 'verse');

  test('has one chorus, higher than the verse, with one peak and a close on the tonic', () => {
    const pitches = pitchesOf(chorus);
    expect(repeats.map(notesOf)).toEqual(repeats.map(() => notesOf(chorus)));
    expect(mean(pitches) - mean(pitchesOf(first))).toBeGreaterThan(2);
    expect(
      pitches.filter(pitch => pitch === Math.max(...pitches)),
    ).toHaveLength(1);
    expect(pitches.at(-1) % 12).toBe(D);
  });

  test('sings its verses to one tune', () => {
    const together = notesOf(second).flatMap(note =>
      notesOf(first)
        .filter(({ beat }) => beat === note.beat)
        .map(({ pitchMidi }) => Number(pitchMidi === note.pitchMidi)),
    );
    expect(together.length / notesOf(second).length).toBeGreaterThan(0.7);
    expect(mean(together)).toBeGreaterThan(0.7);
  });

  test('ends rhyming lines on the same beat of the bar', () => {
    const [late, hill, gate, still] = first.lines.map(
      ({ words, notes }) =>
        notes.find(({ wordIndex }) => wordIndex === words.length - 1).beat % 4,
    );
    expect([gate, still]).toEqual([late, hill]);
  });

  test('starts singing soon, and has a tune wherever nobody sings', () => {
    expect(secondsAt(score, first.beat)).toBeLessThan(8);
    expect(
      score.sections.filter(({ lines, tune }) => !lines.length && !tune.length),
    ).toEqual([]);
  });
});

test('a seed gives one song, and other seeds other openings', () => {
  const short = { passages: [CHORUS], durationSec: 25 };
  const openings = Array.from({ length: 12 }, (_, seed) =>
    movesOf(pitchesOf(sung(composeScore(short, seed))[0]).slice(0, 8)).join(),
  );
  expect(new Set(openings).size).toBe(12);
  expect(composeScore(short, 5)).toEqual(composeScore(short, 5));
});

test('spaces, capitals and quotes change the text but not the notes', () => {
  const untidy = line =>
    `  ${line.toUpperCase().replace(/ /g, ' \u00a0').replace(/’/g, "'")}\t`;
  const passages = PASSAGES.map(({ kind, lines }) => ({
    kind,
    lines: lines.map(untidy),
  }));
  const score = composeScore({ passages });
  expect(sung(score)[0].lines.map(({ text }) => text)).toEqual(
    passages[0].lines,
  );
  expect(sung(score).map(notesOf)).toEqual(sung(composeScore()).map(notesOf));
});

test('one line becomes a verse and a returning chorus', () => {
  const score = composeScore({
    passages: [verse('My cat is asleep on the warm laundry again')],
  });
  expect(sung(score).map(({ kind }) => kind)).toEqual([
    'verse',
    'chorus',
    'chorus',
  ]);
});

test('a six-minute song has solos that differ', () => {
  const score = composeScore({ durationSec: 360 });
  const solos = score.sections.filter(
    ({ tune, beats }) => tune.length && beats >= 32,
  );
  expect(solos.length).toBeGreaterThan(1);
  expect(
    new Set(
      solos.map(({ tune }) => tune.map(({ pitchMidi }) => pitchMidi).join()),
    ).size,
  ).toBe(solos.length);
});

test.each([96, 120, 150])(
  'a jingle at %i BPM ends with its brand on the tonic',
  tempo => {
    const score = composeScore({
      format: 'jingle15',
      tempo,
      answer: 'Bella Bakery, fresh every day',
      passages: [verse('Come to Bella Bakery', 'Fresh every day')],
    });
    const { words, notes } = sung(score).at(-1).lines.at(-1);
    const { beat, beats, pitchMidi } = notes.at(-1);
    expect(words.at(-1).text).toBe('Bakery');
    expect(pitchMidi % 12).toBe(D);
    expect(
      Chord.get(chordAt(score.chords, beat + beats / 2).symbol).tonic,
    ).toBe('D');
  },
);

test.each([30, 40, 60])(
  'a short video of %i s opens on its hook',
  durationSec => {
    const score = composeScore({
      format: 'shortVideo',
      durationSec,
      passages: PASSAGES.slice(0, 2),
    });
    const [line] = sung(score)[0].lines;
    expect(line.text).toBe(CHORUS.lines[0]);
    expect(secondsAt(score, line.notes[0].beat)).toBeLessThan(3);
  },
);

test('a striking line opens the song and leads each chorus', () => {
  const score = composeScore({
    format: 'striking',
    answer: 'i am coming home tonight!',
  });
  const leaders = [sung(score)[0], ...sung(score, 'chorus')].map(
    ({ lines }) => lines[0].text,
  );
  expect(new Set(leaders)).toEqual(new Set([CHORUS.lines[1]]));
});

test.each([
  'Zoë, you light up the room',
  'Happy birthday to you, Zoë',
  'It is Zoë’s day today',
])('the name takes the chorus’s longest note in “%s”', line => {
  const passages = [
    { kind: 'chorus', lines: [line, ...CHORUS.lines.slice(1)] },
  ];
  const [chorus] = sung(
    composeScore({
      format: 'forSomeone',
      answer: 'Zoe',
      durationSec: 40,
      passages,
    }),
  );
  const longest = named =>
    Math.max(
      ...chorus.lines.flatMap(({ words, notes }) =>
        notes
          .filter(
            note => words[note.wordIndex].text.startsWith('Zoë') === named,
          )
          .map(({ beats }) => beats),
      ),
    );
  expect(longest(true)).toBeGreaterThan(longest(false));
  expect(longest(true)).toBeGreaterThanOrEqual(2);
});

test('a chord from outside the key bends the scale', () => {
  expect(chordScale({ home: 57, mode: 'minor' }, 'E7').scale).toEqual([
    0, 2, 3, 5, 7, 8, 11,
  ]);
  expect(chordScale({ home: 60, mode: 'major' }, 'Fm').scale).toEqual([
    0, 2, 4, 5, 7, 8, 11,
  ]);
  expect(chordScale({ home: 60, mode: 'major' }, 'E7').scale).toEqual([
    0, 2, 4, 5, 8, 9, 11,
  ]);
});

describe('a style’s manner', () => {
  const { melody } = findStyle('pop');
  const composeWith = (manner, changes = {}) => {
    findStyle('pop').melody = { ...melody, ...manner };
    const proposal = proposalWith(changes);
    const score = composeScore(proposal);
    expectWholeSong(proposal, score);
    return score;
  };
  afterEach(() => {
    findStyle('pop').melody = melody;
  });

  test('sets how many stressed syllables move over several notes', () => {
    const [none, some, many] = [0, 0.4, 1].map(melisma =>
      sung(composeWith({ melisma }, { tempo: 84 }))
        .flatMap(({ lines }) => lines)
        .flatMap(slurredSyllables),
    );
    expect(none).toEqual([]);
    expect(many.length).toBeGreaterThan(Math.max(some.length, 10));
    expect(many.filter(({ stressed }) => !stressed)).toEqual([]);
  });

  test.each([40, 88, 100, 140, 220])(
    'raps the verses at %i BPM, and sings the rest',
    tempo => {
      const score = composeWith({ rap: true }, { tempo });
      for (const { kind, lines } of sung(score)) {
        expect(lines.map(({ spoken = false }) => spoken)).toEqual(
          lines.map(() => kind === 'verse'),
        );
      }
    },
  );

  test('raps in sixteenths, with rhymes on one beat of the bar', () => {
    const [{ lines }] = sung(composeWith({ rap: true }, { tempo: 92 }));
    const lengths = lines.flatMap(({ notes }) =>
      notes.map(({ beats }) => beats),
    );
    expect(mean(lengths.map(beats => Number(beats === 0.25)))).toBeGreaterThan(
      0.5,
    );
    const [late, hill, gate, still] = lines.map(
      ({ notes }) => notes.at(-1).beat % 4,
    );
    expect([gate, still]).toEqual([late, hill]);
  });
});

test('a six-minute song brings its words back over new chords, and as new bridges', () => {
  const score = composeScore({
    durationSec: 360,
    passages: PASSAGES.slice(0, 2),
  });
  const chordsOf = ({ beat, beats }) =>
    score.chords
      .filter(chord => chord.beat >= beat && chord.beat < beat + beats)
      .map(({ symbol }) => symbol)
      .join();
  const bridges = sung(score, 'bridge').map(section => `${pitchesOf(section)}`);
  expect(new Set(sung(score, 'verse').map(chordsOf)).size).toBeGreaterThan(2);
  expect(bridges.length).toBeGreaterThan(0);
  expect(new Set(bridges).size).toBe(bridges.length);
});

test('a lullaby has no quick notes', () => {
  const score = composeScore({
    format: 'lullaby',
    styleId: 'music-box',
    tempo: 80,
    passages: PASSAGES.slice(0, 2),
  });
  const lengths = sung(score)
    .flatMap(notesOf)
    .map(({ beats }) => secondsAt(score, beats));
  expect(Math.min(...lengths)).toBeGreaterThan(0.29);
});

test('a crowded jingle still holds its last note', () => {
  const score = composeScore({
    format: 'jingle15',
    tempo: 120,
    answer: 'Nolan Tyres',
    passages: [
      verse(
        'Got a flat on the way to town',
        'We will never let you down',
        'We keep you rolling',
        'Nolan Tyres',
      ),
    ],
  });
  expect(notesOf(sung(score).at(-1)).at(-1).beats).toBeGreaterThanOrEqual(2);
});
