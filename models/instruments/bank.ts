/** Turns a SoundFont into a bank for the engine. It needs the compiled engine, flac and ffmpeg. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { BasicSoundBank, SoundBankLoader } from 'spessasynth_core';
import { makeScratchFolder } from '../../desktop/scratch';
import { flattenPreset, type Preset } from './preset';
import { SAMPLED } from './programs';
import { Recordings, type Fidelity } from './recordings';
import { REFERENCE_LUFS, referenceLoudness } from './reference';

/** Low enough that no instrument reaches the limiter while it is measured. */
const TRIAL_GAIN_DB = -12;

async function readPresets(
  soundFont: string,
  recordings: Recordings,
): Promise<Preset[]> {
  await BasicSoundBank.isSF3DecoderReady;
  const { presets } = SoundBankLoader.fromArrayBuffer(
    new Uint8Array(fs.readFileSync(soundFont)).buffer,
  );
  return SAMPLED.map(({ kind, program }) => {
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
}

export async function buildBank(
  soundFont: string,
  fidelity: Fidelity,
  folder: string,
): Promise<void> {
  // The draft is laid out as a pack, so that the engine can play it to be measured.
  const scratch = makeScratchFolder(os.tmpdir());
  const draft = path.join(scratch, 'quality', 'instruments');
  fs.mkdirSync(draft, { recursive: true });
  const recordings = new Recordings(scratch, fidelity);
  const presets = await readPresets(soundFont, recordings);
  fs.writeFileSync(path.join(draft, 'recordings.bin'), recordings.packed());

  for (const [index, instrument] of SAMPLED.entries()) {
    const { kind, program, middleKey } = instrument;
    const save = (gainDb: number): void =>
      fs.writeFileSync(
        path.join(draft, `${kind}-${program}.json`),
        JSON.stringify({
          gainDb: Number(gainDb.toFixed(1)),
          ...presets[index],
        }),
      );
    save(TRIAL_GAIN_DB);
    const lufs = await referenceLoudness(
      scratch,
      instrument,
      middleKey,
      'quality',
    );
    save(TRIAL_GAIN_DB + REFERENCE_LUFS - lufs);
  }
  fs.rmSync(folder, { recursive: true, force: true });
  fs.cpSync(draft, folder, { recursive: true });
}
