import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ROOT } from '../../folders';
import { openLanguageModel } from '../languageModel';
import { TEST_LYRICS_MODEL } from '../models';
import { Q4_0, Q8_0 } from '../quantise';

/** node-llama-cpp can't load inside Jest. A process of its own also shows that it lets Node exit. */
async function askInOwnProcess(file, prompts) {
  const script = `
    const model = require('./desktop/languageModel/languageModel').openLanguageModel();
    const question = { instructions: 'You are a helpful assistant.', maxTokens: 12, temperature: 0, seed: 1 };
    Promise.all(process.argv.slice(1).map(prompt =>
      model.ask({ ...question, prompt }, new AbortController().signal).catch(error => error),
    )).then(answers => console.log(JSON.stringify(answers)));`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['-r', 'tsx/cjs', '-e', script, ...prompts],
    {
      cwd: ROOT,
      env: { ...process.env, LINNET_LANGUAGE_MODEL: file },
    },
  );
  return JSON.parse(stdout);
}

test('blocks are laid out as GGML reads them', () => {
  const ramp = Float32Array.from({ length: 32 }, (_, at) =>
    at < 16 ? (at - 8) / 2 : 0,
  );
  expect(Buffer.from(Q4_0.encode(ramp)).toString('hex')).toBe(
    '0038808182838485868788898a8b8c8d8e8f',
  );
  const spike = new Float32Array(32).fill(-1, 1, 2).fill(127, 0, 1);
  expect(Buffer.from(Q8_0.encode(spike)).toString('hex')).toBe(
    `003c7fff${'00'.repeat(30)}`,
  );
});

test('`none` switches the model off', async () => {
  expect(await openLanguageModel('none').availability('en')).toBe(
    'switchedOff',
  );
});

test('a file that is no model is named', async () => {
  expect(await askInOwnProcess(__filename, ['Hello'])).toMatchObject([
    { key: 'writing.unusableModel', values: { file: __filename } },
  ]);
});

const testWithModel = TEST_LYRICS_MODEL.isInstalled() ? test : test.skip;

testWithModel('a converted model answers each question by itself', async () => {
  const answers = await askInOwnProcess(TEST_LYRICS_MODEL.file, [
    'What is the capital of France?',
    'What is the capital of Japan?',
  ]);
  expect(answers.map(({ text }) => text)).toEqual([
    expect.stringContaining('Paris'),
    expect.stringContaining('Tokyo'),
  ]);
});
