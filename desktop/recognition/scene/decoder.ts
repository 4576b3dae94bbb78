/** Runs the language model on one picture. Replies branch from a shared start, and each sees only its own past. */
import { Tensor, type InferenceSession } from 'onnxruntime-node';
import { CACHE_NAMES, HEAD_WIDTH, KEY_HEADS, WATCHED_HEADS } from './layout';

const HIDDEN = -1e9;

/** A sequence of tokens that the model has read. */
export type Thread = {
  /** Where its tokens lie in the model's memory. */
  slots: number[];
  /** How well each token of the vocabulary would continue it. */
  logits: Float32Array;
  /** For each watched head, how much its last token attended to each slot. */
  gaze: Float32Array[];
};

export type Continuation = { after?: Thread; tokens: number[] };

/** Reads all the continuations in one run, and returns a thread for each. */
export type Decoder = (continuations: Continuation[]) => Promise<Thread[]>;

export function startDecoder(
  session: InferenceSession,
  cells: Tensor,
): Decoder {
  const empty = new Tensor(new Float32Array(), [KEY_HEADS, 1, 0, HEAD_WIDTH]);
  let memory: InferenceSession.ReturnType | undefined;
  let used = 0;

  return async continuations => {
    const tokens = continuations.flatMap(each => each.tokens);
    const total = used + tokens.length;
    const mask = new Float32Array(tokens.length * total).fill(HIDDEN);
    const positions: number[] = [];
    const lastRows: number[] = [];
    const threads = continuations.map(continuation => {
      const slots = [...(continuation.after?.slots ?? [])];
      continuation.tokens.forEach(() => {
        const row = positions.length;
        positions.push(slots.length);
        slots.push(used + row);
        slots.forEach(slot => (mask[row * total + slot] = 0));
      });
      lastRows.push(positions.length - 1);
      return slots;
    });

    const results = await session.run({
      ...Object.fromEntries(
        CACHE_NAMES.map(name => [`past_${name}`, memory?.[name] ?? empty]),
      ),
      cells,
      tokens: new Tensor('int64', tokens, [1, tokens.length]),
      positions: new Tensor('int64', positions, [1, tokens.length]),
      mask: new Tensor(mask, [tokens.length, total]),
      asked: new Tensor('int64', lastRows),
    });
    memory = results;
    used = total;

    const part = ({ data, size }: Tensor, index: number): Float32Array => {
      const length = size / threads.length;
      return (data as Float32Array).subarray(
        index * length,
        (index + 1) * length,
      );
    };
    return threads.map((slots, index) => ({
      slots,
      logits: part(results.logits, index),
      gaze: WATCHED_HEADS.map((_, head) =>
        part(results[`gaze_${head}`], index),
      ),
    }));
  };
}
