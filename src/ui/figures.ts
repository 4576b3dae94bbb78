/** Numbers as the screens write them. */

/** 75 is "1:15". */
export function clockTime(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** Rounded down, so that only finished work reads 100. */
export function percent(fraction: number): number {
  return Math.floor(fraction * 100);
}
