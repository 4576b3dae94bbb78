/** Reads weights from a safetensors file a piece at a time, so that a model never has to fit in memory. */
import { open } from 'node:fs/promises';

const LENGTH_BYTES = 8;
const MAX_HEADER_BYTES = 100_000_000;

type Entry = { dtype: string; shape: number[]; data_offsets: [number, number] };

export type Safetensors = {
  names: string[];
  shape(name: string): number[];
  /** The whole tensor, or `count` of its values from the one at `from`, in row order. */
  read(name: string, from?: number, count?: number): Promise<Float32Array>;
  close(): Promise<void>;
};

export function valueCount(shape: readonly number[]): number {
  return shape.reduce((product, size) => product * size, 1);
}

/** A bfloat16 is the upper half of a float32. */
function widen(halves: Uint16Array): Float32Array {
  const pairs = new Uint16Array(2 * halves.length);
  for (let index = 0; index < halves.length; index++) {
    pairs[2 * index + 1] = halves[index];
  }
  return new Float32Array(pairs.buffer);
}

export async function openSafetensors(file: string): Promise<Safetensors> {
  const handle = await open(file);

  async function readBytes(at: number, length: number): Promise<ArrayBuffer> {
    const bytes = new Uint8Array(length);
    const { bytesRead } = await handle.read(bytes, 0, length, at);
    if (bytesRead < length) {
      throw new Error(`${file} is cut short`);
    }
    return bytes.buffer;
  }

  async function readHeader(): Promise<ArrayBuffer> {
    const prefix = new DataView(await readBytes(0, LENGTH_BYTES));
    const length = Number(prefix.getBigUint64(0, true));
    if (length > MAX_HEADER_BYTES) {
      throw new Error(`${file} is not a safetensors file`);
    }
    return readBytes(LENGTH_BYTES, length);
  }

  const header = await readHeader().catch(async error => {
    await handle.close();
    throw error;
  });
  const entries = new Map<string, Entry>(
    Object.entries(JSON.parse(new TextDecoder().decode(header))),
  );
  entries.delete('__metadata__');

  function entryOf(name: string): Entry {
    const entry = entries.get(name);
    if (!entry) {
      throw new Error(`${file} has no tensor ${name}`);
    }
    return entry;
  }

  return {
    names: [...entries.keys()],
    shape: name => entryOf(name).shape,
    async read(name, from = 0, count = valueCount(entryOf(name).shape) - from) {
      const { dtype, data_offsets: offsets } = entryOf(name);
      const start = LENGTH_BYTES + header.byteLength + offsets[0];
      switch (dtype) {
        case 'F32':
          return new Float32Array(await readBytes(start + 4 * from, 4 * count));
        case 'BF16':
          return widen(
            new Uint16Array(await readBytes(start + 2 * from, 2 * count)),
          );
        default:
          throw new Error(`${name} is ${dtype}; only F32 and BF16 are read`);
      }
    },
    close: () => handle.close(),
  };
}
