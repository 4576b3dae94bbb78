/** The system's language model on a phone, and a small open one on desktop. */
import type { Language } from '../music/score/proposal';

export type Availability =
  | 'available'
  | 'unsupportedDevice'
  | 'unsupportedLanguage'
  | 'switchedOff'
  | 'notReady';

/** Each question stands alone: the model remembers no earlier one. */
export type Question = {
  instructions: string;
  prompt: string;
  maxTokens: number;
  /** Only this many lines are wanted. An adapter that can stop early may do so. */
  maxLines?: number;
  temperature: number;
  seed: number;
};

export type Answer =
  | { kind: 'text'; text: string }
  | { kind: 'refused' }
  | { kind: 'busy'; retryAfterMs?: number };

export interface LanguageModel {
  availability(language: Language): Promise<Availability>;
  ask(question: Question, signal: AbortSignal): Promise<Answer>;
}
