import fc from 'fast-check';
import { openDatabase } from '../../../desktop/database';
import { filesUnder } from '../../../test/folders';
import { aPlaylist, openShelves } from '../../../test/shelves';
import { deleteSongs } from '../deletion';
import { openJobRecords } from '../jobRecords';

/** The stores of a process that dies at a step: within a transaction, after one, or half way through a folder. */
function dyingAt(step, { database, files }) {
  const life = { left: step };
  const live = () => {
    if (--life.left < 0) {
      throw new Error('Killed');
    }
  };
  const stores = {
    database: {
      select: database.select,
      async write(statements) {
        live();
        life.left--;
        await database.write(
          life.left < 0 ? [...statements, ['SELECT killed']] : statements,
        );
        live();
      },
    },
    files: {
      async remove(folder) {
        for (const name of await files.list(folder)) {
          live();
          await files.remove(`${folder}/${name}`);
        }
        live();
        await files.remove(folder);
      },
    },
  };
  return { stores, died: () => life.left < 0 };
}

const libraries = fc.record({
  versions: fc.integer({ min: 1, max: 3 }),
  doomed: fc.uniqueArray(fc.nat(2), { minLength: 1 }),
});

test('a kill at any step of a deletion leaves every remaining song whole, and no orphan', async () => {
  await fc.assert(
    fc.asyncProperty(libraries, async ({ versions, doomed }) => {
      for (let step = 0, died = true; died; step++) {
        const { add, home, library, stores } = await openShelves();
        const group = [await add('v0')];
        while (group.length < versions) {
          group.push(await add(`v${group.length}`, { parent: group.at(-1) }));
        }
        const all = [...group, await add('other')].map(({ id }) => id);
        const ids = doomed.map(index => all[index % versions]);
        const dying = dyingAt(step, stores);

        await deleteSongs(dying.stores, ids).catch(() => {});
        died = dying.died();
        const database = openDatabase(home);
        if (died) {
          await openJobRecords({ ...stores, database }).reopen();
        }

        const left = (
          await database.select('SELECT id FROM songs ORDER BY rowid')
        ).map(({ id }) => id);
        const spared = all.filter(id => !ids.includes(id));
        expect(died ? [all, spared] : [spared]).toContainEqual(left);
        const wanted = new Set();
        for (const id of left) {
          const { audioPath, coverPath, sourceId } = await library.getSong(id);
          const { mediaPath } = await library.getSource(sourceId);
          wanted.add(audioPath).add(coverPath).add(mediaPath);
        }
        expect(filesUnder(home).filter(name => name.includes('/'))).toEqual(
          [...wanted].sort(),
        );
      }
    }),
    {
      seed: 7,
      numRuns: 6,
      examples: [
        [{ versions: 3, doomed: [0] }],
        [{ versions: 3, doomed: [0, 1, 2] }],
      ],
    },
  );
});

test('deleting a whole song leaves nothing of it in any table', async () => {
  const { add, stores, tags, playlists } = await openShelves();
  await add('b', { parent: await add('a') });
  await tags.add('a', 'secret');
  await playlists.save(aPlaylist(), ['a']);
  await stores.database.write([["INSERT INTO listens VALUES ('a', 0, 20)"]]);

  await deleteSongs(stores, ['a', 'b']);

  for (const table of [
    'songs',
    'scores',
    'sources',
    'tags',
    'songTags',
    'playlistSongs',
    'listens',
    'trash',
  ]) {
    expect(await stores.database.select(`SELECT * FROM ${table}`)).toEqual([]);
  }
});

test('a deleted version leaves its place in a playlist to the newest that remains', async () => {
  const { add, ids, stores, playlists } = await openShelves();
  const a = await add('a');
  await add('a2', { parent: a });
  await add('a3', { parent: a });
  await add('b');
  await playlists.save(aPlaylist(), ['a', 'b']);
  await playlists.save(aPlaylist({ id: 'both', name: 'Both' }), [
    'a',
    'b',
    'a3',
  ]);

  await deleteSongs(stores, ['a']);

  expect(await ids({ playlistId: 'list' })).toEqual(['a3', 'b']);
  expect(await ids({ playlistId: 'both' })).toEqual(['b', 'a3']);
});

test('the parent of an unfinished job is kept until that job ends', async () => {
  const { add, begin, home, library, stores } = await openShelves();
  const a = await add('a');
  const job = await begin('a3', { parent: await add('a2', { parent: a }) });
  const before = filesUnder(home);

  await expect(deleteSongs(stores, ['a', 'a2'])).rejects.toMatchObject({
    key: 'library.deleting.inUse',
  });
  expect(await library.listVersions('a')).toHaveLength(2);
  expect(filesUnder(home)).toEqual(before);

  await deleteSongs(stores, ['a']);
  await job.finish();
  await deleteSongs(stores, ['a2']);
  expect(await library.listVersions('a')).toMatchObject([
    { id: 'a3', parentId: null },
  ]);
  expect(filesUnder(home)).toContain('sources/a/photo.jpg');
});
