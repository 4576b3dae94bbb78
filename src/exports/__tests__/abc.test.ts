import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { parseMidi } from 'midi-file';
import { scoreOfNotes, scoresIn, sungNotes } from '../../../test/anyScores';
import { newFolder } from '../../../test/folders';
import { MARKER } from '../../../test/inspect';
import { composeScore, tuneOf } from '../../../test/scores';
import { runAtOnce } from '../../music/composer/runAtOnce';
import { withoutVoice } from '../../music/score/instrumental';
import { parseKey } from '../../music/score/key';
import { LANGUAGES } from '../../music/score/proposal';
import { oneLine } from '../../notation/oneLine';
import { writeAbc } from '../abc';

const SONGS_PER_LANGUAGE = Number(process.env.RUNS ?? 5);
const directory = newFolder();

const exportAbc = score => runAtOnce(writeAbc(score));

/** Fails on any abc2midi diagnostic. It starts notes one tick late, so `beat` is rounded to a sixty-fourth note. */
function convertToMidiEvents(score) {
  const abcPath = join(directory, 'song.abc');
  const midiPath = join(directory, 'song.mid');
  writeFileSync(abcPath, exportAbc(score));
  const stdout = execFileSync('abc2midi', [abcPath, '-o', midiPath], {
    encoding: 'utf8',
  });
  expect(stdout).not.toMatch(/warning|error/i);

  const { header, tracks } = parseMidi(readFileSync(midiPath));
  return tracks.flatMap(track => {
    let ticks = 0;
    return track.map(event => {
      ticks += event.deltaTime;
      return {
        ...event,
        beat: Math.round((16 * ticks) / header.ticksPerBeat) / 16,
      };
    });
  });
}

function expectRoundTrip(score, expectedNotes = sungNotes(score)) {
  const actual = convertToMidiEvents(score)
    .filter(({ type }) => type === 'noteOn' || type === 'noteOff')
    .map(({ type, noteNumber, beat }) => [type, noteNumber, beat]);
  expect(actual).toEqual(
    expectedNotes.flatMap(({ pitchMidi, beat, beats }) => [
      ['noteOn', pitchMidi, beat],
      ['noteOff', pitchMidi, beat + beats],
    ]),
  );
}

function unescapeText(text) {
  return text.replace(/\\-|\\u(.{4})/g, (_, code) =>
    code ? String.fromCharCode(parseInt(code, 16)) : '-',
  );
}

