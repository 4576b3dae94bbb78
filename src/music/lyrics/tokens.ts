/** Finds the words of a line as people type it. Capitals, widths and the style of quotes change nothing. */
import { Problem } from '../../problem';
import type { Word } from '../score/score';
import type { Sound } from './sounds';

const LONGEST_WORD = 64;

/** The emoji and smileys that are built on a digit or a letter. */
const WORDLIKE_EMOJI =
  /[\d#]\ufe0f?\u20e3|\u2139|<3+(?!\d)|(?:^|\s)[:;]-?[dp](?=\s|$)/gi;
const APOSTROPHES = /[’‘ʼ`´′]/g;
const FULL_WIDTH = /[！-＋－-～￥]/g;
const INVISIBLE = /[\u00ad\u200b-\u200d\u2060]|\p{Variation_Selector}/gu;
/** A letter with its marks. A Korean syllable may come as its separate parts. */
const GLYPH = /\P{M}(?:\p{M}|[ﾞﾟ\u1160-\u11ff])*/gu;

/** Dotted initials, or a run of letters and figures with the signs that belong to it, or a sign that is a word. */
const TOKEN =
  /[a-z](?:\.[a-z](?![\p{L}']))+|(?:[$£€¥₹₩#](?=\d))?[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}]|['\u00ad\u200b-\u200d\u2060](?=\p{L})|[.,:](?<=\d.)(?=\d)|[ \u00a0\u202f](?<=\d.)(?=000(?!\d)))*(?:[%°$£€¥₹₩](?<=\d.)|[ \u00a0\u202f](?<=\d.)[%$£€¥₹₩](?!\d))?|[&@]|[+=](?<=\w ?.)(?= ?\w)/giu;

export type Token = {
  line: string;
  /** In lower case, with accents composed and apostrophes plain. */
  spelling: string;
  /** Where each letter of the spelling starts in the line, and where the last ends. */
  places: number[];
};

export function glyphsOf(text: string): string[] {
  return text.match(GLYPH) ?? [];
}

/** `plain` respells a letter that the language lacks. */
export function tokensOf(
  line: string,
  plain: (letter: string) => string = letter => letter.normalize('NFKC'),
): Token[] {
  // These replacements keep every character's place.
  const tidy = line
    .replace(FULL_WIDTH, wide => wide.normalize('NFKC'))
    .replace(WORDLIKE_EMOJI, emoji => ' '.repeat(emoji.length))
    .replace(APOSTROPHES, "'");
  return [...tidy.matchAll(TOKEN)].map(({ 0: text, index }) => {
    const token: Token = { line, spelling: '', places: [] };
    let place = index!;
    for (const glyph of glyphsOf(text)) {
      token.spelling += plain(
        glyph.replace(INVISIBLE, '').normalize('NFC').toLowerCase(),
      )
        .toLowerCase()
        .replace(/^\s$/, '');
      while (token.places.length < token.spelling.length) {
        token.places.push(place);
      }
      place += glyph.length;
    }
    token.places.push(place);
    return token;
  });
}

export function sliceToken(token: Token, from: number, to: number): Token {
  return {
    line: token.line,
    spelling: token.spelling.slice(from, to),
    places: token.places.slice(from, to + 1),
  };
}

export function textOf({ line, places }: Token): string {
  return line.slice(places[0], places.at(-1));
}

/** Whether nothing but spaces or a hyphen parts two tokens, so that their sounds may run together. */
export function runsOn(token: Token, next: Token | undefined): next is Token {
  return (
    next !== undefined &&
    /^(\s*|[-‐‑])$/.test(token.line.slice(token.places.at(-1), next.places[0]))
  );
}

/** Call it before any work that grows with a word's length. */
export function checkLength(token: Token): void {
  if (token.spelling.length > LONGEST_WORD) {
    throw new Problem('music.wordTooLong', {
      start: [...textOf(token)].slice(0, LONGEST_WORD / 4).join(''),
    });
  }
}

/** Where each syllable's letters start in the line. With fewer letters than syllables, as in "7", the last get none. */
function cutsOf({ places }: Token, sounds: readonly Sound[]): number[] {
  if (sounds.every(({ at }) => at !== undefined)) {
    return sounds.map(({ at }, index) => places[index && at!]);
  }
  const starts = [...new Set(places)];
  const glyphs = starts.length - 1;
  return sounds.map((_, index) => {
    const even = Math.round((index * glyphs) / sounds.length);
    return starts[Math.min(glyphs, Math.max(index, even))];
  });
}

export function wordOf(token: Token, sounds: readonly Sound[]): Word {
  const text = textOf(token);
  if (sounds.length === 0) {
    throw new Problem('music.unsingableWord', { word: text });
  }
  const [from, to] = [token.places[0], token.places.at(-1)!];
  const cuts = [...cutsOf(token, sounds), to];
  return {
    text,
    from,
    to,
    syllables: sounds.map(({ onset, vowel, coda, stressed }, index) => ({
      text: token.line.slice(cuts[index], cuts[index + 1]),
      onset,
      vowel,
      coda,
      stressed,
    })),
  };
}
