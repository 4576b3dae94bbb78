/** Tells a bare wall or a covered lens, in which a language model would still name a subject. */
import type { Pixels } from '../../platform/images';

/** Out of 255, between neighbouring pixels of a thumbnail. Shading and sensor noise stay below it. */
const FAINTEST_EDGE = 8;

export function isFeatureless({ data, width }: Pixels): boolean {
  const rowBytes = 4 * width;
  const isSmooth = (at: number, before: number): boolean =>
    Math.abs(data[at] - data[before]) < FAINTEST_EDGE;
  return data.every(
    (_, at) =>
      (at % rowBytes < 4 || isSmooth(at, at - 4)) &&
      (at < rowBytes || isSmooth(at, at - rowBytes)),
  );
}
