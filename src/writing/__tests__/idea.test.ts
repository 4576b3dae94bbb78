import { scriptedLanguageModel } from '../../../dev/standIns/languageModel';
import { composeScore } from '../../../test/scores';
import { linesOf } from '../../music/versions/lineEdit';
import { suggestIdea } from '../idea';

const score = composeScore();
/** "A yellow dog beside the gate", which rhymes with the "late" two lines above. */
const request = { score, about: 'going home by train', line: 2, seed: 1 };
const { notes } = linesOf(score)[2];

/** A line with this many more syllables than there are notes. */
const lineOf = (extra, last) =>
  [
    ...'We all go down to meet you by that old red barn and then'
      .split(' ')
      .slice(0, notes.length + extra - 1),
    last,
  ].join(' ');

function answering(...answers) {
  const questions = [];
  return {
    questions,
    availability: async () => 'available',
    ask: async question => ({
      kind: 'text',
      text: answers[(questions.push(question) - 1) % answers.length],
    }),
  };
}

test('the model is told the subject, the neighbours and the rhyme, and a line that rhymes wins', async () => {
  const model = answering(
    lineOf(0, 'sing'),
    lineOf(3, 'skate'),
    lineOf(2, 'wait'),
  );

  expect(await suggestIdea(model, request)).toBe(lineOf(2, 'wait'));
  const [{ prompt, answerSoFar }] = model.questions;
  expect(prompt).toMatch(
    /going home by train.*rhymes with "late".*mentions "waiting"/s,
  );
  expect(answerSoFar).toContain('I count the houses on the hill');
});

test('a line that fits is taken without a rhyme, but never one already seen or sung', async () => {
  const seen = [lineOf(0, 'wait')];
  const model = answering(
    seen[0],
    'A yellow dog beside the gate',
    lineOf(-2, 'sing'),
  );
  expect(await suggestIdea(model, { ...request, seen })).toBe(
    lineOf(-2, 'sing'),
  );
});

test('on a hummed tune an idea never has too many syllables', async () => {
  const hummed = { ...score, tune: { tempo: 100, key: score.key, notes } };
  const model = answering(lineOf(1, 'wait'), lineOf(0, 'sing'));
  expect(await suggestIdea(model, { ...request, score: hummed })).toBe(
    lineOf(0, 'sing'),
  );
});

test('lines that run long make it ask for shorter ones, and are never offered', async () => {
  const model = answering(`${lineOf(3, 'wait')} (${notes.length} syllables)`);

  await expect(suggestIdea(model, request)).rejects.toMatchObject({
    key: 'notebook.noIdea',
  });
  const asked = model.questions.map(({ prompt }) =>
    Number(/(\d+) words/.exec(prompt)[1]),
  );
  expect(asked.at(-1)).toBeLessThan(asked[0]);
});

test.each([
  ['absent', 'notebook.noModel.unsupportedDevice'],
  ['refusing', 'notebook.noIdea'],
  ['malformed', 'notebook.noIdea'],
])('a model that is %s is reported', async (behaviour, key) => {
  await expect(
    suggestIdea(scriptedLanguageModel(behaviour), request),
  ).rejects.toMatchObject({ key });
});
