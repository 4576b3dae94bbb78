/** Compares embeddings. The engine returns a unit vector, or a zero vector for text with no known word. */
import { fromByteArray, toByteArray } from 'base64-js';
import type { Work } from '../music/work';
import type { SongEmbedding } from '../storage/searchEntries';

const MIN_COSINE = 0.2;
const MAX_RESULTS = 20;

/** An embedding is stored as Base64, with each dimension quantized to one unsigned byte. */
const ZERO_POINT = 128;
const SCALE = 127;

export type SongVector = { songId: string; groupId: string; bytes: Uint8Array };

export function packEmbedding(vector: number[]): string {
  return fromByteArray(
    Uint8Array.from(vector, value => ZERO_POINT + Math.round(value * SCALE)),
  );
}

export function unpackEmbedding({
  embedding,
  ...ids
}: SongEmbedding): SongVector {
  return { ...ids, bytes: toByteArray(embedding) };
}

function computeCosine(vector: number[], bytes: Uint8Array): number {
  let dotProduct = 0;
  for (let index = 0; index < bytes.length; index++) {
    dotProduct += (bytes[index] - ZERO_POINT) * vector[index];
  }
  return dotProduct / SCALE;
}

/** Song ids by descending cosine, with only the best version of each group. */
export function* findNearestSongs(
  queryVector: number[],
  candidates: SongVector[],
): Work<string[]> {
  const bestByGroup = new Map<string, { songId: string; cosine: number }>();
  for (const { songId, groupId, bytes } of candidates) {
    const cosine = computeCosine(queryVector, bytes);
    if (cosine > (bestByGroup.get(groupId)?.cosine ?? MIN_COSINE)) {
      bestByGroup.set(groupId, { songId, cosine });
    }
    yield;
  }
  return [...bestByGroup.values()]
    .sort((a, b) => b.cosine - a.cosine)
    .slice(0, MAX_RESULTS)
    .map(({ songId }) => songId);
}
