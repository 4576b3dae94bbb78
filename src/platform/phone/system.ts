/** What Swift and Kotlin do for the app. Each command takes JSON and gives JSON; paths are absolute. */
import type { Language } from '../../music/score/proposal';
import type { Picture, Rect, Size } from '../images';
import type { Answer, Availability, Question } from '../languageModel';
import type { Scene, TextBox } from '../recognition';
import type { Action, NowPlaying, Progress } from '../surfaces';
import NativeSystem from './specs/NativeSystem';

type SystemCommands = {
  /** The folder of the shipped assets. */
  findAssets: [object, { path: string }];
  findModel: [
    { language: Language },
    { availability: Availability; seesPictures: boolean },
  ];
  /** Android fetches its model only when asked to. iOS does so by itself. */
  fetchModel: [object, object];
  askModel: [Omit<Question, 'answerSoFar'> & { picturePath?: string }, Answer];
  /** A photo's upright size, from its header; nothing for a file that is no picture. */
  measurePhoto: [{ uri: string }, { photo?: Size & { bytes: number } }];
  /** Writes the photo at that size, upright, on white and with no metadata. */
  reducePhoto: [Picture & { uri: string }, { whole: boolean }];
  keepOutOfBackups: [{ path: string }, object];
  /** One reading for each recogniser that could read the language, or any language. */
  findText: [Picture & { language?: Language }, { readings: TextBox[][] }];
  findLabels: [Picture, Omit<Scene, 'descriptions'>];
  /** From FLAC or WAV to an M4A file with no tags. */
  encodeAac: [{ from: string; to: string; bitRate: number }, object];
  /** Writes the start of the first audio track as 16-bit WAV, at its own rate and with its own channels. */
  decodeAudio: [
    { from: string; to: string; maxSec: number },
    { readable: boolean },
  ];
  /** From the container's metadata; 0 if it is unknown or the file is unreadable. */
  readAudioDuration: [{ path: string }, { durationSec: number }];
  /** Recording leaves the iOS audio session in the `record` category, which mutes playback. */
  setPlaybackCategory: [object, object];
  /** As the system sees it, with no request made. */
  isOnline: [object, { online: boolean; metered: boolean }];
  findFold: [object, { fold?: Rect }];
  /** Waits for the oldest action, and leaves it in the queue. Likes in the queue outlast the app. */
  awaitAction: [object, Action];
  dropAction: [object, object];
  showPlaying: [{ song?: NowPlaying }, object];
  showProgress: [{ progress?: Progress }, object];
  keepAwake: [{ awake: boolean }, object];
  /** Lasts until it is cancelled, or the system will wait no longer. */
  delaySuspension: [object, object];
};

let lastRequestId = 0;

export async function runSystem<Command extends keyof SystemCommands>(
  command: Command,
  request: SystemCommands[Command][0],
  signal?: AbortSignal,
): Promise<SystemCommands[Command][1]> {
  const requestId = ++lastRequestId;
  const response = NativeSystem.run(
    requestId,
    command,
    JSON.stringify(request),
  );
  const cancelRequest = (): void => NativeSystem.cancel(requestId);
  if (signal?.aborted) {
    cancelRequest();
  }
  signal?.addEventListener('abort', cancelRequest);
  try {
    return JSON.parse(await response);
  } finally {
    signal?.removeEventListener('abort', cancelRequest);
  }
}
