/**
 * Packs a SoundFont's samples as FLAC streams, one after another. For a compact bank, each block is
 * first rounded to the coarsest step whose noise its own sound hides; FLAC stores nothing for the
 * bits so emptied.
 */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import type { BasicSample } from 'spessasynth_core';

export type Recording = {
  offset: number;
  bytes: number;
  frames: number;
  rate: number;
};

export type Fidelity = 'compact' | 'lossless';

const FULL_SCALE = 32768;
const BLOCK_FRAMES = 1024;
/** Rounding noise stays this far under a block's treble, which is where it would be heard... */
const NOISE_UNDER_TREBLE_DB = 16;
/** ...within these distances under the block as a whole. */
const NOISE_UNDER_WHOLE_DB = { least: 32, most: 56 };
/** Only a piano's notes are longer, and they have all but died by then. */
const LONGEST_SEC = 7;
const FADE_SEC = 2;

function under(level: number, db: number): number {
  return level * 10 ** (-db / 20);
}

function roundingStep(block: Float32Array): number {
  let wholePower = 0;
  let treblePower = 0;
  for (let i = 2; i < block.length; i++) {
    wholePower += block[i] ** 2 / block.length;
    treblePower +=
      (block[i] - 2 * block[i - 1] + block[i - 2]) ** 2 / 6 / block.length;
  }
  const whole = Math.sqrt(wholePower);
  const noise = Math.min(
    under(whole, NOISE_UNDER_WHOLE_DB.least),
    Math.max(
      under(whole, NOISE_UNDER_WHOLE_DB.most),
      under(Math.sqrt(treblePower), NOISE_UNDER_TREBLE_DB),
    ),
  );
  return 2 ** Math.max(0, Math.round(Math.log2(noise * Math.sqrt(12))));
}

function toCoarsePcm(sound: Float32Array): Int16Array {
  const pcm = new Int16Array(sound.length);
  for (let first = 0; first < sound.length; first += BLOCK_FRAMES) {
    const block = sound
      .subarray(first, first + BLOCK_FRAMES)
      .map(value => value * FULL_SCALE);
    const step = roundingStep(block);
    pcm.set(
      block.map(value =>
        Math.min(FULL_SCALE - step, Math.round(value / step) * step),
      ),
      first,
    );
  }
  return pcm;
}

function toExactPcm(sound: Float32Array): Int16Array {
  return new Int16Array(sound.map(value => value * FULL_SCALE));
}

function shortened(sound: Float32Array, rate: number): Float32Array {
  const frames = LONGEST_SEC * rate;
  return sound.length <= frames
    ? sound
    : sound
        .subarray(0, frames)
        .map(
          (value, i) => value * Math.min(1, (frames - i) / (FADE_SEC * rate)),
        );
}

export class Recordings {
  private readonly known = new Map<BasicSample, Recording>();
  private readonly streams: Buffer[] = [];
  private bytes = 0;

  constructor(
    private readonly scratchFolder: string,
    private readonly fidelity: Fidelity,
  ) {}

  /** A sample that `sustains` is looped for as long as its key is held, so it is kept whole. */
  add(sample: BasicSample, sustains: boolean): Recording {
    let recording = this.known.get(sample);
    if (!recording) {
      const rate = sample.sampleRate;
      const sound = sample.getAudioData();
      const pcm =
        this.fidelity === 'lossless'
          ? toExactPcm(sound)
          : toCoarsePcm(sustains ? sound : shortened(sound, rate));
      const stream = this.encode(pcm, rate);
      recording = {
        offset: this.bytes,
        bytes: stream.length,
        frames: pcm.length,
        rate,
      };
      this.known.set(sample, recording);
      this.streams.push(stream);
      this.bytes += stream.length;
    }
    return recording;
  }

  packed(): Buffer {
    return Buffer.concat(this.streams);
  }

  private encode(pcm: Int16Array, rate: number): Buffer {
    const raw = path.join(this.scratchFolder, 'recording.raw');
    const flac = path.join(this.scratchFolder, 'recording.flac');
    fs.writeFileSync(raw, pcm);
    execFileSync('flac', [
      ...['--silent', '--force', '--best', '--no-padding', '--no-seektable'],
      ...['--force-raw-format', '--endian=little', '--sign=signed'],
      ...['--channels=1', '--bps=16', `--sample-rate=${rate}`],
      ...[`--blocksize=${BLOCK_FRAMES}`, `--output-name=${flac}`, raw],
    ]);
    return fs.readFileSync(flac);
  }
}
