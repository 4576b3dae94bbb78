import fc from 'fast-check';
import { aTrack, sound } from '../../../test/tracks';
import { hasNext, player, reports, usePlayer } from '../../player/playerStore';
import { showPlayer } from '../nowPlaying';
import { controlPlayer } from '../remoteControl';

const LIST = ['a', 'b', 'c'].map(id =>
  aTrack(id, {
    title: `Song ${id}`,
    styleId: 'folk',
    coverPath: `${id}.jpg`,
    hearted: false,
  }),
);
let shown, stop;
const press = (...kinds) => kinds.forEach(kind => controlPlayer({ kind }));

beforeEach(() => {
  jest.useFakeTimers();
  usePlayer.setState(usePlayer.getInitialState());
  shown = [];
  stop = showPlayer({
    surfaces: { showPlaying: song => shown.push(song) },
    files: { uri: path => `file:///${path}` },
  });
  player.playList(LIST, 0);
});
afterEach(() => stop());

test('the lock screen hears of changes, and not of time passing', () => {
  expect(shown.at(-1)).toEqual({
    songId: 'a',
    title: 'Song a',
    subtitle: 'Folk',
    coverUri: 'file:///a.jpg',
    durationSec: 60,
    positionSec: 0,
    playing: true,
    hasNext: true,
    hearted: false,
  });
  sound(1);
  const count = shown.length;
  sound(20);
  expect(shown).toHaveLength(count);

  player.replace('a', { ...LIST[0], hearted: true });
  expect(shown.at(-1)).toMatchObject({ hearted: true, positionSec: 21 });
  stop();
  expect(shown.at(-1)).toBeNull();
});

test('the lock screen is never empty between two songs, which would end Android’s service', () => {
  shown.length = 0;
  reports.ended();
  press('next');
  expect(shown.map(song => song?.songId)).toEqual(['b', 'c']);
});

test('after any presses, and with no timer, it shows what the player is doing', () => {
  const action = fc.oneof(
    fc.record({
      kind: fc.constantFrom(
        ...['play', 'pause', 'next', 'previous', 'interrupted', 'mayResume'],
      ),
    }),
    fc.record({
      kind: fc.constant('seek'),
      seconds: fc.integer({ min: -10, max: 100 }),
    }),
  );
  fc.assert(
    fc.property(fc.array(action), actions => {
      actions.forEach(controlPlayer);
      const state = usePlayer.getState();
      expect(shown.at(-1)).toMatchObject({
        songId: state.track.id,
        playing: state.status === 'playing',
        positionSec: state.positionSec,
        hasNext: hasNext(state),
      });
      expect(jest.getTimerCount()).toBe(0);
    }),
    { seed: 1 },
  );
});

test.each([
  [['interrupted'], false],
  [['interrupted', 'mayResume'], true],
  [['interrupted', 'interrupted', 'mayResume'], true],
  [['pause', 'interrupted', 'mayResume'], false],
  [['interrupted', 'pause', 'mayResume'], false],
])('after %j, playing is %s', (kinds, playing) => {
  press(...kinds);
  expect(shown.at(-1).playing).toBe(playing);
});

test('a song that was paused in the app stays paused after a later call', () => {
  press('interrupted');
  player.resume();
  player.pause();
  press('interrupted', 'mayResume');
  expect(shown.at(-1).playing).toBe(false);
});
