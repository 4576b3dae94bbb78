/**
 * How the Japanese dictionary is packed, so that all but its keys are ASCII. A word's senses are
 * parted by spaces. Each is its class in two digits, its cost in one, and then its reading.
 */

const FIRST_DIGIT = '#'.charCodeAt(0);
const BASE = 92;
const FIRST_KANA = 'ァ'.charCodeAt(0);
const COST = { least: -9000, step: 250 };

/** Likelier words, and likelier pairs of classes, cost less. A reading is in katakana. */
export type Sense = { wordClass: number; cost: number; reading: string };

const digit = (value: number): string =>
  String.fromCharCode(FIRST_DIGIT + value);

export function packCost(cost: number): string {
  const steps = Math.round((cost - COST.least) / COST.step);
  return digit(Math.max(0, Math.min(BASE - 1, steps)));
}

export function costAt(packed: string, at: number): number {
  return COST.least + COST.step * (packed.charCodeAt(at) - FIRST_DIGIT);
}

export function packSense({ wordClass, cost, reading }: Sense): string {
  return (
    digit(Math.floor(wordClass / BASE)) +
    digit(wordClass % BASE) +
    packCost(cost) +
    reading.replace(/./g, kana => digit(kana.charCodeAt(0) - FIRST_KANA))
  );
}

export function unpackSense(packed: string): Sense {
  const [high, low, , ...kana] = [...packed].map(
    each => each.charCodeAt(0) - FIRST_DIGIT,
  );
  return {
    wordClass: high * BASE + low,
    cost: costAt(packed, 2),
    reading: String.fromCharCode(...kana.map(code => FIRST_KANA + code)),
  };
}
