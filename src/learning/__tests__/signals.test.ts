import { openDatabase } from '../../../desktop/database';
import { newFolder } from '../../../test/folders';
import { seedLibrary } from '../../../test/seedLibrary';
import { sound } from '../../../test/tracks';
import { player, reports, usePlayer } from '../../player/playerStore';
import { openSignals, SIGNAL_KINDS } from '../../storage/signals';
import { recordListens } from '../listens';

const CHOICES = {
  style: 'ska',
  mood: 'sad',
  singer: 'wren',
  quality: 'light',
  format: 'full',
};
let database, signals, long, short, stop;

const secondsPlayed = async () =>
  (await database.select('SELECT * FROM listens')).map(
    row => row.secondsPlayed,
  );
const playCounts = async () =>
  (await database.select('SELECT * FROM songs ORDER BY rowid')).map(
    row => row.playCount,
  );
const learned = async () =>
  (await signals.read()).choices.map(({ value }) => value);

beforeAll(async () => {
  const home = newFolder();
  [long, short] = await seedLibrary(home, [
    { durationSec: 200 },
    { durationSec: 15 },
  ]);
  database = openDatabase(home);
  signals = openSignals(database);
  jest.useFakeTimers();
});

beforeEach(async () => {
  for (const kind of SIGNAL_KINDS) {
    await signals.forget(kind);
    await signals.setEnabled(kind, true);
  }
  usePlayer.setState(usePlayer.getInitialState());
  stop = recordListens(signals, () => {});
});

afterEach(() => stop());

test('a listen counts at 30 seconds, once however it is paused, and keeps its whole length', async () => {
  player.play(long);
  sound(29.75);
  expect(await secondsPlayed()).toEqual([]);
  sound(10.25);
  expect(await secondsPlayed()).toEqual([30]);
  player.pause();
  player.resume();
  sound(40);
  player.play(short);
  expect(await secondsPlayed()).toEqual([80]);
  expect(await playCounts()).toEqual([1, 0]);
});

test('half of a short song counts, each time it is played', async () => {
  for (const seconds of [15, 7, 8]) {
    jest.advanceTimersByTime(20_000);
    player.play(short);
    sound(seconds);
    reports.ended();
  }
  expect(await secondsPlayed()).toEqual([15, 8]);
  expect(await playCounts()).toEqual([0, 2]);
});

test('skipping through a song, or playing its lines alone, is no listen', async () => {
  player.play(long);
  for (let at = 0; at < 200; at += 10) {
    player.seek(at);
    sound(1);
    player.playPart(long, at, at + 5);
    sound(5);
  }
  expect(await secondsPlayed()).toEqual([]);
});

test('a listen that is forgotten while its song plays stays forgotten', async () => {
  player.play(long);
  sound(35);
  await signals.forget('listen');
  sound(35);
  player.pause();
  expect(await secondsPlayed()).toEqual([]);
  expect(await playCounts()).toEqual([0, 0]);
});

test('listens that are switched off are neither written nor read', async () => {
  player.play(short);
  sound(10);
  await signals.setEnabled('listen', false);
  player.play(long);
  sound(40);
  expect(await playCounts()).toEqual([0, 1]);
  expect(await signals.countListens()).toBe(0);
  await signals.setEnabled('listen', true);
  expect(await signals.countListens()).toBe(1);
});

test('the most used choice comes first, and of equals the latest', async () => {
  const styles = ['ska', 'ska', 'folk', 'tango'];
  for (const style of styles) {
    jest.advanceTimersByTime(1000);
    await signals.noteChoices({ ...CHOICES, style });
  }
  expect((await learned()).filter(value => styles.includes(value))).toEqual([
    'ska',
    'tango',
    'folk',
  ]);
});

test.each([
  ['style', ['full', 'light', 'sad', 'wren']],
  ['sound', ['full', 'ska']],
  ['format', ['light', 'sad', 'ska', 'wren']],
])(
  'the %s signal, switched off, is neither read nor written',
  async (kind, others) => {
    await signals.noteChoices(CHOICES);
    await signals.setEnabled(kind, false);
    expect((await learned()).sort()).toEqual(others);

    await signals.forget(kind);
    await signals.noteChoices(CHOICES);
    await signals.setEnabled(kind, true);
    expect((await learned()).sort()).toEqual(others);
  },
);
