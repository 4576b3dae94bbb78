/** How the recognisers' networks share the processor. */
import os from 'node:os';
import type { InferenceSession } from 'onnxruntime-node';

const MAX_THREADS = 4;

export const THREAD_COUNT = Math.min(MAX_THREADS, os.availableParallelism());

export const THREADING: InferenceSession.SessionOptions = {
  intraOpNumThreads: THREAD_COUNT,
  // Idle threads would otherwise spin, and take cores from the other networks.
  extra: { session: { intra_op: { allow_spinning: '0' } } },
};
