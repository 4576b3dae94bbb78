/**
 * The system's audio codecs, for what the engine can't do itself. Paths are as in `Files`, and the
 * target's folder must exist. A call that fails or is aborted may leave part of its target behind.
 */

export const AAC_BITS_PER_SEC = 256_000;

export interface Transcoder {
  /** A WAV file from the engine becomes AAC-LC in an M4A file. */
  encode(wav: string, m4a: string, signal?: AbortSignal): Promise<void>;
  /**
   * At most the first `maxSec` of any sound that the system reads become a 16-bit WAV file, at
   * the sound's own rate and with its own channels. False for a file with no such sound.
   */
  decode(
    from: string,
    wav: string,
    maxSec: number,
    signal?: AbortSignal,
  ): Promise<boolean>;
  /** Reads the container's metadata without decoding. Returns 0 if the duration is unknown or the file unreadable. */
  readDurationSec(path: string): Promise<number>;
}
