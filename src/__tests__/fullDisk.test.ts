/** Fills the disk at each kind of write in each action that changes the library. */
import { createFixture } from '../../test/faults/fixture';
import { readLibraryState } from '../../test/faults/libraryState';
import {
  createTextOrder,
  openServices,
  SCENARIOS,
} from '../../test/faults/scenarios';
import { describeError } from '../i18n';

const SCENARIO_TIMEOUT_MS = 600_000;
/** A job's error arrives already worded, so `describeError` may have prefixed it. */
const NO_SPACE_MESSAGE = /Free some( space)? and try again\.$/;

let fixture;

beforeAll(async () => {
  fixture = await createFixture();
});

afterAll(() => fixture.close());

/** From operation `disk.fullFromIndex` on, every write fails except a removal. */
async function openOnLimitedDisk(home, fullFromIndex = Infinity) {
  const disk = { fullFromIndex, isFull: false };
  const services = await openServices(
    home,
    fixture.packSource,
    async ({ index, name, execute }) => {
      disk.isFull = index >= disk.fullFromIndex;
      if (!disk.isFull || name === 'files.remove') {
        return execute();
      }
      throw new Error(
        name === 'database.write'
          ? 'database or disk is full'
          : 'ENOSPC: no space left on device',
      );
    },
  );
  const { freeBytes } = services.platform.files;
  services.platform.files.freeBytes = async () =>
    disk.isFull ? 0 : freeBytes();
  return { services, disk };
}

/** The first write of each kind, the transaction that commits a mixed song, and the last write. */
function chooseFaultPoints(operations) {
  const writes = operations.filter(({ name }) => name !== 'files.remove');
  const names = writes.map(({ name }) => name);
  return writes.filter(
    ({ name }, position) =>
      position === names.indexOf(name) ||
      names[position - 1] === 'engine.mix' ||
      position === writes.length - 1,
  );
}

async function failAndRetry(scenario, faultPoint) {
  const home = fixture.copyLibrary();
  const { services, disk } = await openOnLimitedDisk(home, faultPoint.index);
  const message = await SCENARIOS[scenario](services).catch(describeError);
  const failedState = await readLibraryState(home, services);

  Object.assign(disk, { fullFromIndex: Infinity, isFull: false });
  await SCENARIOS[scenario](services);
  const reopened = await openServices(home, fixture.packSource);
  const finalState = await readLibraryState(home, reopened);
  return { faultPoint, message, failedState, finalState };
}

describe.each(Object.keys(SCENARIOS))('a full disk while %s', scenario => {
  const runs = [];
  let reference;

  beforeAll(async () => {
    reference = await fixture.recordReferenceRun(scenario);
    for (const faultPoint of chooseFaultPoints(reference.operations)) {
      runs.push(await failAndRetry(scenario, faultPoint));
    }
  }, SCENARIO_TIMEOUT_MS);

  const getFailedRuns = () => runs.filter(run => run.message !== undefined);

  test('tells the user to free space', () => {
    expect(getFailedRuns()).not.toEqual([]);
    for (const { faultPoint, message } of getFailedRuns()) {
      expect([faultPoint, message]).toEqual([
        faultPoint,
        expect.stringMatching(NO_SPACE_MESSAGE),
      ]);
    }
  });

  test('changes songs and packs only if it reports success', () => {
    for (const { faultPoint, message, failedState } of runs) {
      const { songs, packHashes } = message
        ? fixture.initialState
        : reference.finalState;
      expect([faultPoint, failedState]).toMatchObject([
        faultPoint,
        { songs, packHashes },
      ]);
    }
  });

  test('does not change the result of a retry with free space', () => {
    for (const { faultPoint, finalState } of runs) {
      expect([faultPoint, finalState]).toEqual([
        faultPoint,
        reference.finalState,
      ]);
    }
  });
});

test('the library opens on a full disk', async () => {
  const home = fixture.copyLibrary();

  const { services } = await openOnLimitedDisk(home, 0);

  expect(await readLibraryState(home, services)).toEqual(fixture.initialState);
});

test('a job whose cancellation cannot be stored stays visible', async () => {
  const { services, disk } = await openOnLimitedDisk(fixture.copyLibrary());
  const { jobs } = services;
  await jobs.pause();
  const { id } = await jobs.start(createTextOrder('Cancelled'));
  disk.fullFromIndex = 0;

  await expect(jobs.cancel(id)).rejects.toThrow('disk is full');

  expect(jobs.store.getState().jobs[id]).toMatchObject({
    state: 'failed',
    error: expect.stringMatching(NO_SPACE_MESSAGE),
  });
});
