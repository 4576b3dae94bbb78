import fc from 'fast-check';
import { newFolder } from '../../../test/folders';
import { seedLibrary } from '../../../test/seedLibrary';
import { servicesAt } from '../../../test/services';

const SONGS = [
  { title: 'Low Tide', lines: ['The waves are breaking on the shore'] },
  { title: 'Café Crème', lines: ['Mon cœur, l’amour est là'] },
  { title: 'Nights', styleId: 'hip-hop', lines: ['I don’t sleep at the café'] },
  { title: '月光', lines: ['我們在海邊唱歌'] },
  { title: 'ひとりごと', lines: ['ギターを弾いて歌う夜'] },
  { title: '노래', lines: ['너를 사랑해요'] },
  { title: `100% "Bob's" _x_ OR 1=1; --`, lines: ['Die Straße ist leer'] },
  { title: '🎂🎈', lines: ['La la la'] },
];
const home = newFolder();
let services;
let songs;

beforeAll(async () => {
  songs = await seedLibrary(home, SONGS);
  services = await servicesAt(home);
});

async function find(query, list = 'byWords') {
  const found = await services.search.find(query);
  return found[list].map(id => songs.findIndex(song => song.id === id));
}

test.each([
  ['LOW tide', [0]],
  ['shore wav', [0]],
  ['aves', []],
  ['cafe', [1, 2]],
  ['cre\u0300me', [1]],
  ['coeur amour', [1]],
  ['hiphop', [2]],
  ['hip hop', [2]],
  ['dont', [2]],
  ["don't", [2]],
  ['海边', [3]],
  ['海歌', []],
  ['ぎたー', [4]],
  ['ｷﾞﾀｰ', [4]],
  ['사랑', [5]],
  ['strasse', [6]],
  [SONGS[6].title, [6]],
  ['%', [6]],
  ['"', [6]],
  ['*', []],
  [' 🎂 ', [7]],
  ['tide OR nights', []],
  ['l_w', []],
  ['   ', []],
])('%j finds songs %j by their words', async (query, expected) => {
  expect(await find(query)).toEqual(expected);
});

test('"ocean" finds a song of waves and a shore, and one of the sea in Chinese', async () => {
  expect(await find('ocean')).toEqual([]);
  expect(await find('ocean', 'byMeaning')).toEqual([0, 3]);
});

test.each(['mortgage', 'zxqvk'])('%j is near to no song', async query => {
  expect(await find(query, 'byMeaning')).toEqual([]);
});

test('any text is a query, and lists no song twice', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary', maxLength: 300 }),
      async text => {
        const { byWords, byMeaning } = await services.search.find(
          `${text} shore`,
        );
        return (
          new Set([...byWords, ...byMeaning]).size ===
          byWords.length + byMeaning.length
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('a renamed song is found by its new title only', async () => {
  await services.library.rename(songs[0].groupId, 'Driftwood');
  expect([await find('driftwood'), await find('low')]).toEqual([[0], []]);
});
