import fc from 'fast-check';
import { aPlaylist, openShelves } from '../../../test/shelves';

const HOSTILE = [
  "'",
  '"',
  '%',
  '_',
  '/',
  '\\',
  '?',
  '$.title',
  '{"a":1}',
  'null',
  '007',
  '../',
  '*',
  '--',
  ' OR 1',
  ';DROP',
  '{{x}}',
  '海',
  '🎉',
];

test('a title, tag or playlist name stays the text that was typed', async () => {
  const { add, library, tags, playlists } = await openShelves();
  await add('song');
  const bystander = await add('bystander');
  const texts = fc
    .array(fc.constantFrom(...HOSTILE), { minLength: 1, maxLength: 4 })
    .map(parts => parts.join('').trim());
  await fc.assert(
    fc.asyncProperty(texts, async name => {
      await library.rename('song', name);
      await tags.add('song', name);
      await playlists.save(aPlaylist({ name }), ['song']);

      expect(await library.getSong('song')).toMatchObject({
        title: name,
        score: { title: name },
      });
      expect(await tags.namesOn('song')).toEqual([name]);
      expect(await playlists.list()).toMatchObject([{ name }]);
      expect(await library.getSong('bystander')).toMatchObject(bystander);
      await tags.remove('song', name);
    }),
    { seed: 7, numRuns: 60, examples: [["'); DROP TABLE songs; --"]] },
  );
});

test.each([
  [' \n\u200b\u0000', 'library.names.empty'],
  ['la '.repeat(50), 'library.names.tooLong'],
])(
  'a name that won’t do is refused, and changes nothing',
  async (name, key) => {
    const { add, library, tags, playlists } = await openShelves();
    await add('song');

    await expect(library.rename('song', name)).rejects.toMatchObject({ key });
    await expect(tags.add('song', name)).rejects.toMatchObject({ key });
    await expect(playlists.save(aPlaylist({ name }), [])).rejects.toMatchObject(
      { key },
    );
    expect(await library.listSongs()).toMatchObject([{ title: 'song' }]);
    expect([...(await tags.list()), ...(await playlists.list())]).toEqual([]);
  },
);

test('a tag is the same however it is typed, and ends with its last song', async () => {
  const { add, tags } = await openShelves();
  await add('a');
  await add('b');
  await Promise.all([
    tags.add('a', 'Café days'),
    tags.add('b', ' CAFE\u0301\u00a0 days\n'),
  ]);
  expect(await tags.list()).toMatchObject([{ name: 'Café days' }]);

  await tags.remove('a', 'Café days');
  expect(await tags.namesOn('b')).toEqual(['Café days']);
  await tags.remove('b', 'Café days');
  expect(await tags.list()).toEqual([]);
});

test('a new title and tag reach every version, even one that is still being made', async () => {
  const { add, begin, ids, library, tags } = await openShelves();
  const first = await add('first');
  await add('second', { parent: first });
  await add('middle');
  const job = await begin('third', { parent: first });

  await library.rename('first', 'Zebra');
  await tags.add('first', 'zoo');
  await job.finish();

  for (const id of ['first', 'second', 'third']) {
    expect(await library.getSong(id)).toMatchObject({
      title: 'Zebra',
      score: { title: 'Zebra' },
    });
    expect(await tags.namesOn(id)).toEqual(['zoo']);
  }
  expect(await ids({ sort: 'title' })).toEqual(['middle', 'third']);
});
