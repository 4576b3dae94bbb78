import { setImmediate as flushPromises } from 'node:timers/promises';
import { languageModel } from '../languageModel';
import { runSystem } from '../system';

jest.mock('../system', () => ({ runSystem: jest.fn() }));

function mockResponses(responses) {
  runSystem.mockReset().mockImplementation(async command => responses[command]);
}

test.each([
  [
    'downloaded on an unmetered network',
    { online: true, metered: false },
    true,
  ],
  [
    'not downloaded on a metered network',
    { online: true, metered: true },
    false,
  ],
  ['not downloaded offline', { online: false, metered: false }, false],
])('a model that is not ready is %s', async (_, isOnline, expected) => {
  mockResponses({ findModel: { availability: 'notReady' }, isOnline });
  await languageModel.availability('en');
  await flushPromises();
  const commands = runSystem.mock.calls.map(([command]) => command);
  expect(commands.includes('fetchModel')).toBe(expected);
});

test.each([
  ['repeats', 'Chorus:\nHome again'],
  ['omits', 'Home again'],
])(
  'only the continuation is returned when the model %s answerSoFar',
  async (_, text) => {
    mockResponses({ askModel: { kind: 'text', text } });
    const answer = await languageModel.ask({
      prompt: 'Write a chorus.',
      answerSoFar: 'Chorus:\n',
    });
    expect(answer).toEqual({ kind: 'text', text: 'Home again' });
  },
);
