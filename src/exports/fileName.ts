/** A title as the start of a file's name, which Android, iOS, macOS, Linux and Windows all accept. */
import { i18n } from '../i18n';
import { oneLine } from '../notation/oneLine';
import { utf8 } from './utf8';

/** Of the usual 255, this leaves room for an ending. Letters are counted decomposed, as Apple stores them. */
const MOST_BYTES = 200;
const SEPARATORS = /[/\\:|]/g;
const FORBIDDEN = /[<>"?*\p{Cs}\p{Noncharacter_Code_Point}]/gu;
/** A dot hides a file, a dash makes it an option, and Windows drops a last dot or space. */
const LOOSE_ENDS = /^[\s.-]+|[\s.-]+$/g;
const WINDOWS_DEVICE =
  /^(con|prn|aux|nul|(?:com|lpt)[\d¹²³]|con(?:in|out)\$)(?= *(?:\.|$))/i;

function shortened(text: string): string {
  let bytes = 0;
  return [...text]
    .filter(
      letter => (bytes += utf8(letter.normalize('NFD')).length) <= MOST_BYTES,
    )
    .join('');
}

export function safeName(title: string): string {
  const allowed = oneLine(
    title.replace(SEPARATORS, '-').replace(FORBIDDEN, ''),
  ).replace(LOOSE_ENDS, '');
  const name = shortened(allowed).replace(LOOSE_ENDS, '');
  return name.replace(WINDOWS_DEVICE, '$1_') || i18n.t('exporting.untitled');
}
