import fc from 'fast-check';
import { Chord, Note } from 'tonal';
import { composeScore, PASSAGES } from '../../../../test/scores';
import { FORMATS, MOODS } from '../../score/proposal';
import { spanOf } from '../../score/time';
import { STYLES } from '../../styles/catalogue';

const SONGS_PER_FORMAT = 8;
const MIN_FINAL_NOTE_SEC = 0.5;
const JINGLE_PASSAGES = [
  { kind: 'verse', lines: ['Fresh every day', 'Come to Lantern'] },
];

const settings = fc.record({
  styleId: fc.constantFrom(...STYLES.map(({ id }) => id)),
  mood: fc.constantFrom(...MOODS),
  key: fc.constantFrom('D major', 'Bb major', 'F# minor', 'C minor'),
});

/** Returns the last note of the melody, whether sung or played. */
function getFinalNote({ sections }) {
  return sections
    .flatMap(({ lines, tune }) => [
      ...lines.flatMap(({ notes }) => notes),
      ...tune,
    ])
    .at(-1);
}

describe.each(FORMATS)('a song in the %s format', format => {
  const passages =
    format === 'jingle15' ? JINGLE_PASSAGES : PASSAGES.slice(0, 2);
  const scores = fc
    .sample(settings, {
      seed: FORMATS.indexOf(format),
      numRuns: SONGS_PER_FORMAT,
    })
    .map((choices, seed) =>
      composeScore({ ...choices, format, passages, answer: 'Lantern' }, seed),
    );

  test('ends on the tonic chord', () => {
    for (const { chords, key } of scores) {
      expect(Note.chroma(Chord.get(chords.at(-1).symbol).tonic)).toBe(
        Note.chroma(key.tonic),
      );
    }
  });

  test('ends its melody on the tonic', () => {
    for (const score of scores) {
      expect(getFinalNote(score).pitchMidi % 12).toBe(
        Note.chroma(score.key.tonic),
      );
    }
  });

  test('sustains its final note', () => {
    for (const score of scores) {
      expect(spanOf(score, getFinalNote(score)).durSec).toBeGreaterThan(
        MIN_FINAL_NOTE_SEC,
      );
    }
  });
});

test.each([112, 116, 120])(
  'a jingle at %i BPM sustains a final note that starts in its last bar',
  tempo => {
    const lines = [
      'Hot bread in the morning',
      'Warm pies after school',
      'Follow your nose to Pepperton Bakery',
    ];
    const score = composeScore({
      format: 'jingle15',
      tempo,
      answer: 'Pepperton Bakery',
      passages: [{ kind: 'verse', lines }],
    });
    expect(spanOf(score, getFinalNote(score)).durSec).toBeGreaterThan(
      MIN_FINAL_NOTE_SEC,
    );
  },
);
