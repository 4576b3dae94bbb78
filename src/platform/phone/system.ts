/** What Swift and Kotlin do for the app. Each command takes JSON and gives JSON; paths are absolute. */
import type { Language } from '../../music/score/proposal';
import type { Picture, Size } from '../images';
import type { Answer, Availability, Question } from '../languageModel';
import type { Scene, TextBox } from '../recognition';
import NativeSystem from './specs/NativeSystem';

type SystemCommands = {
  /** The folder of the shipped voices and instruments. */
  findAssets: [object, { path: string }];
  findModel: [
    { language: Language },
    { availability: Availability; seesPictures: boolean },
  ];
  askModel: [Omit<Question, 'answerSoFar'> & { picturePath?: string }, Answer];
  /** A photo's upright size, from its header; nothing for a file that is no picture. */
  measurePhoto: [{ uri: string }, { photo?: Size & { bytes: number } }];
  /** Writes the photo at that size, upright, on white and with no metadata. */
  reducePhoto: [Picture & { uri: string }, { whole: boolean }];
  /** One reading for each recogniser that could read the language, or any language. */
  findText: [Picture & { language?: Language }, { readings: TextBox[][] }];
  findLabels: [Picture, Omit<Scene, 'descriptions'>];
};

let lastTicket = 0;

export async function runSystem<Command extends keyof SystemCommands>(
  command: Command,
  request: SystemCommands[Command][0],
  signal?: AbortSignal,
): Promise<SystemCommands[Command][1]> {
  const ticket = ++lastTicket;
  signal?.addEventListener('abort', () => NativeSystem.cancel(ticket));
  return JSON.parse(
    await NativeSystem.run(ticket, command, JSON.stringify(request)),
  );
}
