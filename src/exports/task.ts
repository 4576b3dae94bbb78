/** How long work is watched and stopped. */

export type Task = {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(done: number): void;
};

/** Reports progress, or throws if the work is no longer wanted. */
export function reach({ signal, onProgress }: Task, done: number): void {
  if (signal?.aborted) {
    throw new Error('Stopped');
  }
  onProgress?.(done);
}
