/** Reads exported files with outside programs, which share no code with Linnet. */
import { execFileSync } from 'node:child_process';
import { decode, rms } from './sound';

export const MARKER =
  'http://cv.iptc.org/newscodes/digitalsourcetype/trainedAlgorithmicMedia';

export function output(program: string, ...args: string[]) {
  return execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe' });
}

/** Tags are named in lower case. */
export function probe(file: string) {
  const { format, streams } = JSON.parse(
    output('ffprobe', '-show_format', '-show_streams', '-of', 'json', file),
  );
  const tags = Object.entries<string>(format.tags ?? {});
  return {
    seconds: Number(format.duration),
    codecs: streams.map(stream => stream.codec_name),
    bitsPerSec: Number(streams[0].bit_rate),
    tags: Object.fromEntries(
      tags.map(([name, value]) => [name.toLowerCase(), value]),
    ),
  };
}

/** Tags are named with their group, as in `XMP:DigitalSourceType`. */
export function exif(file: string) {
  return JSON.parse(output('exiftool', '-json', '-G', file))[0];
}

/** A hash of the sound: decoded, or with `copy` as it is stored. */
export function soundHash(file: string, codec = 'pcm_s16le') {
  return output(
    'ffmpeg',
    '-i',
    file,
    '-map',
    '0:a',
    '-c',
    codec,
    '-f',
    'md5',
    '-',
  );
}

/** The song's level over its difference from the sum of the others. A copy that is one block late gets about 0. */
export function likenessDb(song: string, ...others: string[]) {
  const [wanted, ...parts] = [song, ...others].map(file => decode(file));
  const error = wanted.map((sample, at) =>
    parts.reduce((left, part) => left - (part[at] ?? 0), sample),
  );
  return 20 * Math.log10(rms(wanted) / rms(error));
}
