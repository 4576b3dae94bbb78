import { filesUnder } from '../../../test/folders';
import {
  buildTestPack,
  expectFailed,
  expectInstalled,
  openPackService,
} from '../../../test/packs';

const PIECE_BYTES = 2 ** 18;
let pack;

beforeAll(async () => {
  pack = await buildTestPack();
});

async function downloadPack(options, listing = pack.listing) {
  const service = await openPackService({ ...pack, listing }, options);
  await service.packs.downloadPack('covers');
  return service;
}

const getRequestedPieces = ({ rangeStarts }) =>
  rangeStarts.map(start => start / PIECE_BYTES);

test('no request is sent until a download is asked for', async () => {
  const { rangeStarts } = await openPackService(pack);
  expect(rangeStarts).toEqual([]);
});

test('an absent pack has the size in the manifest', async () => {
  const { getPack } = await openPackService(pack);
  expect(getPack()).toMatchObject({
    state: 'absent',
    sizeBytes: pack.listing.sizeBytes,
  });
});

test.each(['good', 'slow', 'rangeless'])(
  'a pack installs from a %s server',
  async mode => {
    expectInstalled(await downloadPack({ mode }));
  },
);

test('a server that ignores Range gets one request', async () => {
  const { rangeStarts } = await downloadPack({ mode: 'rangeless' });
  expect(rangeStarts).toEqual([0]);
});

test('progress advances with each piece', async () => {
  const { packs } = await openPackService(pack);
  const percentages = new Set();
  packs.store.subscribe(({ covers }) =>
    percentages.add(Math.round(100 * covers.progress)),
  );

  await packs.downloadPack('covers');

  expect([...percentages]).toEqual([0, 22, 44, 66, 87, 100]);
});

test('two concurrent calls download the pack once', async () => {
  const service = await openPackService(pack);
  await Promise.all([
    service.packs.downloadPack('covers'),
    service.packs.downloadPack('covers'),
  ]);
  expect(getRequestedPieces(service)).toEqual([0, 1, 2, 3, 4]);
});

test('cancelling deletes the downloaded pieces', async () => {
  const { home, packs, getPack } = await openPackService(pack, {
    mode: 'slow',
  });
  packs.downloadPack('covers');
  await new Promise(resolve =>
    packs.store.subscribe(({ covers }) => covers.progress > 0 && resolve()),
  );

  await packs.cancelDownload('covers');

  expect(getPack()).toMatchObject({ state: 'absent', error: undefined });
  expect(filesUnder(home)).toEqual([]);
});

describe('a connection that drops during the third piece', () => {
  test('fails the download', async () => {
    expectFailed(await downloadPack({ mode: 'dropping' }), /connection failed/);
  });

  test('is resumed from that piece on retry', async () => {
    const service = await downloadPack({ mode: 'dropping' });
    await service.packs.downloadPack('covers');

    expect(getRequestedPieces(service)).toEqual([0, 1, 2, 2, 3, 4]);
    expectInstalled(service);
  });

  test('is reported as interrupted after a restart', async () => {
    const { home } = await downloadPack({ mode: 'dropping' });
    expectFailed(await openPackService(pack, { home }), /was interrupted/);
  });

  test('is resumed after a restart', async () => {
    const { home } = await downloadPack({ mode: 'dropping' });
    expect(getRequestedPieces(await downloadPack({ home }))).toEqual([2, 3, 4]);
  });

  test('is completed by a server that ignores Range', async () => {
    const { home } = await downloadPack({ mode: 'dropping' });
    expectInstalled(await downloadPack({ home, mode: 'rangeless' }));
  });

  test('is not resumed once the manifest has a different hash', async () => {
    const oldListing = { ...pack.listing, sha256: '0'.repeat(64) };
    const { home } = await downloadPack({ mode: 'dropping' }, oldListing);
    expect(getRequestedPieces(await downloadPack({ home }))).toEqual([
      0, 1, 2, 3, 4,
    ]);
  });
});

describe('a download fails and leaves no file', () => {
  function expectCleanFailure(service, expectedMessage) {
    expectFailed(service, expectedMessage);
    expect(filesUnder(service.home)).toEqual([]);
  }

  test('if the server refuses it', async () => {
    expectCleanFailure(
      await downloadPack({ mode: 'refusing' }),
      /refused \(error 503\)/,
    );
  });

  test('if the response is corrupt', async () => {
    expectCleanFailure(
      await downloadPack({ mode: 'corrupt' }),
      /arrived damaged/,
    );
  });

  test("if a valid pack does not have the manifest's hash", async () => {
    const listing = { ...pack.listing, sha256: '0'.repeat(64) };
    expectCleanFailure(await downloadPack({}, listing), /arrived damaged/);
  });

  test("if the response is longer than the manifest's size", async () => {
    const listing = { ...pack.listing, sizeBytes: 999 };
    expectCleanFailure(
      await downloadPack({ mode: 'rangeless' }, listing),
      /other than the pack/,
    );
  });

  test('if the device is offline', async () => {
    const overrideAdapters = ({ downloads }) => ({
      downloads: { ...downloads, isOnline: async () => false },
    });
    expectCleanFailure(
      await downloadPack({ overrideAdapters }),
      'Connect to download once; creation from text still works offline.',
    );
  });

  test('if there is too little free space', async () => {
    const overrideAdapters = ({ files }) => ({
      files: { ...files, freeBytes: async () => 21e6 },
    });
    expectCleanFailure(
      await downloadPack({ overrideAdapters }),
      /needs 23 MB of free space, and 21 MB is left/,
    );
  });
});
