/** The library's record of a finished job. */
import { keyName } from '../music/score/key';
import type { Job, WholeSong } from '../storage/records';
import type { Recording } from './makeSong';

export function songRecord(
  { songId, order }: Job,
  recording: Recording,
): WholeSong {
  const {
    title,
    styleId,
    mood,
    language,
    key,
    tempo,
    durationSec,
    format,
    answer,
  } = recording.score;
  return {
    ...recording,
    id: songId,
    groupId: songId,
    sourceId: songId,
    parentId: null,
    versionKind: 'original',
    title,
    styleId,
    mood,
    language,
    key: keyName(key),
    tempo,
    durationSec,
    format,
    formatAnswer: answer,
    quality: order.quality,
    audioCodec: 'flac',
    hearted: false,
    playCount: 0,
    createdAt: Date.now(),
  };
}
