/** Compares meanings. The engine gives each as a vector of unit length, or of zeros for words that it doesn't know. */
import type { Work } from '../music/work';

/** Below this cosine, a song has nothing to do with the query. */
const LEAST_LIKENESS = 0.2;
const MOST_SONGS = 20;

/** An embedding is stored as Base64, a byte for each dimension. */
const ZERO = 128;
const STEPS = 127;

export function packEmbedding(meaning: number[]): string {
  return btoa(
    String.fromCharCode(
      ...meaning.map(value => ZERO + Math.round(value * STEPS)),
    ),
  );
}

export function* nearest(
  meaning: number[],
  songs: { songId: string; embedding: string }[],
): Work<string[]> {
  const alike: { songId: string; likeness: number }[] = [];
  for (const { songId, embedding } of songs) {
    const bytes = atob(embedding);
    let sum = 0;
    for (let at = 0; at < bytes.length; at++) {
      sum += (bytes.charCodeAt(at) - ZERO) * meaning[at];
    }
    if (sum / STEPS >= LEAST_LIKENESS) {
      alike.push({ songId, likeness: sum });
    }
    yield;
  }
  return alike
    .sort((a, b) => b.likeness - a.likeness)
    .slice(0, MOST_SONGS)
    .map(({ songId }) => songId);
}
