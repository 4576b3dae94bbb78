import fc from 'fast-check';
import { composeScore, proposalWith } from '../../../../test/scores';
import {
  brokenRules,
  changed,
  pitchesOf,
  textsOf,
} from '../../../../test/versions';
import { requestsOf, tunes } from '../../../../test/wholeSong';
import { Problem } from '../../../problem';
import { arrange } from '../../arranger/arrange';
import { checkProposal } from '../../composer/check';
import { runAtOnce } from '../../composer/runAtOnce';
import { english } from '../../lyrics/english/english';
import { withVoice } from '../../score/instrumental';
import { TEMPO } from '../../score/limits';
import { secondsAt } from '../../score/time';
import { createVocalClips } from '../../singer/perform';
import { findVoice } from '../../singer/voices';
import { STYLES } from '../../styles/catalogue';
import { lyricsOf } from '../newLyrics';
import { redoMoments } from '../redo';

const WORDS =
  'the a I and you night strengths, river Anna beautiful la 🎉'.split(' ');

const songs = fc
  .tuple(requestsOf(WORDS), fc.oneof(fc.constant(undefined), tunes))
  .map(([request, tune]) => proposalWith({ ...request, tune }))
  .filter(proposal => checkProposal(proposal, english).length === 0)
  .map(proposal => composeScore(proposal));

const kind = (name, fields = {}) =>
  fc.record({ kind: fc.constant(name), ...fields });
const seed = fc.nat();
const line = fc
  .array(fc.constantFrom('we', 'go', 'home', 'slowly'), {
    minLength: 1,
    maxLength: 2,
  })
  .map(words => words.join(' '));
const changes = fc.oneof(
  kind('take', { seed }),
  kind('variation', { seed }),
  kind('redoFrom', { seed }),
  kind('longer'),
  kind('workshop', { styleId: fc.constantFrom(...STYLES.map(({ id }) => id)) }),
  kind('workshop', {
    styleId: fc.constantFrom(
      ...STYLES.filter(style => style.beatsPerBar === 3).map(({ id }) => id),
    ),
  }),
  kind('workshop', { tempo: fc.integer(TEMPO) }),
  kind('workshop', { instrumental: fc.boolean() }),
  kind('workshop', {
    lyrics: fc
      .array(line, { minLength: 1, maxLength: 4 })
      .map(lines => lines.join('\n')),
  }),
  kind('lineEdit', {
    line: fc.nat(3),
    text: line,
    soundsLike: fc.constant([]),
  }),
);

/** What sounds before a moment, leaving out how long it is then held. */
function heardBefore(score, sec) {
  const { sections, chords } = withVoice(score);
  return [
    ...sections.flatMap(({ lines, tune }) => [
      ...lines.flatMap(({ notes }) => notes),
      ...tune,
    ]),
    ...chords,
  ]
    .filter(({ beat }) => secondsAt(score, beat) < sec)
    .map(item => ({ ...item, beats: undefined }));
}

const mayBeRefused = change =>
  ['longer', 'lineEdit'].includes(change.kind) ||
  'tempo' in change ||
  'lyrics' in change;

function expectPromiseKept(before, change, after) {
  const { low, high } = findVoice(before.voiceId).range;
  expect(Math.min(...pitchesOf(after))).toBeGreaterThanOrEqual(
    Math.min(low, ...pitchesOf(before)),
  );
  expect(Math.max(...pitchesOf(after))).toBeLessThanOrEqual(
    Math.max(high, ...pitchesOf(before)),
  );
  for (const field of ['title', 'voiceId', 'key', 'format', 'tune']) {
    expect(after[field]).toEqual(before[field]);
  }
  if (change.kind === 'longer') {
    expect(after.durationSec).toBeGreaterThan(before.durationSec);
    expect(new Set(textsOf(after))).toEqual(new Set(textsOf(before)));
  } else if ('lyrics' in change) {
    const unsung = change.lyrics.split('\n');
    expect(
      textsOf(after).filter(text => /\w/.test(text) && !unsung.includes(text)),
    ).toEqual([]);
    textsOf(after).forEach(text => text === unsung[0] && unsung.shift());
    expect(unsung).toEqual([]);
  } else if (change.kind !== 'lineEdit') {
    expect(textsOf(after)).toEqual(textsOf(before));
  }
  if (change.kind === 'workshop' && !('lyrics' in change)) {
    expect(pitchesOf(after)).toEqual(pitchesOf(before));
  }
  if (change.kind === 'redoFrom') {
    expect(after.durationSec).toBe(before.durationSec);
    expect(heardBefore(after, change.fromSec)).toEqual(
      heardBefore(before, change.fromSec),
    );
  }
}

test('any chain of versions keeps the rules of a Score and the promise of each kind', () => {
  fc.assert(
    fc.property(
      songs,
      fc.array(changes, { minLength: 5, maxLength: 5 }),
      (original, chain) => {
        let score = original;
        for (const asked of chain) {
          const moments = redoMoments(withVoice(score));
          const change =
            asked.kind === 'redoFrom'
              ? { ...asked, fromSec: moments[asked.seed % moments.length].sec }
              : asked;
          const before = score;
          try {
            score = changed(before, change);
          } catch (error) {
            if (error instanceof Problem && mayBeRefused(change)) {
              continue;
            }
            throw error;
          }
          expect([score, withVoice(score)].flatMap(brokenRules)).toEqual([]);
          expectPromiseKept(before, change, score);
        }
        const sung = withVoice(score);
        expect(
          changed(sung, { kind: 'workshop', lyrics: lyricsOf(sung) }),
        ).toEqual(sung);
        expect(runAtOnce(arrange(score, 'light')).parts).not.toEqual([]);
        expect(runAtOnce(createVocalClips(score, 'light')).length === 0).toBe(
          'asSung' in score,
        );
      },
    ),
    { seed: 8, numRuns: 25, endOnFailure: true },
  );
});
