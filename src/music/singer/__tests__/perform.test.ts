import fc from 'fast-check';
import { composeScore } from '../../../../test/scores';
import { runAtOnce } from '../../composer/runAtOnce';
import { english } from '../../lyrics/english/english';
import type { Quality } from '../../score/proposal';
import type { Score, SungNote } from '../../score/score';
import { secondsAt } from '../../score/time';
import { harmonise } from '../harmonise';
import { createVocalClips } from '../perform';
import type { Phrase } from '../vocalClip';

const song = composeScore();
const clipsOf = (score: Score, quality: Quality = 'standard') =>
  runAtOnce(createVocalClips(score, quality));
const spelling = (phrase: Phrase) =>
  phrase.tokens.map(token => token.symbol).join('');

type Step = { beats: number; rest: number; notes: number };
const PLAIN = { beats: 1, rest: 0, notes: 1 };

function oneLine(text: string, steps: Step[], beat = 4): Score {
  const words = english.words(text);
  const notes: SungNote[] = [];
  let nth = 0;
  words.forEach((word, wordIndex) =>
    word.syllables.forEach((_, syllableIndex) => {
      const { beats, rest, notes: count } = steps[nth++ % steps.length];
      for (let i = 0; i < count; i++, beat += beats) {
        notes.push({
          beat,
          beats,
          pitchMidi: 62 + 2 * i,
          wordIndex,
          syllableIndex,
        });
      }
      beat += rest;
    }),
  );
  const lines = [{ text, words, notes }];
  return {
    ...song,
    sections: [{ kind: 'verse', beat: 0, beats: beat, lines, tune: [] }],
  };
}

test('spells words as the voices learnt them', () => {
  const [{ clip }] = clipsOf(oneLine('Summer rain', [PLAIN]));
  expect(clip.phrases.map(spelling)).toEqual(['$sˈʌmˌɜɹ ɹˈAn!$']);
  expect(clip.phrases[0].vowels).toMatchObject([
    { fromToken: 2, toToken: 4, glides: false },
    { fromToken: 5, toToken: 8, glides: false },
    { fromToken: 10, toToken: 12, glides: true },
  ]);
});

test('breathes in a rest, and sings through a short one', () => {
  const [{ clip }] = clipsOf(
    oneLine('Go on home', [
      { ...PLAIN, rest: 0.25 },
      { ...PLAIN, rest: 1 },
    ]),
  );
  expect(clip.phrases.map(phrase => phrase.vowels.length)).toEqual([2, 1]);
  expect(clip.breaths).toHaveLength(2);
});

test('holds one vowel over a melisma, and releases a closing stop', () => {
  const [{ clip }] = clipsOf(oneLine('Light', [{ ...PLAIN, notes: 3 }]));
  const [{ vowels, shadow }] = clip.phrases;
  expect(vowels).toHaveLength(1);
  expect(vowels[0].endSec - vowels[0].startSec).toBeCloseTo(secondsAt(song, 3));
  expect(vowels[0].lastNoteSec).toBe(clip.lead.notes[2].startSec);
  expect(shadow).toMatchObject({ fromToken: 5 });
});

