import { PermissionsAndroid } from 'react-native';
import { phone } from '../../../../test/nativeSystem';
import { surfaces } from '../surfaces';

jest.mock('../specs/NativeSystem', () =>
  require('../../../../test/nativeSystem'),
);
jest.mock('react-native', () => ({
  Platform: { OS: 'android', Version: 35 },
  PermissionsAndroid: { request: jest.fn(async () => 'denied') },
}));
jest.mock('@react-native-async-storage/async-storage', () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key),
    setItem: async (key, value) => items.set(key, value),
  };
});

const LIKE = { kind: 'like', songId: 'a', hearted: true };
const settle = () => jest.runAllTimersAsync();

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(phone, { queue: [], ended: [], delayMs: () => 0 });
});

test('check 5: a like from before JavaScript woke stays queued until it has been saved', async () => {
  phone.post(LIKE);
  let saved;
  const handle = jest.fn(() => new Promise(resolve => (saved = resolve)));
  const stop = surfaces.listen(handle);
  await settle();
  expect(handle.mock.calls).toEqual([[LIKE]]);
  expect(phone.queue).toEqual([LIKE]);

  saved();
  await settle();
  expect(phone.queue).toEqual([]);
  stop();
});

test('each action is handled once and in order, across listeners and past a failure', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const handled = [];
  let stop = surfaces.listen(async ({ kind }) => {
    handled.push(`first ${kind}`);
    stop();
    stop = surfaces.listen(async next => handled.push(`second ${next.kind}`));
    throw new Error('The disk is full');
  });
  phone.post(LIKE);
  phone.post({ kind: 'next' });
  await settle();
  phone.post({ kind: 'pause' });
  await settle();
  stop();
  phone.post({ kind: 'play' });
  await settle();
  expect(handled).toEqual(['first like', 'second next', 'second pause']);
  expect(phone.queue).toEqual([{ kind: 'play' }]);
  warn.mockRestore();
});

test('a slow command does not undo the one after it', async () => {
  phone.delayMs = ({ awake }) => (awake ? 100 : 0);
  surfaces.keepAwake(true);
  surfaces.keepAwake(false);
  await settle();
  expect(phone.ended.at(-1)).toEqual(['keepAwake', { awake: false }]);
});

test('Android is asked about notifications once, and only when there is one to show', async () => {
  surfaces.showProgress(null);
  await settle();
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
  surfaces.showProgress({ percent: 1 });
  surfaces.showProgress({ percent: 2 });
  await settle();
  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(1);
});

test('suspension is delayed for as long as the checkpoint takes', async () => {
  let saved;
  const finishing = surfaces.finishFirst(
    new Promise(resolve => (saved = resolve)),
  );
  await settle();
  expect(phone.ended).toEqual([]);
  saved();
  await finishing;
  expect(phone.ended).toEqual([['delaySuspension', {}]]);
});
