import { composeScore, proposalWith } from '../../../../test/scores';
import { describeError } from '../../../i18n';
import { english } from '../../lyrics/english/english';
import { checkProposal } from '../check';

const verse = (...lines) => [{ kind: 'verse', lines }];
const check = changes =>
  checkProposal({ ...proposalWith(), ...changes }, english);

test.each([
  [{ passages: [] }, 'passages', 'no words'],
  [{ passages: verse(' ', '🎉 …') }, 'passages', 'no words'],
  [{ passages: verse('la '.repeat(1e6)) }, 'passages', 'over 20000 characters'],
  [{ passages: verse('hello 世界') }, 'passages', '“世界”'],
  [{ passages: verse('ab'.repeat(100)) }, 'passages', 'too long to sing'],
  [{ title: ' ' }, 'title', 'title'],
  [{ title: 'a'.repeat(121) }, 'title', '120'],
  [{ key: 'H' }, 'key', '“H”'],
  [{ tempo: 39 }, 'tempo', '40 to 220'],
  [{ tempo: NaN }, 'tempo', '40 to 220'],
  [{ durationSec: 361 }, 'durationSec', '15 to 360'],
  [{ format: 'jingle15', durationSec: 20 }, 'durationSec', 'exactly 15'],
  [{ format: 'jingle15', durationSec: 15 }, 'passages', 'holds 15'],
  [{ format: 'opera' }, 'format', '“opera”'],
  [{ mood: 'cross' }, 'mood', '“cross”'],
  [{ styleId: 'nope' }, 'styleId', '“nope”'],
  [{ voiceId: 'nope' }, 'voiceId', '“nope”'],
])('refuses bad input %#, naming the cause', (changes, field, wording) => {
  expect(
    check(changes).map(fault => [fault.field, describeError(fault.problem)]),
  ).toEqual([[field, expect.stringContaining(wording)]]);
});

test('says how many seconds the words need, and that many are enough', () => {
  const [{ field, problem }] = check({ durationSec: 20 });
  expect(field).toBe('durationSec');
  expect(describeError(problem)).toContain(
    `need ${problem.values.needed} seconds`,
  );
  expect(check({ durationSec: problem.values.needed })).toEqual([]);
});

test('the composer refuses what the check refuses', () => {
  expect(() => composeScore({ durationSec: 20 })).toThrow(
    'music.needsMoreTime',
  );
  expect(() => composeScore({ tempo: 500 })).toThrow('music.badTempo');
});

test('the natural length follows the words', () => {
  const sentence = proposalWith({
    passages: verse('My cat is asleep on the laundry'),
  }).durationSec;
  expect(sentence).toBeGreaterThan(30);
  expect(sentence).toBeLessThan(75);
  expect(proposalWith().durationSec).toBeGreaterThan(110);
});
