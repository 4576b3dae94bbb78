import { aPlaylist, openShelves } from '../../../test/shelves';
import { SUGGESTED, switchSuggested } from '../../library/playlists/suggested';

const LIST = { playlistId: 'list' };

test('a playlist holds the very versions that were put in it, once each and in order', async () => {
  const { add, ids, playlists } = await openShelves();
  const a = await add('a');
  await add('a2', { parent: a });
  await add('b');

  await playlists.save(aPlaylist(), ['b', 'deleted', 'a']);
  await playlists.addSong('list', 'a2');
  await playlists.addSong('list', 'b');
  expect(await ids(LIST)).toEqual(['b', 'a', 'a2']);

  await playlists.removeSong('list', 'b');
  expect(await playlists.idsHolding('b')).toEqual([]);
  await playlists.addSong('list', 'b');
  expect(await ids(LIST)).toEqual(['a', 'a2', 'b']);

  await playlists.save(aPlaylist(), ['a2', 'a']);
  expect(await playlists.chosenSongs('list')).toMatchObject([
    { id: 'a2' },
    { id: 'a' },
  ]);

  await playlists.remove('list');
  expect(await playlists.list()).toEqual([]);
  expect(await ids()).toEqual(['b', 'a2']);
});

test('a name that is taken is refused, and a renamed playlist keeps its place', async () => {
  const { playlists } = await openShelves();
  await playlists.save(aPlaylist(), []);
  await playlists.save(aPlaylist({ id: 'other', name: 'Morning' }), []);

  await expect(
    playlists.save(aPlaylist({ name: ' morning' }), []),
  ).rejects.toMatchObject({ key: 'playlists.nameTaken' });
  await playlists.save(aPlaylist({ name: 'Night' }), []);
  expect(await playlists.list()).toMatchObject([
    { name: 'Night' },
    { name: 'Morning' },
  ]);
});

test('switching off a suggested playlist loses no song that was put in it', async () => {
  const { add, ids, playlists } = await openShelves();
  await add('a');
  for (const suggested of SUGGESTED) {
    await switchSuggested(playlists, suggested, true);
  }
  await playlists.addSong('mostPlayed', 'a');

  for (const suggested of SUGGESTED) {
    await switchSuggested(playlists, suggested, false);
  }
  expect(await playlists.list()).toMatchObject([
    { name: 'Most played', smart: false },
  ]);
  expect(await ids({ playlistId: 'mostPlayed' })).toEqual(['a']);
});
