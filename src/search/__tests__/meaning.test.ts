import { newFolder } from '../../../test/folders';
import { seedLibrary } from '../../../test/seedLibrary';
import { servicesAt } from '../../../test/services';
import { deleteSongs } from '../../storage/deletion';

const SEA = { title: 'One', lines: ['The sea, the waves and the shore'] };
const SAILING = { title: 'Two', lines: ['A sailor waits for the tide'] };
const BREAD = { title: 'Three', lines: ['Bread'] };

async function startWithSongs(songs) {
  const home = newFolder();
  await seedLibrary(home, songs);
  const services = await servicesAt(home);
  await services.search.updateIndex();
  const findByMeaning = async query =>
    (await services.search.find(query)).byMeaning;
  return { ...services, home, findByMeaning };
}

test('many versions of one song do not displace other songs', async () => {
  const versions = Array.from({ length: 25 }, (_, index) => ({
    ...SEA,
    id: `sea${index}`,
    groupId: 'sea',
  }));
  const { findByMeaning } = await startWithSongs([
    { ...SAILING, id: 'sailing' },
    ...versions,
  ]);
  expect(await findByMeaning('ocean')).toEqual(['sea24', 'sailing']);
});

test('a deleted song is evicted from the embedding cache', async () => {
  const { platform, findByMeaning } = await startWithSongs([
    { ...SEA, id: 'sea' },
  ]);
  await deleteSongs(platform, ['sea']);
  expect(await findByMeaning('ocean')).toEqual([]);
});

test('a deletion followed by an insert refreshes the embedding cache', async () => {
  const { home, platform, findByMeaning } = await startWithSongs([
    { ...SEA, id: 'sea' },
  ]);
  await deleteSongs(platform, ['sea']);
  await seedLibrary(home, [{ ...SAILING, id: 'sailing' }]);
  expect(await findByMeaning('ocean')).toEqual(['sailing']);
});

test('a rename updates the embedding', async () => {
  const { library, findByMeaning } = await startWithSongs([
    { ...BREAD, id: 'bread' },
  ]);
  expect(await findByMeaning('ocean')).toEqual([]);
  await library.rename('bread', 'Sea Waves');
  expect(await findByMeaning('ocean')).toEqual(['bread']);
});
