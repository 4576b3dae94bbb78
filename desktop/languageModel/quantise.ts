/** GGML's block formats: 32 weights share one half-precision scale. */
/* eslint-disable no-bitwise */

const BLOCK = 32;
const SCALE_BYTES = 2;

export type TensorType = {
  /** GGML's number for it. */
  id: number;
  bytesPerValue: number;
  encode(values: Float32Array): Uint8Array;
};

const asFloat = new Float32Array(1);
const asBits = new Uint32Array(asFloat.buffer);
/** Moves a float32's exponent to a half's bias, subnormal numbers included. */
const HALF_REBIAS = 2 ** -112;

function toHalf(value: number): number {
  asFloat[0] = Math.abs(value) * HALF_REBIAS;
  return (value < 0 ? 0x8000 : 0) | ((asBits[0] + 0x1000) >>> 13);
}

/** The block's value that lies furthest from zero, with its sign. */
function peakOf(values: Float32Array, from: number): number {
  let peak = 0;
  for (let at = from; at < from + BLOCK; at++) {
    if (Math.abs(values[at]) > Math.abs(peak)) {
      peak = values[at];
    }
  }
  return peak;
}

export const F32: TensorType = {
  id: 0,
  bytesPerValue: 4,
  encode: values =>
    new Uint8Array(values.buffer, values.byteOffset, values.byteLength),
};

export const Q4_0: TensorType = {
  id: 2,
  bytesPerValue: 1 / 2 + SCALE_BYTES / BLOCK,
  encode(values) {
    const bytes = Buffer.alloc(values.length * Q4_0.bytesPerValue);
    for (let from = 0, out = 0; from < values.length; from += BLOCK) {
      const scale = peakOf(values, from) / -8;
      const inverse = scale ? 1 / scale : 0;
      out = bytes.writeUInt16LE(toHalf(scale), out);
      for (let at = from; at < from + BLOCK / 2; at++) {
        const low = Math.min(15, (values[at] * inverse + 8.5) | 0);
        const high = Math.min(15, (values[at + BLOCK / 2] * inverse + 8.5) | 0);
        bytes[out++] = low | (high << 4);
      }
    }
    return bytes;
  },
};

export const Q8_0: TensorType = {
  id: 8,
  bytesPerValue: 1 + SCALE_BYTES / BLOCK,
  encode(values) {
    const bytes = Buffer.alloc(values.length * Q8_0.bytesPerValue);
    for (let from = 0, out = 0; from < values.length; from += BLOCK) {
      const scale = peakOf(values, from) / 127;
      const inverse = scale ? 1 / scale : 0;
      out = bytes.writeUInt16LE(toHalf(scale), out);
      for (let at = from; at < from + BLOCK; at++) {
        bytes[out++] = Math.round(values[at] * inverse);
      }
    }
    return bytes;
  },
};
