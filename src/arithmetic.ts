/** Small sums that the whole app shares. */

export function roundUp(value: number, unit: number): number {
  return Math.ceil(value / unit - 1e-9) * unit;
}

export function modulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number {
  return sum(values) / Math.max(1, values.length);
}

/** The value that `share` of the others lie below; NaN of none, which fails every comparison. */
export function quantile(values: readonly number[], share: number): number {
  return (
    [...values].sort((a, b) => a - b)[
      Math.floor(share * (values.length - 1))
    ] ?? NaN
  );
}

export function median(values: readonly number[]): number {
  return quantile(values, 0.5);
}

/** The first of the items that cost least. */
export function cheapest<T>(
  items: readonly T[],
  cost: (item: T, index: number) => number,
): T {
  const costs = items.map(cost);
  return items[costs.indexOf(Math.min(...costs))];
}

/** The cheapest path of a dynamic programme, from its last totals and each later stage's back pointers. */
export function traceBack(
  totals: readonly number[],
  cameFrom: readonly number[][],
): number[] {
  const path = [totals.indexOf(Math.min(...totals))];
  for (let stage = cameFrom.length - 1; stage >= 0; stage--) {
    path.push(cameFrom[stage][path[path.length - 1]]);
  }
  return path.reverse();
}
