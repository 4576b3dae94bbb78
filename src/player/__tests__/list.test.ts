import fc from 'fast-check';
import { aTrack, sound } from '../../../test/tracks';
import { player, reports, usePlayer } from '../playerStore';

const LIST = ['a', 'b', 'c'].map(id => aTrack(id));
const state = usePlayer.getState;
const now = () => `${state().track?.id} ${state().status}`;
const listed = () => state().queue.map(({ id }) => id);

function start() {
  usePlayer.setState(usePlayer.getInitialState());
  player.playList(LIST, 1);
}

beforeEach(() => {
  jest.useFakeTimers();
  start();
});

test('the next song follows with no timer, and the list stops at its end', () => {
  reports.ended();
  expect(now()).toBe('c playing');
  expect(jest.getTimerCount()).toBe(0);
  reports.ended();
  expect(now()).toBe('c paused');
});

test('Previous goes to the start of the song, and from there to the song before', () => {
  sound(10);
  player.previous();
  expect([now(), state().jump]).toEqual(['b playing', { seconds: 0 }]);
  player.previous();
  player.previous();
  expect(now()).toBe('a playing');
});

test.each([
  ['work on the song', () => usePlayer.setState({ stays: 1 })],
  ['a last line played alone', () => player.playPart(LIST[1], 55, 61)],
  ['a jump to the end while paused', () => player.pause()],
])('%s does not lead to the next song', (_, act) => {
  act();
  reports.ended();
  expect(now()).toBe('b paused');
});

test('another version keeps the list, and another song ends it', () => {
  player.play(aTrack('b2', { groupId: 'b' }));
  expect(listed()).toEqual(['a', 'b2', 'c']);
  player.load(aTrack('z'));
  expect([now(), listed()]).toEqual(['z paused', ['z']]);
});

test('a song that is compressed carries on from the same place', () => {
  sound(12);
  player.replace('b', aTrack('b', { audioPath: 'b.m4a' }));
  expect(state()).toMatchObject({
    track: { audioPath: 'b.m4a' },
    status: 'playing',
    jump: { seconds: 12 },
    heardSec: 12,
  });
});

test('deleted songs leave the list, and the last one unloads the player', () => {
  sound(12);
  player.replace('a', undefined);
  expect([now(), state().positionSec]).toEqual(['b playing', 12]);
  player.pause();
  player.replace('b', undefined);
  expect(now()).toBe('c paused');
  player.replace('c', undefined);
  expect(state().track).toBeNull();
});

test('only a second try at a failed file opens a new loudspeaker', () => {
  reports.failed();
  player.resume();
  expect([now(), state().retries]).toEqual(['b playing', 1]);
  reports.failed();
  player.next();
  expect([now(), state().retries]).toEqual(['c playing', 1]);
});

test('whatever is pressed, the track is the list’s, and no deleted song comes back', () => {
  const { next, previous, pause, resume } = player;
  const steps = fc.constantFrom(
    ...[next, previous, pause, resume, reports.ended, () => sound(5)],
    ...['a', 'b', 'c'],
  );
  fc.assert(
    fc.property(fc.array(steps, { maxLength: 30 }), taken => {
      start();
      const deleted = [];
      for (const step of taken) {
        if (typeof step === 'string') {
          deleted.push(step);
          player.replace(step, undefined);
        } else {
          step();
        }
        const { track, queue, index } = state();
        expect(track).toBe(queue[index] ?? null);
        expect(deleted).not.toContain(track?.id);
        expect(now()).not.toBe('undefined playing');
      }
    }),
    { seed: 7 },
  );
});
