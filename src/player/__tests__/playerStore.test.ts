import { aTrack } from '../../../test/tracks';
import { player, reports, usePlayer } from '../playerStore';

const TRACK = aTrack('a');

function positionAfter(milliseconds) {
  jest.advanceTimersByTime(milliseconds);
  reports.tick();
  return usePlayer.getState().positionSec;
}

beforeEach(() => {
  jest.useFakeTimers();
  usePlayer.setState(usePlayer.getInitialState());
  player.play(TRACK);
});

test('the position waits for the sound, runs on between reports, and stops if they stop', () => {
  expect(positionAfter(2000)).toBe(0);
  reports.position(0.25);
  expect(positionAfter(100)).toBeCloseTo(0.35);
  expect(positionAfter(10_000)).toBeLessThan(1);
});

test('a slightly late report does not move the words back', () => {
  reports.position(0.25);
  const shown = positionAfter(250);
  reports.position(0.45);
  expect(positionAfter(0)).toBe(shown);
});

test('a report from before a jump is ignored', () => {
  player.seek(30);
  reports.position(0.5);
  expect(positionAfter(100)).toBe(30);
  reports.position(30.1);
  expect(positionAfter(100)).toBeCloseTo(30.2);
});

test('a finger holds the position while the sound goes on', () => {
  player.scrub(40);
  positionAfter(5000);
  reports.position(5);
  expect(positionAfter(100)).toBe(40);
  expect(usePlayer.getState().jump).toBeNull();
});

test('a song that has ended plays again from its start', () => {
  reports.ended();
  expect(usePlayer.getState()).toMatchObject({
    status: 'paused',
    positionSec: 60,
  });
  player.play(TRACK);
  expect(usePlayer.getState()).toMatchObject({
    status: 'playing',
    jump: { seconds: 0 },
  });
});

test('a part stops at its end, and playing on goes past it', () => {
  player.playPart(TRACK, 10, 10.3);
  reports.position(10);
  expect(positionAfter(500)).toBe(10.3);
  expect(usePlayer.getState().status).toBe('paused');

  player.play(TRACK);
  reports.position(10.5);
  expect(usePlayer.getState()).toMatchObject({
    status: 'playing',
    positionSec: 10.5,
  });
});
