/** Brings a song into the form that the recorder writes, which is all of it that is read, played and kept. */
import { unlessDamaged } from '../hum/readTune';
import { framesIn } from '../music/listening/pitchTrack';
import type { PickedFile } from '../platform/documents';
import type { Platform } from '../platform/platform';
import { Problem } from '../problem';
import { requireSpace } from '../storage/space';
import { MAX_IMPORT_MINUTES } from './original';

type Adapters = Pick<Platform, 'engine' | 'files' | 'transcoder'>;

/** Exclusive. The extra second allows for encoder padding. */
const DURATION_LIMIT_SEC = 60 * MAX_IMPORT_MINUTES + 1;
/** The longest song as 32-bit stereo at 192 kHz. */
const MAX_BYTES = DURATION_LIMIT_SEC * 192_000 * 8;
/** The longest song as the system decodes it, and as we keep it. */
const WORKING_BYTES = 150_000_000;

const createTooLongError = (): Problem =>
  new Problem('covers.tooLong', { max: MAX_IMPORT_MINUTES });

/** Returns the frame count, or undefined if the engine can't decode `inputPath`. */
function convertWithEngine(
  { engine }: Adapters,
  inputPath: string,
  outputPath: string,
): Promise<number | undefined> {
  return unlessDamaged(
    engine.copySound(inputPath, DURATION_LIMIT_SEC, outputPath),
  );
}

/** Returns the frame count, or undefined if the system can't decode `inputPath`. */
async function convertWithSystemDecoder(
  adapters: Adapters,
  inputPath: string,
  outputPath: string,
  signal?: AbortSignal,
): Promise<number | undefined> {
  const { files, transcoder } = adapters;
  // A phone's decoder is too slow to find the duration by decoding.
  if ((await transcoder.readDurationSec(inputPath)) >= DURATION_LIMIT_SEC) {
    throw createTooLongError();
  }
  const wavPath = `${outputPath}.decoded.wav`;
  try {
    const isReadable = await transcoder.decode(
      inputPath,
      wavPath,
      DURATION_LIMIT_SEC + 1,
      signal,
    );
    return isReadable
      ? await convertWithEngine(adapters, wavPath, outputPath)
      : undefined;
  } finally {
    await files.remove(wavPath);
  }
}

/** Returns the frame count. Throws a `Problem` if `inputPath` is unreadable or too long. */
async function convertSong(
  adapters: Adapters,
  inputPath: string,
  outputPath: string,
  signal?: AbortSignal,
): Promise<number> {
  const frameCount =
    (await convertWithEngine(adapters, inputPath, outputPath)) ||
    (await convertWithSystemDecoder(adapters, inputPath, outputPath, signal));
  if (!frameCount) {
    throw new Problem('hum.unreadable');
  }
  if (frameCount >= framesIn(DURATION_LIMIT_SEC)) {
    throw createTooLongError();
  }
  return frameCount;
}

/** A file's title, and the extension by which iOS chooses a decoder. */
export function splitName(name: string): [title: string, extension: string] {
  const extension = /\.[a-z\d]{2,4}$/i.exec(name)?.[0] ?? '';
  return [name.slice(0, name.length - extension.length).trim(), extension];
}

/** Converts `picked` to a 16 kHz mono WAV at `outputPath` and returns its frame count. */
export async function importSong(
  adapters: Adapters,
  picked: Omit<PickedFile, 'release'>,
  outputPath: string,
  signal?: AbortSignal,
): Promise<number> {
  if (picked.sizeBytes > MAX_BYTES) {
    throw createTooLongError();
  }
  await requireSpace(
    adapters.files,
    picked.sizeBytes + WORKING_BYTES,
    'covers.noSpace',
  );
  const copyPath = `${outputPath}.picked${splitName(picked.name)[1]}`;
  try {
    await picked.keep(copyPath);
    return await convertSong(adapters, copyPath, outputPath, signal);
  } finally {
    await adapters.files.remove(copyPath);
  }
}
