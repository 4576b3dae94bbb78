/** Three ways to multiply by one of the checkpoint's matrices, which trade exactness against size and speed. */
import type { Graph } from './graph';

const BLOCK_WEIGHTS = 64;
const BLOCK_PEAK_LEVEL = 127;
const BLOCK_ZERO_LEVEL = 128;
/** AVX2 adds pairs of products in 16 bits, which larger levels could overflow. */
const ROW_PEAK_LEVEL = 64;
const INT8_ACCURACY_LEVEL = 4;

export function exactLinear(
  graph: Graph,
  value: string,
  matrix: string,
): string {
  return graph.op('MatMul', [
    value,
    transposed(graph, 'FLOAT', matrix, weights => weights),
  ]);
}

/** Eight bits, with a scale for each output and each token: the quickest on hundreds of tokens. */
export function rowScaledLinear(
  graph: Graph,
  value: string,
  matrix: string,
): string {
  const [outputs, inputs] = graph.checkpoint.shape(matrix);
  const peaks = graph.op('ReduceMax', [
    graph.op('Abs', [value]),
    graph.integers([-1]),
  ]);
  const product = graph.op('DynamicQuantizeMatMul', [
    graph.op('Div', [value, peaks]),
    transposed(graph, 'INT8', matrix, weights =>
      toLevels(weights, inputs, ROW_PEAK_LEVEL),
    ),
    graph.constant('FLOAT', [outputs], async () =>
      toScales(await graph.checkpoint.read(matrix), inputs, ROW_PEAK_LEVEL),
    ),
  ]);
  return graph.op('Mul', [product, peaks]);
}

/** Eight bits, scaled block by block, so that an outlier spoils only its own block. */
export function blockScaledLinear(
  graph: Graph,
  value: string,
  matrix: string,
): string {
  const [outputs, inputs] = graph.checkpoint.shape(matrix);
  const blocks = inputs / BLOCK_WEIGHTS;
  const levels = graph.constant(
    'UINT8',
    [outputs, blocks, BLOCK_WEIGHTS],
    async () =>
      toLevels(
        await graph.checkpoint.read(matrix),
        BLOCK_WEIGHTS,
        BLOCK_PEAK_LEVEL,
        BLOCK_ZERO_LEVEL,
      ),
  );
  const scales = graph.constant('FLOAT', [outputs * blocks], async () =>
    toScales(
      await graph.checkpoint.read(matrix),
      BLOCK_WEIGHTS,
      BLOCK_PEAK_LEVEL,
    ),
  );
  return graph.op('MatMulNBits', [value, levels, scales], {
    K: inputs,
    N: outputs,
    bits: 8,
    block_size: BLOCK_WEIGHTS,
    accuracy_level: INT8_ACCURACY_LEVEL,
  });
}

function transposed(
  graph: Graph,
  type: 'FLOAT' | 'INT8',
  matrix: string,
  convert: (weights: Float32Array) => Float32Array | Uint8Array,
): string {
  const [rows, columns] = graph.checkpoint.shape(matrix);
  return graph.constant(type, [columns, rows], async () => {
    const source = convert(await graph.checkpoint.read(matrix));
    const target = source.slice();
    for (let row = 0; row < rows; row++) {
      for (let column = 0; column < columns; column++) {
        target[column * rows + row] = source[row * columns + column];
      }
    }
    return target;
  });
}

/** For each run of weights, the step between levels that puts its largest at `peak`. */
function toScales(
  weights: Float32Array,
  runLength: number,
  peak: number,
): Float32Array {
  return new Float32Array(weights.length / runLength).map((_, run) => {
    let largest = 0;
    for (let at = run * runLength; at < (run + 1) * runLength; at++) {
      largest = Math.max(largest, Math.abs(weights[at]));
    }
    return largest / peak || 1;
  });
}

/** A byte for each weight; a negative level wraps to its two's complement. */
function toLevels(
  weights: Float32Array,
  runLength: number,
  peak: number,
  zero = 0,
): Uint8Array {
  const levels = new Uint8Array(weights.length);
  toScales(weights, runLength, peak).forEach((scale, run) => {
    for (let at = run * runLength; at < (run + 1) * runLength; at++) {
      levels[at] = Math.floor(weights[at] / scale + 0.5) + zero;
    }
  });
  return levels;
}
