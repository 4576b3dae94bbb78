/** What a line's letters say about its setting: how wide they run, and how the line starts and ends. */

/** Typical advances, in ems; the first match counts. */
const ADVANCES: [RegExp, number][] = [
  [/[\u0300-\u036f\u0900-\u0902\u093c\u0941-\u0948]/, 0],
  [/\u094d/, -0.25],
  [/[\u093e-\u0940\u0949-\u094c]/, 0.26],
  [/[\u0904-\u0939]/, 0.62],
  [/[\u3000-\u9fff\uac00-\ud7a3\uff01-\uff5e—…]/, 1],
  [/[ ijlíìîï.,:;'’!|]/, 0.27],
  [/[frtIJ()-]/, 0.35],
  [/[mwMW]/, 0.8],
  [/[A-ZÀ-Þ]/, 0.67],
];
const USUAL_ADVANCE = 0.5;
/** A wide stop at the end of a line inks only this much of its square. */
const WIDE_STOP_INK = 0.35;
const UNSPACED = /[\u3000-\u9fff\uff01-\uff5e]/;

export function widthInEms(text: string): number {
  return [...text].reduce(
    (width, letter) =>
      width +
      (ADVANCES.find(([letters]) => letters.test(letter))?.[1] ??
        USUAL_ADVANCE),
    /[、。，；：！]$/.test(text) ? WIDE_STOP_INK - 1 : 0,
  );
}

export function startsLower(text: string): boolean {
  return /^\P{L}*\p{Ll}/u.test(text);
}

export function startsUpper(text: string): boolean {
  return /^\P{L}*\p{Lu}/u.test(text);
}

export function inCapitals(text: string): boolean {
  return /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);
}

export function endsSentence(text: string): boolean {
  return /[.!?…。！？।॥][\s"'”’»)」]*$/.test(text);
}

export function endsInPause(text: string): boolean {
  return /[,;:，、；：—]$/.test(text);
}

/** What goes between two parts of a line: Chinese and Japanese have no spaces. */
export function spaceBetween(before: string, after: string): string {
  return UNSPACED.test(before.slice(-1)) && UNSPACED.test(after[0]) ? '' : ' ';
}

/** The least of a line that a printer could have fitted on the line above. */
export function firstWord(text: string): string {
  return UNSPACED.test(text[0]) ? text[0] : text.split(' ')[0];
}
