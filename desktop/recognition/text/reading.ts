/** What a recogniser makes of one line. */
import { sum } from '../../../src/arithmetic';
import type { TextBox } from '../../../src/platform/recognition';

export type Reading = Required<Omit<TextBox, 'corners'>>;

/** The confidence of several words or lines together, each weighing as much as it is long. */
export function overallConfidence(
  parts: { text: string; confidence: number }[],
): number {
  return (
    sum(parts.map(part => part.confidence * part.text.length)) /
    Math.max(1, sum(parts.map(part => part.text.length)))
  );
}
