/** The promise of a line edit, checked on real audio. */
import { timeWords } from '../src/music/score/time';
import { linesOf } from '../src/music/versions/lineEdit';
import { decode, RATE_HZ } from './sound';

export function expectOnlyLineDiffers(before, after, score, line) {
  const words = timeWords(score, linesOf(score)[line]);
  for (const channel of ['c0', 'c1']) {
    const [a, b] = [before, after].map(file =>
      decode(file, `pan=mono|c0=${channel}`),
    );
    const differs = (sample, at) => sample !== b[at];
    expect(b).toHaveLength(a.length);
    expect(a.findIndex(differs) / RATE_HZ).toBeGreaterThan(
      words[0].startSec - 0.5,
    );
    expect(a.findLastIndex(differs) / RATE_HZ).toBeLessThan(
      words.at(-1).endSec + 4,
    );
  }
}

/** The time of the first sample that differs in either channel, or Infinity if none does. */
export function findFirstDifferenceSec(expectedPath, actualPath) {
  const timesSec = ['c0', 'c1'].map(channel => {
    const expected = decode(expectedPath, `pan=mono|c0=${channel}`);
    const actual = decode(actualPath, `pan=mono|c0=${channel}`);
    const firstIndex = expected.findIndex(
      (sample, index) => sample !== actual[index],
    );
    return firstIndex === -1 ? Infinity : firstIndex / RATE_HZ;
  });
  return Math.min(...timesSec);
}
