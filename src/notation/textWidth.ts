/** How wide text will be on the screen, in ems. It comes from a table, so that no layout waits for a measurement. */
import WIDTHS from '../../assets/notation/widths.json';
import { sum } from '../arithmetic';
import type { Face } from './engraving/marks';

/** The system's own fonts draw whatever the table lacks. */
const SQUARE = /[\u2e80-\ud7a3\uff00-\uff60]/;
const UNSEEN = /[\u0300-\u036f\u200c\u200d\ufe00-\ufe0f]/;
const EMS = { square: 1, picture: 1.25, letter: 0.65 };

export function textWidth(text: string, face: Face = 'text'): number {
  const widths: Record<string, number> = WIDTHS[face];
  return sum(
    [...text]
      .filter(character => !UNSEEN.test(character))
      .map(
        character =>
          widths[character] ??
          EMS[
            SQUARE.test(character)
              ? 'square'
              : character >= '\u2190'
                ? 'picture'
                : 'letter'
          ],
      ),
  );
}
