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
  /**
   * How the answer starts; the model gives what follows. An adapter that can't start an answer
   * puts this below the prompt.
   */
  answerSoFar?: string;
  maxTokens: number;
  /** Only this many lines are wanted, headings aside. An adapter that can stop early may do so. */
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
