/**
 * Long computations are generators that yield every few milliseconds, so that a phone, whose
 * JavaScript has one thread and no JIT, can draw between the slices.
 */
export type Work<T> = Generator<void, T, void>;

const SLICE_MS = 12;

export async function runInSlices<T>(work: Work<T>): Promise<T> {
  for (let sliceStart = Date.now(); ;) {
    const step = work.next();
    if (step.done) {
      return step.value;
    }
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
  }
}
