import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { parseMidi } from 'midi-file';
import { scoreOfNotes, scoresIn, sungNotes } from '../../../test/anyScores';
import { newFolder } from '../../../test/folders';
import { composeScore, tuneOf } from '../../../test/scores';
import { withoutVoice } from '../../music/score/instrumental';
import { parseKey } from '../../music/score/key';
import { LANGUAGES } from '../../music/score/proposal';
import { oneLine } from '../../notation/oneLine';
import { writeAbc } from '../abc';
import { AI_SOURCE_TYPE } from '../marker';

/** abc2midi starts each note a tick late, so times are rounded to a sixty-fourth. */
function expectPlayed(abc, notes) {
  const [source, target] = ['song.abc', 'song.mid'].map(name =>
    join(folder, name),
  );
  writeFileSync(source, abc);
  const said = execFileSync('abc2midi', [source, '-o', target], {
    encoding: 'utf8',
  });
  expect(said).not.toMatch(/warning|error/i);

  const { header, tracks } = parseMidi(readFileSync(target));
  const played = [];
  for (const track of tracks) {
    let ticks = 0;
    for (const { deltaTime, type, noteNumber } of track) {
      ticks += deltaTime;
      const beat = Math.round((16 * ticks) / header.ticksPerBeat) / 16;
      if (type === 'noteOn') {
        played.push([noteNumber, beat]);
      } else if (type === 'noteOff') {
        played.at(-1).push(beat);
      }
    }
  }
  expect(played).toEqual(
    notes.map(({ pitchMidi, beat, beats }) => [pitchMidi, beat, beat + beats]),
  );
  return tracks.flat();
}

const unescaped = text =>
  text.replace(/\\-|\\u(.{4})/g, (_, code) =>
    code ? String.fromCharCode(parseInt(code, 16)) : '-',
  );

/** By the standard's rules: the syllable under each note that is struck, and nothing under one that is tied. */
function syllablesOf(abc) {
  const lines = abc.split('\n');
  let tied = false;
  return lines.flatMap((line, at) => {
    if (!line.startsWith('w:')) {
      return [];
    }
    const notes = lines[at - 1]
      .replace(/".*?"/g, '')
      .match(/[a-g][,'\d/]*-?/gi);
    const signs = [...line.slice(2).matchAll(/((?:\\-|[^ _*|-])+)-?|[_*-]/g)];
    expect(signs).toHaveLength(notes.length);
    return signs.flatMap(([, text = ''], nth) => {
      const held = tied;
      tied = notes[nth].endsWith('-');
      return held && !text ? [] : unescaped(text.replace(/~/g, ' '));
    });
  });
}

let folder;
beforeEach(() => {
  folder = newFolder();
});

test.each(LANGUAGES.map((language, seed) => [language, seed]))(
  'abc2midi plays any song in %s back to its notes, and each syllable is under its own',
  async (language, seed) => {
    fc.assert(
      fc.property(await scoresIn(language), score => {
        const abc = writeAbc(score);
        const events = expectPlayed(abc, sungNotes(score));
        const { microsecondsPerBeat } = events.find(
          ({ type }) => type === 'setTempo',
        );
        expect(Math.round(60e6 / microsecondsPerBeat)).toBe(score.tempo);
        expect(
          events.find(({ type }) => type === 'timeSignature').numerator,
        ).toBe(score.beatsPerBar);

        const wanted = score.sections
          .flatMap(({ lines }) => lines)
          .flatMap(({ words, notes }) =>
            notes.map(({ wordIndex, syllableIndex }, at) =>
              notes[at - 1]?.wordIndex === wordIndex &&
              notes[at - 1].syllableIndex === syllableIndex
                ? ''
                : words[wordIndex].syllables[syllableIndex].text,
            ),
          );
        const letters = text =>
          text.normalize().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
        expect(syllablesOf(abc).map(letters)).toEqual(wanted.map(letters));
      }),
      { seed, numRuns: Number(process.env.RUNS ?? 5) },
    );
  },
);

test('a chromatic tune keeps its pitches in any key, across octaves, ties and bar lines', () => {
  const steps = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 54, max: 74 })),
    { minLength: 24, maxLength: 24 },
  );
  const chords = fc.constantFrom('C', 'F#7', 'Ebm9', 'Bm7b5', 'G/B');
  fc.assert(
    fc.property(
      steps,
      fc.stringMatching(/^[A-G][#b]?m?$/),
      chords,
      fc.constantFrom(3, 4),
      (tune, key, chord, beatsPerBar) => {
        let end = 0;
        const notes = tune.map(([length, pitch]) => {
          end += length / 8;
          return [end - length / 8, length / 8, pitch];
        });
        const score = scoreOfNotes(notes, {
          key: parseKey(key),
          chord,
          beatsPerBar,
          bars: 20,
        });
        expectPlayed(writeAbc(score), sungNotes(score));
      },
    ),
    { seed: 1 },
  );
});

test('a hummed song is played back, and so is its instrumental', () => {
  const score = composeScore({
    tune: tuneOf('C4 E4 F#4 G4- . Bb4 A4 G4 E4 C4--'),
    key: 'C',
    passages: [{ kind: 'verse', lines: ['Come back home'] }],
  });
  expectPlayed(writeAbc(score), sungNotes(score));
  const instrumental = withoutVoice(score);
  expectPlayed(
    writeAbc(instrumental),
    instrumental.sections.flatMap(({ tune }) => tune),
  );
  expect(writeAbc(instrumental)).not.toContain('w:');
});

test('it carries the chords, and the AI marker in a comment line', () => {
  const lines = writeAbc(scoreOfNotes([[0, 4]], { chord: 'Am7' })).split('\n');
  expect(lines).toContain('"^Verse""Am7"G8 | z8 |]');
  expect(lines.find(line => line.includes(AI_SOURCE_TYPE))).toMatch(
    /^% Made with AI/,
  );
});

test('whatever a title or a lyric holds stays text', () => {
  const unit = fc.constantFrom(
    ...'a %\\\n\r\u2028\0"&_*~|-+:[]$!{}é夜🎉',
    '\nK:F',
    '%%MIDI transpose 3',
    '../',
    '\\u0041',
  );
  const texts = fc.string({ unit, minLength: 1 }).filter(oneLine);
  fc.assert(
    fc.property(texts, texts, texts, (title, ...words) => {
      const score = scoreOfNotes(
        words.map((word, beat) => [beat, 1, 71, word]),
        { title },
      );
      const abc = writeAbc(score);
      expectPlayed(abc, sungNotes(score));
      expect(unescaped(/^T:([^%\n]*)$/m.exec(abc)[1])).toBe(oneLine(title));
      expect(abc).toMatch(/^w:[^%\n]*$/m);
      expect(syllablesOf(abc)).toEqual(words.map(oneLine));
    }),
    { seed: 1, numRuns: 20 * Number(process.env.RUNS ?? 5) },
  );
});
