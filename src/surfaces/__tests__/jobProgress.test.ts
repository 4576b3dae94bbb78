import { createStore } from 'zustand/vanilla';
import { showJobs } from '../jobProgress';

let store, shown;

function change(id, changes) {
  store.setState(({ jobs }) => ({
    jobs: {
      ...jobs,
      [id]: {
        order: { proposal: { title: id } },
        stage: 'composing',
        progress: 0,
        ...jobs[id],
        ...changes,
      },
    },
  }));
}

beforeEach(() => {
  jest.useFakeTimers();
  store = createStore(() => ({ jobs: {} }));
  shown = [];
  showJobs({ showProgress: progress => shown.push(progress) }, store);
});

test('a launch clears what was left showing, and offers no job that a crash cut off', () => {
  change('Kettle', { state: 'paused', cutOff: true });
  expect(shown).toEqual([null]);
});

test('progress is shown once a second, and a pause at once', () => {
  change('Kettle', { state: 'running', stage: 'singing' });
  for (let step = 1; step <= 25; step++) {
    jest.advanceTimersByTime(100);
    change('Kettle', { progress: step / 100 });
  }
  change('Kettle', { state: 'paused' });
  expect(shown.slice(1).map(({ percent }) => percent)).toEqual([0, 10, 20, 25]);
  expect(shown.at(-2).status).toBe('Singing the words');
  expect(shown.at(-1)).toEqual({
    title: 'Kettle',
    status: 'Paused. Open Linnet to carry on.',
    percent: 25,
    paused: true,
  });
});

test.each(['done', 'failed', 'cancelled'])(
  'a job that is %s gives way to the next, and the last to nothing',
  state => {
    change('Kettle', { state: 'running' });
    change('Harbour', { state: 'queued' });
    change('Kettle', { state });
    change('Harbour', { state });
    expect(shown.map(progress => progress?.title ?? null)).toEqual([
      null,
      'Kettle',
      'Harbour',
      null,
    ]);
  },
);
