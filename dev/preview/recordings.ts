/** Saves what the page has recorded, which arrives as the bytes of 32-bit floats. */
import fs from 'node:fs/promises';
import { resolveInside } from '../../desktop/files';
import { LISTENING_RATE_HZ } from '../../src/music/listening/pitchTrack';

export function openRecordings(home: string): object {
  async function save(bytes: Uint8Array, path: string): Promise<void> {
    const { audioToWav } = await import('spessasynth_core');
    const samples = new Float32Array(new Uint8Array(bytes).buffer);
    const wav = audioToWav([samples], LISTENING_RATE_HZ, {
      normalizeAudio: false,
    });
    await fs.writeFile(resolveInside(home, path), new Uint8Array(wav));
  }
  return { save };
}
