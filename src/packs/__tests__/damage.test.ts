import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fillCoversPack } from '../../../models/covers/fill';
import { filesUnder, newFolder } from '../../../test/folders';
import { buildTestPack, createPickedFile } from '../../../test/packs';
import { fillSmallQualityPack } from '../../../test/qualityPack';
import { composeScore } from '../../../test/scores';
import { servicesAt } from '../../../test/services';
import { arrange } from '../../music/arranger/arrange';
import { cutIntoClips } from '../../music/arranger/clips';
import { runAtOnce } from '../../music/composer/runAtOnce';
import { usingPack } from '../using';

const CORRUPTIONS = [
  ['deleted', file => fs.rmSync(file)],
  ['truncated', file => fs.truncateSync(file, 99)],
  [
    'zeroed',
    file => fs.writeFileSync(file, Buffer.alloc(fs.statSync(file).size)),
  ],
];
const DAMAGED = { key: 'packs.damaged' };

describe('the Quality pack', () => {
  const [{ clip }] = cutIntoClips(
    runAtOnce(arrange(composeScore({ styleId: 'folk' }), 'quality')),
  );

  const playClip = ({ platform: { engine } }) =>
    usingPack(engine, 'quality', () => engine.play(clip, 'band.clip'));

  async function openDamaged(extension, corruptFile) {
    const home = newFolder();
    const directory = path.join(home, 'packs/quality');
    fillSmallQualityPack(directory);
    for (const name of filesUnder(directory)) {
      if (name.endsWith(extension)) {
        corruptFile(path.join(directory, name));
      }
    }
    return { home, ...(await servicesAt(home)) };
  }

  test('is reported as missing if it is not installed', async () => {
    await expect(playClip(await servicesAt(newFolder()))).rejects.toMatchObject(
      { key: 'packs.missing' },
    );
  });

  test.each(CORRUPTIONS)(
    'is reported as damaged if its samples are %s',
    async (_, corruptFile) => {
      await expect(
        playClip(await openDamaged('.bin', corruptFile)),
      ).rejects.toMatchObject(DAMAGED);
    },
  );

  test.each(CORRUPTIONS)(
    'is reported as damaged if its presets are %s',
    async (_, corruptFile) => {
      await expect(
        playClip(await openDamaged('.json', corruptFile)),
      ).rejects.toMatchObject(DAMAGED);
    },
  );

  test('works again after a reinstall, without a restart', async () => {
    const services = await openDamaged('.bin', file =>
      fs.truncateSync(file, 99),
    );
    await expect(playClip(services)).rejects.toMatchObject(DAMAGED);
    const { packPath } = await buildTestPack('quality', fillSmallQualityPack);

    await services.packs.removePack('quality');
    await services.packs.installFromFile(
      'quality',
      createPickedFile(services.home, fs.readFileSync(packPath)),
    );

    await expect(playClip(services)).resolves.toBeNull();
  });
});

test.each(CORRUPTIONS)(
  'the covers pack is reported as damaged if its files are %s',
  async (_, corruptFile) => {
    const home = newFolder();
    const directory = path.join(home, 'packs/covers');
    await fillCoversPack(directory);
    filesUnder(directory).forEach(name =>
      corruptFile(path.join(directory, name)),
    );
    execFileSync('ffmpeg', [
      '-v',
      'error',
      '-f',
      'lavfi',
      '-i',
      'sine=d=1',
      path.join(home, 'tone.wav'),
    ]);
    const { engine } = (await servicesAt(home)).platform;

    const tracking = usingPack(engine, 'covers', () =>
      engine.trackMelody('tone.wav', { startSec: 0, durSec: 1 }),
    );

    await expect(tracking).rejects.toMatchObject(DAMAGED);
  },
);
