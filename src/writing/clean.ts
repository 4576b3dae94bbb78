/** Finds the lyrics in a language model's answer, among its preambles, headings, markup and loops. */
import { splitPoem, wordsKey } from '../music/lyrics/passages';
import { capitalise, plainWords, typedWords, unquote } from './words';

const THOUGHT = /<think>[\s\S]*?(?:<\/think>|$)/g;
const MARKUP = /[*_`~]|\p{Extended_Pictographic}|[\uFE0F\u200D]/gu;
const LABEL =
  /^(?:[-–•>]+|\d+[.):]|(?:line|verse|chorus|bridge|title)\s*\d*\s*:)\s*/i;
/** "(8 syllables)", "[softly]" */
const ASIDE = /\([^()]*\)|\[[^[\]]*\]/g;
const NOT_LYRICS = [
  /^(?:idea|about|note):|, in English\.$/i,
  /^#|:$|[{}[\]<>=|\\]|^(?:json|text|markdown)$/i,
  /^(?:sure|certainly|of course|absolutely)[!.]/i,
  /^here(?:['’]s| is| are) .*\b(?:song|lines?|title|lullaby|jingle)\b/i,
  /\b(?:lyrics|syllables|stanza|rhyming lines|(?:this|first|second) (?:verse|chorus)|let me know if|hope this helps)\b/i,
];
const REFUSAL =
  /^(?:sorry|as an? (?:ai|language model)|i(?:['’]m| am) (?:sorry|unable|not able)|i (?:apologi[sz]e|can['’]?t|cannot|won['’]t))\b.*\b(?:assist|help (?:you )?with|requests?|content|lyrics|(?:write|create|generate|provide) (?:that|this|a song|songs))\b/i;
/** A line with fewer different words than this share of its length is a loop. */
const LEAST_VARIETY = 0.35;

export function isRefusal(answer: string): boolean {
  return REFUSAL.test(answer.trim());
}

function tidy(line: string): string {
  return capitalise(
    unquote(
      typedWords(line.trim().replace(LABEL, '').replace(ASIDE, '')).join(' '),
    ),
  );
}

function isLyric(line: string): boolean {
  const words = plainWords(line);
  return (
    new Set(words).size > LEAST_VARIETY * words.length &&
    !NOT_LYRICS.some(pattern => pattern.test(line))
  );
}

/** The answer's lines, each once, leaving out any that is among `known`. */
export function cleanLines(
  answer: string,
  known: readonly string[] = [],
): string[] {
  const seen = new Set(known.map(wordsKey));
  const isNew = (line: string): boolean =>
    seen.size < seen.add(wordsKey(line)).size;
  return splitPoem(
    answer.replace(THOUGHT, '').replace(MARKUP, '').replaceAll(' / ', '\n'),
  )
    .flatMap(({ lines }) => lines.map(tidy))
    .filter(isLyric)
    .filter(isNew);
}
