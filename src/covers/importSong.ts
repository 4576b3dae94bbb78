/** Brings a song into the form that the recorder writes, which is all of it that is read, played and kept. */
import { unlessDamaged } from '../hum/readTune';
import { framesIn } from '../music/listening/pitchTrack';
import type { PickedFile } from '../platform/documents';
import type { Platform } from '../platform/platform';
import { Problem } from '../problem';
import { requireSpace } from '../storage/space';
import { MAX_IMPORT_MINUTES } from './original';

type Parts = Pick<Platform, 'engine' | 'files' | 'transcoder'>;

/** Encoders pad a file. A song that reaches this is too long. */
const CUT_OFF_SEC = 60 * MAX_IMPORT_MINUTES + 1;
/** The longest song as 32-bit stereo at 192 kHz. */
const MAX_BYTES = CUT_OFF_SEC * 192_000 * 8;
/** The longest song as the system decodes it, and as we keep it. */
const WORKING_BYTES = 150_000_000;

const tooLong = (): Problem =>
  new Problem('covers.tooLong', { max: MAX_IMPORT_MINUTES });

/** Returns the song's length in frames. Throws a `Problem` for a file that is unreadable or too long. */
export async function convertSong(
  { engine, files, transcoder }: Parts,
  from: string,
  path: string,
  signal?: AbortSignal,
): Promise<number> {
  const copy = (file: string): Promise<number | undefined> =>
    unlessDamaged(engine.copySound(file, CUT_OFF_SEC, path));
  const decoded = `${path}.decoded.wav`;
  const frames =
    (await copy(from)) ||
    (await transcoder
      .decode(from, decoded, CUT_OFF_SEC + 1, signal)
      .then(readable => (readable ? copy(decoded) : undefined))
      .finally(() => files.remove(decoded)));
  if (!frames) {
    throw new Problem('hum.unreadable');
  }
  if (frames >= framesIn(CUT_OFF_SEC)) {
    throw tooLong();
  }
  return frames;
}

/** A file's title, and the extension by which iOS chooses a decoder. */
export function splitName(name: string): [title: string, extension: string] {
  const extension = /\.[a-z\d]{2,4}$/i.exec(name)?.[0] ?? '';
  return [name.slice(0, name.length - extension.length).trim(), extension];
}

/** The same for a file from the picker. */
export async function importSong(
  parts: Parts,
  picked: Omit<PickedFile, 'release'>,
  path: string,
  signal?: AbortSignal,
): Promise<number> {
  if (picked.sizeBytes > MAX_BYTES) {
    throw tooLong();
  }
  await requireSpace(
    parts.files,
    picked.sizeBytes + WORKING_BYTES,
    'covers.noSpace',
  );
  const brought = `${path}.picked${splitName(picked.name)[1]}`;
  try {
    await picked.keep(brought);
    return await convertSong(parts, brought, path, signal);
  } finally {
    await parts.files.remove(brought);
  }
}
