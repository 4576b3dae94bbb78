/** Writes GGUF version 3, the file format of llama.cpp, as a stream. */
import { valueCount } from '../models/safetensors';
import type { TensorType } from './quantise';

const VERSION = 3;
const ALIGNMENT_BYTES = 32;
const TYPE = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 };

export type Tensor = {
  name: string;
  /** Outermost first, as in safetensors. */
  shape: number[];
  type: TensorType;
  /** Its values, in whole rows. */
  pieces(): AsyncIterable<Float32Array>;
};

/** Values are encoded with `field`. */
export type Metadata = Record<string, Buffer>;

const uint32 = (value: number): Buffer =>
  Buffer.from(Uint32Array.of(value).buffer);
const uint64 = (value: number): Buffer =>
  Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const text = (value: string): Buffer =>
  Buffer.concat([uint64(Buffer.byteLength(value)), Buffer.from(value)]);
const typed = (type: number, value: Buffer): Buffer =>
  Buffer.concat([uint32(type), value]);
const array = (type: number, items: Buffer[]): Buffer =>
  typed(
    TYPE.array,
    Buffer.concat([uint32(type), uint64(items.length), ...items]),
  );

export const field = {
  integer: (value: number): Buffer => typed(TYPE.uint32, uint32(value)),
  float: (value: number): Buffer =>
    typed(TYPE.float32, Buffer.from(Float32Array.of(value).buffer)),
  flag: (value: boolean): Buffer => typed(TYPE.bool, Buffer.of(Number(value))),
  text: (value: string): Buffer => typed(TYPE.string, text(value)),
  integers: (values: number[]): Buffer => array(TYPE.int32, values.map(uint32)),
  texts: (values: string[]): Buffer => array(TYPE.string, values.map(text)),
};

function paddingAfter(length: number): number {
  return Math.ceil(length / ALIGNMENT_BYTES) * ALIGNMENT_BYTES - length;
}

function byteLength({ shape, type }: Tensor): number {
  return valueCount(shape) * type.bytesPerValue;
}

export async function* encodeGguf(
  metadata: Metadata,
  tensors: Tensor[],
  onProgress: (fraction: number) => void,
): AsyncGenerator<Uint8Array> {
  const fields = Object.entries(metadata);
  const parts = [
    Buffer.from('GGUF'),
    uint32(VERSION),
    uint64(tensors.length),
    uint64(fields.length),
    ...fields.flatMap(([key, value]) => [text(key), value]),
  ];
  let offset = 0;
  for (const tensor of tensors) {
    parts.push(
      text(tensor.name),
      uint32(tensor.shape.length),
      ...tensor.shape.toReversed().map(uint64),
      uint32(tensor.type.id),
      uint64(offset),
    );
    offset += byteLength(tensor) + paddingAfter(byteLength(tensor));
  }
  const header = Buffer.concat(parts);
  yield header;
  yield Buffer.alloc(paddingAfter(header.length));
  for (const [index, tensor] of tensors.entries()) {
    for await (const piece of tensor.pieces()) {
      yield tensor.type.encode(piece);
    }
    yield Buffer.alloc(paddingAfter(byteLength(tensor)));
    onProgress((index + 1) / tensors.length);
  }
}