test('every syllable starts on its note, inside a clip that stays near its line', () => {
  const step = fc.record({
    beats: fc.constantFrom(0.25, 1 / 3, 0.5, 1, 6),
    rest: fc.constantFrom(0, 0, 0.25, 2),
    notes: fc.constantFrom(1, 1, 3),
  });
  fc.assert(
    fc.property(
      fc.array(step, { minLength: 1 }),
      fc.integer({ min: 40, max: 220 }),
      fc.constantFrom(0.5, 0.67),
      fc.constantFrom(0, 0.5, 63.5),
      (steps, tempo, swing, beat) => {
        const score = {
          ...oneLine('Strange umbrellas are everywhere tonight', steps, beat),
          tempo,
          swing,
        };
        const [{ notes, words }] = score.sections[0].lines;
        const starts = notes.map(note => secondsAt(score, note.beat));
        const last = notes[notes.length - 1];
        const [{ startSec, clip }] = clipsOf(score);
        const vowels = clip.phrases.flatMap(phrase => phrase.vowels);

        expect(vowels).toHaveLength(
          words.flatMap(word => word.syllables).length,
        );
        vowels.forEach((vowel, index) => {
          expect(starts).toContainEqual(
            expect.closeTo(startSec + vowel.startSec, 3),
          );
          expect(vowel.startSec).toBeGreaterThanOrEqual(
            vowels[index - 1]?.endSec ?? 0,
          );
        });
        expect(startSec).toBeGreaterThanOrEqual(Math.max(0, starts[0] - 0.35));
        expect(startSec + clip.durSec).toBeLessThan(
          secondsAt(score, last.beat + last.beats) + 3.3,
        );
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

test('a line gives the same clip wherever it falls', () => {
  const at = (beat: number) =>
    clipsOf(oneLine('Over and over', [{ ...PLAIN, beats: 1 / 3 }], beat))[0]
      .clip;
  expect(at(400.5)).toEqual(at(4.5));
});

test('spacing and capitals change nothing', () => {
  expect(clipsOf(oneLine('SUMMER  rain ', [PLAIN]))).toEqual(
    clipsOf(oneLine('Summer rain', [PLAIN])),
  );
});

test('a line with nothing to sing has no clip, and changes no other', () => {
  const edited: Score = JSON.parse(JSON.stringify(song));
  const [first] = edited.sections.flatMap(section => section.lines);
  Object.assign(first, { text: '* * *', words: [], notes: [] });
  expect(clipsOf(edited)).toEqual(clipsOf(song).slice(1));
});

test('only choruses have backing, the last has most, and Light has none', () => {
  const kinds = song.sections.flatMap(({ kind, lines }) =>
    lines.map(() => kind),
  );
  const singers = clipsOf(song).map(({ clip }) => clip.backing.length);
  expect(singers.map(count => count > 0)).toEqual(
    kinds.map(kind => kind === 'chorus'),
  );
  expect(singers[kinds.lastIndexOf('chorus')]).toBeGreaterThan(
    singers[kinds.indexOf('chorus')],
  );
  expect(clipsOf(song, 'light').flatMap(({ clip }) => clip.backing)).toEqual(
    [],
  );
});

describe('compared with Standard, the Quality choir', () => {
  const [standard, quality] = ['standard', 'quality'].map(
    level => clipsOf(song, level).at(-1).clip.backing,
  );

  test('has twice as many distinct takes', () => {
    expect(new Set(quality.map(({ seed }) => seed)).size).toBe(
      2 * standard.length,
    );
  });

  test('is 1 dB quieter', () => {
    const getLevelDb = parts =>
      10 *
      Math.log10(
        parts.reduce((power, { gainDb }) => power + 10 ** (gainDb / 10), 0),
      );
    expect(getLevelDb(quality) - getLevelDb(standard)).toBeCloseTo(-1, 1);
  });
});

test.each(['standard', 'quality'])(
  'the lead in %s equals the lead in light',
  quality => {
    const getLeads = level =>
      clipsOf(song, level).map(({ clip }) => ({ ...clip, backing: [] }));
    expect(getLeads(quality)).toEqual(getLeads('light'));
  },
);

test.each([
  ['a third above', 'Am', 69, 84, 72],
  ['a fourth where no third is in the chord', 'Am', 64, 84, 69],
  ['the borrowed note of a chord', 'E7', 64, 84, 68],
  ['the tune at the top of the range', 'Am', 69, 70, 69],
])('a harmony takes %s', (_, symbol, pitchMidi, high, expected) => {
  const score: Score = {
    ...song,
    key: { tonic: 'A', mode: 'minor' },
    chords: [{ beat: 0, beats: 4, symbol }],
  };
  const note = { beat: 0, beats: 2, pitchMidi, wordIndex: 0, syllableIndex: 0 };
  expect(
    harmonise(score, [note], 'above', { low: 50, high })[0].pitchMidi,
  ).toBe(expected);
});

test('a spoken line has short, falling notes with no vibrato or harmony', () => {
  const score = oneLine('Summer in the city', [{ ...PLAIN, beats: 0.5 }]);
  const [section] = score.sections;
  const [line] = section.lines;
  section.kind = 'chorus';
  line.notes[line.notes.length - 1].beats = 4;
  const [{ clip: sung }] = clipsOf(score);
  line.spoken = true;
  const [{ clip: spoken }] = clipsOf(score);

  expect(sung.backing).not.toEqual([]);
  expect(spoken.backing).toEqual([]);
  const [stressed, weak] = spoken.lead.notes;
  expect(stressed.pitchMidi).toBeGreaterThan(weak.pitchMidi);
  spoken.lead.notes.forEach((note, index) => {
    expect(note.startSec).toBe(sung.lead.notes[index].startSec);
    expect(note.durSec).toBeLessThan(0.3);
    expect(note.vibratoSemitones).toBe(0);
    expect(note.fallSemitones).toBeGreaterThan(1);
  });
});

test('Korean leaves a closing stop unreleased', () => {
  const [{ clip }] = clipsOf({ ...oneLine('Beat', [PLAIN]), language: 'ko' });
  expect(clip.phrases.map(spelling)).toEqual(['$bˈit!$']);
});

test('a slur over a repeated pitch is struck again', () => {
  const score = oneLine('Home', [{ ...PLAIN, notes: 3 }]);
  const { notes } = score.sections[0].lines[0];
  notes[2].pitchMidi = notes[1].pitchMidi;
  const [{ clip }] = clipsOf(score);
  expect(clip.lead.notes.map(({ dipDb = 0 }) => dipDb > 0)).toEqual([
    false,
    false,
    true,
  ]);
});
