// @ts-check
/** Runs the picture encoder once, in a worker, since a run holds its thread. Plain JavaScript, so that it starts without a build. */
import { parentPort, workerData } from 'node:worker_threads';
import { InferenceSession, Tensor } from 'onnxruntime-node';

const { stages, options, pixels, shape } = workerData;

/** @type {Tensor} */
let state = new Tensor('float32', pixels, shape);
for (const file of stages) {
  const stage = await InferenceSession.create(file, options);
  state = (await stage.run({ input: state })).output;
  await stage.release();
}
parentPort?.postMessage(state.data);