/** Aligns `w:` lines by the ABC 2.1 rules. Returns one syllable per note, skipping tie continuations. */
function parseSyllables(abc) {
  const lines = abc.split('\n');
  let isTiedToNext = false;
  return lines.flatMap((line, lineIndex) => {
    if (!line.startsWith('w:')) {
      return [];
    }
    const notes = lines[lineIndex - 1]
      .replace(/".*?"/g, '')
      .match(/[a-g][,'\d/]*-?/gi);
    const [content] = line.slice(2).split('%');
    const tokens = [...content.matchAll(/((?:\\-|[^ _*|-])+)-?|[_*-]/g)];
    expect(tokens).toHaveLength(notes.length);
    return tokens.flatMap(([, text = ''], index) => {
      const isContinuation = isTiedToNext;
      isTiedToNext = notes[index].endsWith('-');
      return isContinuation && !text
        ? []
        : unescapeText(text.replace(/~/g, ' '));
    });
  });
}

/** Returns one syllable per sung note, and an empty string for a melisma's later notes. */
function listSyllables(score) {
  return score.sections
    .flatMap(({ lines }) => lines)
    .flatMap(({ words, notes }) =>
      notes.map(({ wordIndex, syllableIndex }, index) =>
        notes[index - 1]?.wordIndex === wordIndex &&
        notes[index - 1].syllableIndex === syllableIndex
          ? ''
          : words[wordIndex].syllables[syllableIndex].text,
      ),
    );
}

const stripPunctuation = text =>
  text.normalize().replace(/[^\p{L}\p{M}\p{N}]/gu, '');

describe.each(LANGUAGES)('seeded songs in %s', language => {
  let scores;
  beforeAll(async () => {
    scores = fc.sample(await scoresIn(language), {
      seed: LANGUAGES.indexOf(language),
      numRuns: SONGS_PER_LANGUAGE,
    });
  });

  test('abc2midi reproduces the sung notes', () => {
    scores.forEach(score => expectRoundTrip(score));
  });

  test('each syllable is aligned with its note', () => {
    for (const score of scores) {
      expect(parseSyllables(exportAbc(score)).map(stripPunctuation)).toEqual(
        listSyllables(score).map(stripPunctuation),
      );
    }
  });
});

test.each([3, 4])(
  'abc2midi reproduces a chromatic melody in %d/4, in any key',
  beatsPerBar => {
    const melodies = fc.array(
      fc.tuple(
        fc.integer({ min: 1, max: 20 }),
        fc.integer({ min: 54, max: 74 }),
      ),
      { minLength: 24, maxLength: 24 },
    );
    const keys = fc.stringMatching(/^[A-G][#b]?m?$/).map(parseKey);
    const chords = fc.constantFrom('C', 'F#7', 'Ebm9', 'Bm7b5', 'G/B');
    fc.assert(
      fc.property(melodies, keys, chords, (melody, key, chord) => {
        let endBeat = 0;
        const notes = melody.map(([thirtySeconds, pitchMidi]) => {
          const beats = thirtySeconds / 8;
          endBeat += beats;
          return [endBeat - beats, beats, pitchMidi];
        });
        expectRoundTrip(
          scoreOfNotes(notes, { key, chord, beatsPerBar, bars: 20 }),
        );
      }),
      { seed: 1, numRuns: 50 },
    );
  },
);

test('abc2midi reproduces a hummed song', () => {
  expectRoundTrip(
    composeScore({
      tune: tuneOf('C4 E4 F#4 G4- . Bb4 A4 G4 E4 C4--'),
      key: 'C',
      passages: [{ kind: 'verse', lines: ['Come back home'] }],
    }),
  );
});

test('abc2midi reproduces an instrumental’s melody', () => {
  const score = withoutVoice(composeScore());
  expectRoundTrip(
    score,
    score.sections.flatMap(({ tune }) => tune),
  );
});

test('an instrumental has no lyric lines', () => {
  expect(exportAbc(withoutVoice(composeScore()))).not.toContain('w:');
});

test('abc2midi reads the tempo', () => {
  expect(
    convertToMidiEvents(scoreOfNotes([[0, 4]], { tempo: 75 })),
  ).toContainEqual(
    expect.objectContaining({ type: 'setTempo', microsecondsPerBeat: 800_000 }),
  );
});

test.each([3, 4])('abc2midi reads a %d/4 time signature', beatsPerBar => {
  expect(
    convertToMidiEvents(scoreOfNotes([[0, 3]], { beatsPerBar })),
  ).toContainEqual(
    expect.objectContaining({ type: 'timeSignature', numerator: beatsPerBar }),
  );
});

test('a chord symbol precedes its note', () => {
  expect(exportAbc(scoreOfNotes([[0, 4]], { chord: 'Am7' }))).toContain(
    '"Am7"G8 | z8 |]',
  );
});

test('the AI marker is in a comment line', () => {
  const lines = exportAbc(scoreOfNotes([[0, 4]])).split('\n');
  expect(lines.find(line => line.includes(MARKER))).toMatch(/^% Made with AI/);
});

describe('ABC syntax and control characters', () => {
  const unit = fc.constantFrom(
    ...'a %\\\n\r\u2028\0"&_*~|-+:[]$!{}é夜🎉',
    '\nK:F',
    '%%MIDI transpose 3',
    '../',
    '\\u0041',
  );
  const texts = fc.string({ unit, minLength: 1 }).filter(oneLine);
  const parameters = { seed: 1, numRuns: 12 * SONGS_PER_LANGUAGE };

  test('stay text in a title', () => {
    fc.assert(
      fc.property(texts, title => {
        const score = scoreOfNotes([[0, 1, 71]], { title });
        expectRoundTrip(score);
        const [, field] = /^T:([^%\n]*)$/m.exec(exportAbc(score));
        expect(unescapeText(field)).toBe(oneLine(title));
      }),
      parameters,
    );
  });

  test('stay text in lyrics', () => {
    fc.assert(
      fc.property(texts, texts, (...words) => {
        const score = scoreOfNotes(
          words.map((word, beat) => [beat, 1, 71, word]),
        );
        expectRoundTrip(score);
        expect(parseSyllables(exportAbc(score))).toEqual(words.map(oneLine));
      }),
      parameters,
    );
  });
});
