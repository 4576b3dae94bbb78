/** Keys, as people write them and as the Score holds them. */

export type Mode = 'major' | 'minor';

/** `tonic` is a letter with an optional `#` or `b`. */
export type Key = { tonic: string; mode: Mode };

const WRITTEN_KEY =
  /^([a-g])[\s-]*(?:(#|♯|sharp)|(b|♭|flat))?[\s-]*(major|maj|minor|min|m)?$/i;

/** Reads "C", "f#m", "B♭ minor" or "E flat major". */
export function parseKey(text: string): Key | undefined {
  const match = WRITTEN_KEY.exec(text.trim());
  if (!match) {
    return undefined;
  }
  const [, letter, sharp, flat, mode = 'M'] = match;
  return {
    tonic: letter.toUpperCase() + (sharp ? '#' : flat ? 'b' : ''),
    mode: mode === 'M' || /^maj/i.test(mode) ? 'major' : 'minor',
  };
}

export function keyName({ tonic, mode }: Key): string {
  return `${tonic} ${mode}`;
}
