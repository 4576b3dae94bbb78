import path from 'node:path';
import { openEngine } from '../../../desktop/engine';
import { openFiles } from '../../../desktop/files';
import { newFolder } from '../../../test/folders';
import { measureLoudness } from '../../../test/sound';
import { MOODS } from '../../music/score/proposal';
import { secondsAt } from '../../music/score/time';
import { VOICES } from '../../music/singer/voices';
import { STYLES } from '../../music/styles/catalogue';
import { COUPLETS } from '../couplets';
import { composeExcerpt, singerExcerpt, styleExcerpt } from '../excerpts';
import { openRecordings } from '../recordings';

const { signal } = new AbortController();
const linesOf = score => score.sections.flatMap(section => section.lines);
const lightly = styleId => ({ ...singerExcerpt(VOICES[0]), styleId });

function aStudio(mostKept) {
  const home = newFolder();
  const engine = openEngine(home);
  const files = openFiles(home);
  const mix = jest.spyOn(engine, 'mix');
  return {
    home,
    engine,
    files,
    mix,
    ...openRecordings({ engine, files }, mostKept),
  };
}

test.each(VOICES)(
  '$id starts at once on the couplet of their language',
  async voice => {
    const score = await composeExcerpt(singerExcerpt(voice));
    const lines = linesOf(score);
    expect(score.voiceId).toBe(voice.id);
    expect(lines.slice(0, 2).map(line => line.text)).toEqual(
      COUPLETS[voice.language],
    );
    expect(secondsAt(score, lines[0].notes[0].beat)).toBeLessThan(3);
  },
);

test('every style has an excerpt, which is rapped if its verses are', async () => {
  for (const [index, { id, melody }] of STYLES.entries()) {
    const mood = index % 2 ? 'sad' : MOODS[(index / 2) % MOODS.length];
    const score = await composeExcerpt(
      styleExcerpt(id, { mood, language: 'en' }),
    );
    expect([score.styleId, !!linesOf(score)[0].spoken]).toEqual([
      id,
      !!melody.rap,
    ]);
  }
});

test('an excerpt is as loud as a song, and is made only once', async () => {
  const { home, mix, pathOf } = aStudio();
  const paths = await Promise.all(
    [1, 2].map(() => pathOf(lightly('ska'), signal)),
  );
  expect(paths[1]).toBe(paths[0]);
  expect(mix).toHaveBeenCalledTimes(1);
  expect(
    Math.abs(measureLoudness(path.join(home, paths[0])).lufs + 14),
  ).toBeLessThan(1);
});

test('only the excerpts heard last are kept, and none from an earlier run', async () => {
  const { files, pathOf } = aStudio(2);
  await files.makeFolder('auditions');
  await files.writeText('auditions/old.flac', '');
  const paths = [];
  for (const id of ['ska', 'folk', 'ska', 'waltz']) {
    paths.push(await pathOf(lightly(id), signal));
  }
  expect((await files.list('auditions')).sort()).toEqual(
    paths
      .slice(2)
      .map(file => path.basename(file))
      .sort(),
  );
});

test('an excerpt that is dropped halfway leaves nothing, and can be asked for again', async () => {
  const { engine, files, mix, pathOf } = aStudio();
  const wish = new AbortController();
  jest.spyOn(engine, 'sing').mockImplementationOnce(async () => wish.abort());
  await expect(pathOf(lightly('ska'), wish.signal)).rejects.toThrow();
  expect(await files.list('auditions')).toEqual([]);
  await pathOf(lightly('ska'), signal);
  expect(mix).toHaveBeenCalledTimes(1);
});
