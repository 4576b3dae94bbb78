/** Asks the language model for lines, with one retry, and words each way in which it can fail. */
import { deriveSeed } from '../music/random';
import type {
  Answer,
  LanguageModel,
  Question,
} from '../platform/languageModel';
import { Problem } from '../problem';

const TRIES = 2;
/** Long enough for a cold model on a busy machine to load and write a stanza. */
const ANSWER_TIMEOUT_MS = 120_000;
const BUSY_WAIT_MS = 1500;
const LONGEST_BUSY_WAIT_MS = 15_000;

type Outcome = Answer | { kind: 'timedOut' };

/** Settles as `work` does, or with nothing after `ms`. An abort rejects at once, even if the work ignores it. */
function within<T>(
  ms: number,
  signal: AbortSignal | undefined,
  work?: (signal: AbortSignal) => Promise<T>,
): Promise<T | undefined> {
  const child = new AbortController();
  let cleanUp = (): void => {};
  return new Promise<T | undefined>((resolve, reject) => {
    const stop = (): void => reject(new Problem('writing.stopped'));
    if (signal?.aborted) {
      return stop();
    }
    const timer = setTimeout(() => resolve(undefined), ms);
    signal?.addEventListener('abort', stop);
    cleanUp = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', stop);
      child.abort();
    };
    work?.(child.signal).then(resolve, reject);
  }).finally(() => cleanUp());
}

/** The model, and the signal that stops the whole piece of writing. */
export type Asking = { model: LanguageModel; signal?: AbortSignal };

async function askOnce(
  { model, signal }: Asking,
  question: Question,
): Promise<Outcome> {
  const answer = await within(ANSWER_TIMEOUT_MS, signal, child =>
    model.ask(question, child),
  );
  return answer ?? { kind: 'timedOut' };
}

/** For what the song can do without: one try, and no text if it fails. */
export async function askIfAble(
  asking: Asking,
  question: Question,
): Promise<string> {
  const outcome = await askOnce(asking, question);
  return outcome.kind === 'text' ? outcome.text : '';
}

/** `read` returns what is wanted from an answer, or why there is nothing. */
export async function askFor<T extends object>(
  asking: Asking,
  question: Question,
  read: (text: string) => T | 'malformed' | 'refused',
): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    const outcome = await askOnce(asking, {
      ...question,
      seed: deriveSeed(question.seed, attempt),
    });
    const result = outcome.kind === 'text' ? read(outcome.text) : outcome.kind;
    if (typeof result !== 'string') {
      return result;
    }
    const waitMs =
      outcome.kind === 'busy' ? (outcome.retryAfterMs ?? BUSY_WAIT_MS) : 0;
    if (attempt === TRIES || waitMs > LONGEST_BUSY_WAIT_MS) {
      throw new Problem(`writing.${result}`);
    }
    await within(waitMs, asking.signal);
  }
}
