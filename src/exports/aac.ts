/** A song as AAC, in time with its words on any system's encoder, and checked by decoding it. */
import type { Comparison, Label } from '../platform/audioFiles';
import type { Platform } from '../platform/platform';
import { AAC_BITS_PER_SEC } from '../platform/transcoder';
import { Problem } from '../problem';
import { WAV_BYTES_PER_SEC } from './formats';
import { reach, type Task } from './task';

export const AAC_BYTES_PER_SEC = AAC_BITS_PER_SEC / 8;
/** The most that is on disk at once: one WAV file and the AAC, with room for a rate that strays. */
export const ENCODING_BYTES_PER_SEC = WAV_BYTES_PER_SEC + 2 * AAC_BYTES_PER_SEC;

/** Enough to measure a delay in. */
const OPENING_SEC = 11;
/** Any encoder's delay is longer. */
const LEAST_DELAY_FRAMES = 256;
/** A decoder may keep back AAC's last block, or play the padding after it. */
const MOST_FRAMES = { missing: 1024, extra: 8192 };
/** Songs come out at over 20 dB. Silence would be 0, and another song less. */
const LEAST_LIKENESS_DB = 10;

export type Codecs = Pick<Platform, 'engine' | 'files' | 'transcoder'>;

export type Encoding = {
  flac: string;
  durationSec: number;
  label: Label;
  /** An existing folder, which the caller clears. */
  scratch: string;
  m4a: string;
};

function isFaithful(copy: Comparison): boolean {
  const extra = copy.copyFrames - copy.delayFrames - copy.frames;
  return (
    extra >= -MOST_FRAMES.missing &&
    extra <= MOST_FRAMES.extra &&
    copy.likenessDb >= LEAST_LIKENESS_DB
  );
}

export async function encodeSong(
  { engine, files, transcoder }: Codecs,
  { flac, durationSec, label, scratch, m4a }: Encoding,
  task: Task,
): Promise<void> {
  const wav = `${scratch}/samples.wav`;
  const encoded = `${scratch}/encoded.m4a`;

  async function listenTo(file: string, maxSec: number): Promise<Comparison> {
    await files.remove(wav);
    if (!(await transcoder.decode(file, wav, maxSec, task.signal))) {
      throw new Problem('exporting.unfaithful');
    }
    return engine.compareSound(flac, wav);
  }

  reach(task, 0);
  await engine.writeWav(flac, { tags: {} }, wav);
  reach(task, 0.1);
  await transcoder.encode(wav, encoded, task.signal);
  reach(task, 0.7);
  // Android doesn't record its encoder's delay, which would put every word late.
  const opening = await listenTo(encoded, OPENING_SEC);
  const trim = opening.delayFrames >= LEAST_DELAY_FRAMES ? opening : undefined;
  await engine.writeM4a(encoded, label, m4a, trim);
  await files.remove(encoded);
  reach(task, 0.8);
  if (!isFaithful(await listenTo(m4a, durationSec + 1))) {
    throw new Problem('exporting.unfaithful');
  }
}
