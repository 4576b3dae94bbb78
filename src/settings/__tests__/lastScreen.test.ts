import { screensToReopen } from '../lastScreen';

const library = {
  getSong: id =>
    id === 'kept' ? Promise.resolve({ id }) : Promise.reject(new Error('gone')),
};
const song = (songId, more = {}) => ({
  name: 'Song',
  params: { songId, ...more },
});

test('a song reopens in silence, without the editor that was over it', async () => {
  const saved = [
    song('kept', { notebook: true, line: 2 }),
    { name: 'EditLine' },
  ];
  expect(await screensToReopen(saved, library, false)).toEqual([
    { name: 'Home' },
    song('kept', { notebook: true, quiet: true }),
  ]);
});

test('a deleted song is not reopened', async () => {
  expect(await screensToReopen([song('gone')], library, false)).toEqual([
    { name: 'Home' },
  ]);
});

test.each([
  ['Settings Terms', false, 'Home Settings Terms'],
  ['Create Camera', true, 'Home Create'],
  ['Create', false, 'Home'],
  ['Generating', true, 'Home'],
])('%s, with a draft: %s, reopens as %s', async (names, hasDraft, wanted) => {
  const saved = names.split(' ').map(name => ({ name }));
  const screens = await screensToReopen(saved, library, hasDraft);
  expect(screens.map(({ name }) => name).join(' ')).toBe(wanted);
});
