import fc from 'fast-check';
import { composeScore } from '../../../../test/scores';
import { describeError } from '../../../i18n';
import { feltBeat, strengthAt } from '../../composer/metre';
import { english } from '../../lyrics/english/english';
import { countSyllables } from '../../lyrics/rhyme';
import { editLine, linesOf } from '../lineEdit';
import { mostSyllables } from '../room';

const scores = [
  composeScore(),
  composeScore({ styleId: 'folk', tempo: 84 }, 2),
  composeScore({ styleId: 'music-box', format: 'lullaby', tempo: 70 }, 3),
];
const [score] = scores;

const edited = (from, line, text, soundsLike = []) =>
  editLine(from, { kind: 'lineEdit', line, text, soundsLike }, english);
const tuneOf = ({ notes }) =>
  notes.map(({ beat, beats, pitchMidi }) => ({ beat, beats, pitchMidi }));
const soundsOf = word => word.syllables.map(s => s.onset + s.vowel + s.coda);
const las = count => 'la '.repeat(count).trim();

function failureOf(action) {
  try {
    action();
  } catch (error) {
    return describeError(error);
  }
}

/** A song of one line, on notes of these lengths. */
function scoreOn(lengths) {
  let beat = 0;
  const text = las(lengths.length);
  const notes = lengths.map((beats, wordIndex) => ({
    beat: (beat += beats) - beats,
    beats,
    pitchMidi: 60 + wordIndex,
    wordIndex,
    syllableIndex: 0,
  }));
  const line = { text, words: english.words(text), notes };
  return {
    ...score,
    tempo: 100,
    beatsPerBar: 4,
    swing: 0.5,
    sections: [{ lines: [line] }],
  };
}

test('any words that fit are all sung, to the same tune, and no other line changes', () => {
  const word = fc.constantFrom(
    ...'a the sun river, goodbye beautiful tomorrow strength 42 oh'.split(' '),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(0, 1, 2),
      fc.nat(15),
      fc.array(word, { minLength: 1, maxLength: 10 }),
      (which, index, typed) => {
        const before = scores[which];
        const old = linesOf(before)[index];
        const text = typed.join(' ');
        const words = english.words(text);
        fc.pre(countSyllables(words) <= mostSyllables(before, old.notes));

        const after = edited(before, index, text);
        const line = linesOf(after)[index];

        expect(linesOf(after).with(index, old)).toEqual(linesOf(before));
        expect({ ...after, sections: [] }).toEqual({ ...before, sections: [] });
        expect(line.text).toBe(text);
        expect([
          ...new Set(line.notes.map(n => `${n.wordIndex}/${n.syllableIndex}`)),
        ]).toEqual(
          words.flatMap((w, at) => w.syllables.map((_, s) => `${at}/${s}`)),
        );
        expect(line.notes).toHaveLength(
          Math.max(old.notes.length, countSyllables(words)),
        );
        for (const { beat, beats, pitchMidi } of old.notes) {
          let reached = beat;
          for (const part of line.notes.filter(
            n => n.beat >= beat && n.beat < beat + beats,
          )) {
            expect(part).toMatchObject({ beat: reached, pitchMidi });
            expect((part.beats * 60) / before.tempo).toBeGreaterThan(0.11);
            reached += part.beats;
          }
          expect(reached).toBe(beat + beats);
        }
      },
    ),
    { seed: 5, numRuns: 80 },
  );
});

test('as many syllables, or fewer, keep the notes', () => {
  for (const text of ['The evening bus is on its way', 'Running late']) {
    expect(tuneOf(linesOf(edited(score, 0, text))[0])).toEqual(
      tuneOf(linesOf(score)[0]),
    );
  }
});

test('one more syllable splits a long note, and spares the last', () => {
  const [line] = linesOf(
    edited(scoreOn([1, 1, 2, 4]), 0, 'Sunny morning light'),
  );
  expect(line.notes.map(note => note.beats)).toEqual([1, 1, 1, 1, 4]);
});

test.each([
  ['Say goodbye tonight', [1, 1, 1, 1, 1, 1, 1, 1, 4]],
  ['Beautiful river tonight', [2, 2, 4]],
])('the stresses of “%s” land on strong beats', (text, lengths) => {
  const after = edited(scoreOn(lengths), 0, text);
  const [{ words, notes }] = linesOf(after);
  words.forEach(({ syllables }, wordIndex) => {
    const strengths = syllables.map((_, at) =>
      strengthAt(
        after,
        feltBeat(
          notes.find(n => n.wordIndex === wordIndex && n.syllableIndex === at),
        ),
      ),
    );
    expect(strengths.indexOf(Math.max(...strengths))).toBe(
      syllables.findIndex(({ stressed }) => stressed),
    );
  });
});

test('words that do not fit are counted, and a hummed tune is never split', () => {
  const { notes } = linesOf(score)[0];
  const most = mostSyllables(score, notes);
  const hummed = { ...score, tune: { tempo: 100, key: score.key, notes } };

  expect(linesOf(edited(score, 0, las(most)))[0].notes).toHaveLength(most);
  expect(failureOf(() => edited(score, 0, las(most + 3)))).toMatch(
    /^3 words don.t fit; shorten the line/,
  );
  expect(failureOf(() => edited(hummed, 0, las(notes.length + 1)))).toMatch(
    /^1 word doesn.t fit/,
  );
});

test.each([
  [0, '… 🎵', /no words to sing/],
  [0, 'Привет', /Привет/],
  [99, 'Hello', /no line 100/],
  [-1, 'Hello', /no line 0/],
])('line %d as “%s” is refused with its cause', (line, text, cause) => {
  expect(failureOf(() => edited(score, line, text))).toMatch(cause);
});

test('a sounds-like spelling changes only the singing, lasts through edits, and can be taken off', () => {
  const named = edited(score, 1, 'Good morning, Niamh!', [
    { word: 'niamh', spelling: 'neeva' },
  ]);
  const again = edited(named, 1, 'NIAMH is on the hill');
  const plain = edited(again, 1, 'Niamh is on the hill', [
    { word: 'Niamh', spelling: ' ' },
  ]);
  const wanted = soundsOf(english.words('neeva')[0]);
  const word = linesOf(named)[1].words[2];

  expect(linesOf(named)[1].text).toBe('Good morning, Niamh!');
  expect(word.syllables.map(({ text }) => text).join('')).toBe('Niamh');
  expect(soundsOf(word)).toEqual(wanted);
  expect(soundsOf(linesOf(again)[1].words[0])).toEqual(wanted);
  expect(linesOf(plain)[1].words[0]).toEqual(english.words('Niamh')[0]);
});
