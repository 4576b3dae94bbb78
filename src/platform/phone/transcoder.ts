/** `Transcoder` on AVFoundation and MediaCodec. */
import { AAC_BITS_PER_SEC, type Transcoder } from '../transcoder';
import { absolute } from './files';
import { runSystem } from './system';

export const transcoder: Transcoder = {
  async encode(wav, m4a, signal) {
    await runSystem(
      'encodeAac',
      { from: absolute(wav), to: absolute(m4a), bitRate: AAC_BITS_PER_SEC },
      signal,
    );
  },
  async decode(from, wav, maxSec, signal) {
    const request = { from: absolute(from), to: absolute(wav), maxSec };
    return (await runSystem('decodeAudio', request, signal)).readable;
  },
  async readDurationSec(path) {
    const request = { path: absolute(path) };
    return (await runSystem('readAudioDuration', request)).durationSec;
  },
};
