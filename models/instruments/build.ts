/**
 * Builds assets/instruments from MuseScore General Lite. It needs the compiled engine, flac and ffmpeg.
 *
 *     npx tsx models/instruments/build.ts /usr/share/sounds/sf3/MuseScore_General_Lite.sf3
 */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { BasicSoundBank, SoundBankLoader } from 'spessasynth_core';
import { ASSETS } from '../../desktop/folders';
import { flattenPreset, type Preset } from './preset';
import { SAMPLED, type Sampled } from './programs';
import { Recordings } from './recordings';
import { REFERENCE_LUFS, referenceLoudness } from './reference';

const FOLDER = path.join(ASSETS, 'instruments');
/** Low enough that no instrument reaches the limiter while it is measured. */
const TRIAL_GAIN_DB = -12;

function save(
  { kind, program }: Sampled,
  preset: Preset,
  gainDb: number,
): void {
  fs.writeFileSync(
    path.join(FOLDER, `${kind}-${program}.json`),
    JSON.stringify({ gainDb: Number(gainDb.toFixed(1)), ...preset }),
  );
}

async function build(soundFont: string, scratch: string): Promise<void> {
  await BasicSoundBank.isSF3DecoderReady;
  const { presets } = SoundBankLoader.fromArrayBuffer(
    new Uint8Array(fs.readFileSync(soundFont)).buffer,
  );
  const recordings = new Recordings(scratch);
  const flattened = SAMPLED.map(({ kind, program }) => {
    const source = presets.find(
      preset =>
        preset.program === program &&
        (kind === 'kit'
          ? preset.isGMGSDrum
          : !preset.isGMGSDrum && preset.bankMSB === 0),
    );
    if (!source) {
      throw new Error(`${soundFont} lacks ${kind} program ${program}`);
    }
    return flattenPreset(source, recordings);
  });

  fs.rmSync(FOLDER, { recursive: true, force: true });
  fs.mkdirSync(FOLDER, { recursive: true });
  fs.writeFileSync(path.join(FOLDER, 'recordings.bin'), recordings.packed());
  for (const [index, instrument] of SAMPLED.entries()) {
    save(instrument, flattened[index], TRIAL_GAIN_DB);
    const lufs = await referenceLoudness(
      scratch,
      instrument,
      instrument.middleKey,
    );
    save(instrument, flattened[index], TRIAL_GAIN_DB + REFERENCE_LUFS - lufs);
  }
}

if (process.argv.length !== 3) {
  console.error('Usage: tsx models/instruments/build.ts SOUNDFONT');
  process.exit(2);
}
const scratchFolder = fs.mkdtempSync(path.join(os.tmpdir(), 'linnet-bank-'));
build(process.argv[2], scratchFolder).finally(() =>
  fs.rmSync(scratchFolder, { recursive: true }),
);
