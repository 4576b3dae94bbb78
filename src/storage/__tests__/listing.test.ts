import fc from 'fast-check';
import { aPlaylist, openShelves } from '../../../test/shelves';
import { MOST_PLAYED_SONGS, playlistListing } from '../listing';

const smart = rules => playlistListing(aPlaylist({ smart: true, rules }));

test('a group is one row: its newest version that passes the filters', async () => {
  const { add, ids, library } = await openShelves();
  const first = await add('first', { hearted: true });
  await add('other');
  await add('second', { parent: first });

  expect(await library.listSongs()).toMatchObject([
    { id: 'second', versionCount: 2, hearted: false },
    { id: 'other', versionCount: 1 },
  ]);
  expect(await ids({ hearted: true })).toEqual(['first']);
});

test('titles sort as in an index', async () => {
  const { add, ids } = await openShelves();
  const titles = [
    'apple',
    '“Banana”',
    '¿Dónde?',
    'Été',
    'Eve',
    'take 2',
    'Take 10',
    'Zebra',
    '海',
  ];
  for (const index of [4, 8, 0, 6, 2, 7, 3, 5, 1]) {
    await add(titles[index]);
  }
  expect(await ids({ sort: 'title' })).toEqual(titles);
});

test('filters narrow each other: every tag, and any of the formats', async () => {
  const { add, ids, tags } = await openShelves();
  await add('a', { format: 'lullaby', hearted: true });
  await add('b', { format: 'jingle15' });
  await add('c', { hearted: true });
  await Promise.all(['a', 'b', 'c'].map(id => tags.add(id, 'home')));
  await Promise.all(['b', 'c'].map(id => tags.add(id, 'work')));
  const [home, work] = (await tags.list()).map(({ id }) => id);

  expect(await ids({ tagIds: [home, work] })).toEqual(['c', 'b']);
  expect(await ids({ formats: ['lullaby', 'jingle15'] })).toEqual(['b', 'a']);
  expect(await ids({ tagIds: [work], hearted: true })).toEqual(['c']);
  expect(await ids({ tagIds: [work], formats: ['lullaby'] })).toEqual([]);
});

test('found songs keep their order, a group shows its best version, and filters and playlists still apply', async () => {
  const { add, ids, playlists } = await openShelves();
  const old = await add('old');
  await add('new', { parent: old });
  await add('liked', { hearted: true });
  await add('unfound');
  await playlists.save(aPlaylist(), ['new', 'unfound', 'liked']);
  const among = ['old', 'deleted', 'liked', 'new'];

  expect(await ids({ among, sort: 'title' })).toEqual(['old', 'liked']);
  expect(await ids({ among, hearted: true })).toEqual(['liked']);
  expect(await ids({ among, playlistId: 'list' })).toEqual(['liked', 'new']);
  expect(await ids({ among: [] })).toEqual([]);
});

test('plays add up over a group, and are not read while listens are switched off', async () => {
  const { add, ids, stores } = await openShelves();
  const a = await add('a', { playCount: 3 });
  await add('a2', { parent: a, playCount: 3 });
  await add('b', { playCount: 5, hearted: true });
  await add('c', { hearted: true });

  expect(await ids({ sort: 'plays' })).toEqual(['a2', 'b', 'c']);
  expect(await ids(smart({ mostPlayed: true }))).toEqual(['a2', 'b']);
  expect(await ids(smart({ mostPlayed: true, hearted: true }))).toEqual(['b']);

  await stores.database.write([
    ["INSERT INTO signals VALUES ('listen', 0, 0)"],
  ]);
  expect(await ids({ sort: 'plays' })).toEqual(['c', 'b', 'a2']);
  expect(await ids(smart({ mostPlayed: true }))).toEqual([]);
  expect(await ids(smart({ hearted: true }))).toEqual(['c', 'b']);
});

test('pages of any size add up to the whole list, and only the top songs are most played', async () => {
  const { add, ids, library } = await openShelves();
  for (let index = 0; index < 40; index++) {
    await add(`song${index}`, {
      title: `T${index % 3}`,
      playCount: index % 8,
      createdAt: index % 2,
    });
  }
  const top = await library.listSongs(smart({ mostPlayed: true }));
  expect(top).toHaveLength(MOST_PLAYED_SONGS);
  expect(top.at(-1).playCount).toBe(3);

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('date', 'title', 'plays'),
      fc.integer({ min: 1, max: 45 }),
      async (sort, limit) => {
        const paged = [];
        for (let offset = 0; offset < 40; offset += limit) {
          const { songs, total } = await library.listPage(
            { sort },
            { offset, limit },
          );
          expect(total).toBe(40);
          paged.push(...songs.map(({ id }) => id));
        }
        expect(paged).toEqual(await ids({ sort }));
      },
    ),
    { seed: 7, numRuns: 15 },
  );
});
