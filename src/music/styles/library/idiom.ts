/** How the harmonic idioms in harmonies/ are written down. */
import type { Progression, Style } from '../style';

export type Idiom = Style['harmony'];

/** Each string is one progression to choose from, with its bars split by `|`. */
export function bars(...written: string[]): Progression[] {
  return written.map(progression => progression.split(' | '));
}
