/** Kills a real process, on the real engine and SQLite, at seeded points in each action that changes the library. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { ROOT } from '../../desktop/folders';
import { createFixture } from '../../test/faults/fixture';
import { readLibraryState } from '../../test/faults/libraryState';
import { openServices, SCENARIOS } from '../../test/faults/scenarios';
import { createRandom } from '../music/random';

/** These write no file contents, so they can't be partly written. */
const METADATA_OPERATIONS = ['files.makeFolder', 'files.move', 'files.remove'];
/** Less than the smallest file that any operation writes, and than one database page. */
const MAX_PARTIAL_BYTES = 4000;
const SCENARIO_TIMEOUT_MS = 900_000;
const SEED = 1;
/** One level below the root, where `desktop/folders.ts` expects a bundle. */
const BUNDLE = path.join(ROOT, 'build/killedProcess.js');

let fixture;
let killCount = 0;

beforeAll(async () => {
  await build({
    entryPoints: [path.join(ROOT, 'test/faults/killedProcess.ts')],
    outfile: BUNDLE,
    bundle: true,
    platform: 'node',
    // The first two are native. The others are large and never loaded, and would slow each start.
    external: [
      'better-sqlite3',
      'sharp',
      'heic-decode',
      'libheif-js',
      '@cantoo/*',
      './assets/*',
    ],
  });
  fixture = await createFixture();
});

afterAll(() => fixture.close());

/** One point before every operation, and one at a seeded byte of a seeded write of each kind. */
function chooseKillPoints(operations) {
  const random = createRandom(SEED);
  const insideWrites = [...new Set(operations.map(({ name }) => name))]
    .filter(name => !METADATA_OPERATIONS.includes(name))
    .map(name => ({
      ...random.pick(operations.filter(operation => operation.name === name)),
      partialBytes: Math.ceil(random.between(1, MAX_PARTIAL_BYTES)),
    }));
  return [...operations, ...insideWrites];
}

async function killAndRecover(scenario, killPoint) {
  const { packSource } = fixture;
  const home = fixture.copyLibrary();
  const request = JSON.stringify({ home, packSource, scenario, killPoint });
  const child = spawn(process.execPath, [BUNDLE, request], {
    stdio: 'inherit',
  });
  const [, signal] = await once(child, 'exit');
  killCount++;

  const services = await openServices(home, packSource);
  const reopenedJobs = Object.values(services.jobs.store.getState().jobs);
  const reopenedState = await readLibraryState(home, services);
  await SCENARIOS[scenario](services);
  const finalState = await readLibraryState(home, services);
  fs.rmSync(home, { recursive: true });
  return { killPoint, signal, reopenedJobs, reopenedState, finalState };
}

describe.each(Object.keys(SCENARIOS))('a kill while %s', scenario => {
  const runs = [];
  let reference;

  beforeAll(async () => {
    reference = await fixture.recordReferenceRun(scenario);
    for (const killPoint of chooseKillPoints(reference.operations)) {
      runs.push(await killAndRecover(scenario, killPoint));
    }
  }, SCENARIO_TIMEOUT_MS);

  /** Compares with the kill point attached, so that a failure names it. */
  function expectForEachRun(getActual, expected) {
    for (const run of runs) {
      expect([run.killPoint, getActual(run)]).toEqual([
        run.killPoint,
        expected,
      ]);
    }
  }

  test('happens at every point', () => {
    expectForEachRun(run => run.signal, expect.stringMatching(/KILL|XFSZ/));
  });

  test('leaves the database consistent', () => {
    expectForEachRun(run => run.reopenedState.databaseErrors, []);
  });

  test.each(['songs', 'packHashes'])(
    'leaves the %s exactly as before the action or as after it',
    key => {
      for (const { killPoint, reopenedState } of runs) {
        expect([
          [killPoint, fixture.initialState[key]],
          [killPoint, reference.finalState[key]],
        ]).toContainEqual([killPoint, reopenedState[key]]);
      }
    },
  );

  if (['generating', 'editing'].includes(scenario)) {
    test('reopens the running job paused', () => {
      const jobStates = runs
        .filter(run => run.killPoint.name.startsWith('engine.'))
        .map(run => run.reopenedJobs.map(job => job.state).join());

      expect(new Set(jobStates)).toEqual(new Set(['paused']));
    });
  }

  test('leaves no orphan file', () => {
    expectForEachRun(
      run => [...run.reopenedState.orphanFiles, ...run.finalState.orphanFiles],
      [],
    );
  });

  test('does not change the files that completing the action produces', () => {
    expect(reference.finalState).not.toEqual(fixture.initialState);
    expectForEachRun(run => run.finalState, reference.finalState);
  });
});

test('the scenarios contain at least 100 kill points', () => {
  expect(killCount).toBeGreaterThanOrEqual(100);
});
