import fc from 'fast-check';
import { Chord } from 'tonal';
import { composeScore, proposalWith } from '../../../../test/scores';
import { english } from '../../lyrics/english/english';
import { LENGTHS, TEMPO } from '../../score/limits';
import { FORMATS, MOODS, SECTION_KINDS } from '../../score/proposal';
import { secondsAt } from '../../score/time';
import { findVoice, VOICES } from '../../singer/voices';
import { STYLES } from '../../styles/catalogue';
import { checkProposal } from '../check';

const WORDS =
  'the a I and of you night strengths, river again Anna beautiful tomorrow! la 1999 777,777,777 unbelievable 🎉'.split(
    ' ',
  );

const lines = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 12 })
  .map(words => words.join(' '));
const passages = fc.array(
  fc.record({
    kind: fc.constantFrom('verse', 'chorus', 'verse', ...SECTION_KINDS),
    lines: fc.array(lines, { minLength: 1, maxLength: 5 }),
  }),
  { minLength: 1, maxLength: 4 },
);
const proposals = fc.constantFrom(...FORMATS).chain(format =>
  fc
    .record({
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
    })
    .map(proposalWith),
);

const endOf = ({ beat, beats }) => beat + beats;
const gapsIn = items =>
  items.slice(1).map((item, index) => item.beat - endOf(items[index]));

function expectWholeSong(proposal, score) {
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
        !(Number.isInteger(pitchMidi) && pitchMidi >= low && pitchMidi <= high),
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

test('whatever passes the check is sung whole, in range and in its length', () => {
  let composed = 0;
  fc.assert(
    fc.property(proposals, fc.nat(), (asked, seed) => {
      const [fault] = checkProposal(asked, english);
      fc.pre(!fault || fault.problem.key === 'music.needsMoreTime');
      const proposal = {
        ...asked,
        durationSec: fault?.problem.values.needed ?? asked.durationSec,
      };
      expectWholeSong(proposal, composeScore(proposal, seed));
      composed++;
    }),
    { seed: 21, numRuns: 60 },
  );
  expect(composed).toBe(60);
});
