/** Tells the words of pasted lyrics from their markings: headings, directions, repeats, chords and time stamps. */
import type { SectionKind } from '../score/proposal';
import { wordsKey } from './wordsKey';

/** Each as its `wordsKey`. */
const HEADINGS: Record<string, string> = {
  intro: 'intro イントロ 前奏 인트로',
  verse: `verse stanza prechorus verso estrofa precoro couplet prérefrain strophe strofa preritornello
    estrofe prérefrão aメロ bメロ 主歌 벌스 अंतरा अन्तरा`,
  chorus: `chorus postchorus refrain hook estribillo coro ritornello refrão サビ 大サビ 副歌 후렴 코러스
    मुखड़ा कोरस`,
  bridge: 'bridge puente pont ponte cメロ 桥段 橋段 브릿지',
  outro: 'outro coda アウトロ 尾奏 아웃트로',
};
const HEADING_KINDS = Object.fromEntries(
  Object.entries(HEADINGS).flatMap(([kind, words]) =>
    words.split(/\s+/).map(word => [word, kind as SectionKind]),
  ),
);
/** Matched against a line's `wordsKey`. */
const HEADING = new RegExp(
  '^(?:repeat|first|second|third|fourth|last|final|\\d(?:st|nd|rd|th)?)?' +
    `(${Object.keys(HEADING_KINDS).join('|')}|(?<=\\d)[番절])` +
    '(?:\\d{1,2}|one|two|three|four|five|i{1,3}|iv|vi{0,3}|[一二三四])??' +
    '(?:repeat)?(?:x([1-9])|([1-9])x)?$',
);
/** "Chorus: Come in" or "[Chorus] Come in". */
const HEADED_LINE =
  /^\s*(\[[^\]]{1,40}\]|\([^)]{1,20}\)|[^:：]{1,20}[:：])\s*(\S.*)$/;
/** Matched against a bracketed line's `wordsKey`. The composer decides where the band plays alone. */
const DIRECTION = /^(?:instrumental|interlude|fadeout|\w*solo$|break$|end$)/;
const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** A rule between stanzas, such as "* * *", counts as a blank line. */
const BLANK = /^[\s\p{Cf}\p{Pd}*_=~•·]*$/u;
/** "(x2)" at the end of a line, or on a line of its own. */
const REPEAT = /[([](?:[x×] ?([2-9])|([2-9]) ?[x×])[)\]]$/i;
/** An LRC file's time stamps, and its lines about itself. */
const LRC_TAGS =
  /[[<]\d{1,2}:\d\d(?:[.:]\d{1,3})?[\]>]|^\[(?:ti|ar|al|au|by|re|ve|tool|offset|length|#):.*\]/g;
const CHORD =
  '[A-G][#b♯♭]?(?:maj|min|m|dim|aug)?\\d{0,2}(?:(?:sus|add|[#b])\\d{0,2})?(?:/[A-G][#b♯♭]?)?';
const LONE_CHORD = new RegExp(`^${CHORD}$`);
const BRACKETED_CHORDS = new RegExp(`\\[${CHORD}\\]`, 'g');

export type Heading = { kind: SectionKind; times: number };
export type Row = {
  text: string;
  /** The blank lines above it. */
  gap: number;
  heading?: Heading;
  /** How often the stanza that it ends is sung. */
  stanzaTimes?: number;
};

function readHeading(line: string): Heading | undefined {
  // In square brackets, a heading may go on to say who sings: "[Verse 1: Anna]".
  const label = /^\[([^:\]]*):[^\]]*\]$/.exec(line.trim())?.[1] ?? line;
  const match = HEADING.exec(wordsKey(label.replace('×', 'x')));
  // "bridge." is the end of a sentence that was wrapped, and "Hook!" is a cry.
  return match && !/(?:^\s*\p{Ll}.*\.|[,;!?])\s*$/u.test(line)
    ? {
        kind: HEADING_KINDS[match[1]] ?? 'verse',
        times: Number(match[2] ?? match[3] ?? 1),
      }
    : undefined;
}

function isDirection(line: string): boolean {
  return /^\s*\[.*\]\s*$/.test(line) && DIRECTION.test(wordsKey(line));
}

function isChords(line: string): boolean {
  return line.match(/[^\s|]+/g)?.every(name => LONE_CHORD.test(name)) ?? false;
}

/** Chords are spaced out over their words. "A B C D E F G" is sung. */
function withoutChordLines(lines: string[]): string[] {
  return lines.some(
    line =>
      isChords(line) && /\S(?:\s\s|\t)\s*\S|\||\S\S\s+\S|\S\s+\S\S/.test(line),
  )
    ? lines.filter(line => !isChords(line))
    : lines;
}

function withoutTags(line: string): string {
  const bare = line.replace(LRC_TAGS, '').replace(BRACKETED_CHORDS, '');
  return bare === line ? line : bare.trim();
}

function apartFromHeading(line: string): string[] {
  const [, label, words] = HEADED_LINE.exec(line) ?? [];
  return label && readHeading(label) && !readHeading(line)
    ? [label, words]
    : [line];
}

function readRepeat(line: string): { text: string; times: number } {
  const mark = REPEAT.exec(line.trimEnd());
  return mark
    ? {
        text: line.slice(0, mark.index).trimEnd(),
        times: Number(mark[1] ?? mark[2]),
      }
    : { text: line, times: 1 };
}

export function readRows(pasted: string): Row[] {
  const lines = pasted
    .replace(/^\uFEFF/, '')
    .split(LINE_END)
    .map(withoutTags)
    .flatMap(apartFromHeading);
  const rows: Row[] = [];
  let gap = 0;
  for (const line of withoutChordLines(lines)) {
    const heading = readHeading(line);
    const { text, times } = heading
      ? { text: line, times: 1 }
      : readRepeat(line);
    if (!BLANK.test(text) && !isDirection(text)) {
      for (let time = 0; time < times; time++) {
        rows.push({ text, gap, heading });
        gap = 0;
      }
    } else if (times > 1 && BLANK.test(text) && rows.length > 0) {
      rows[rows.length - 1].stanzaTimes = times;
    } else {
      gap++;
    }
  }
  return rows;
}
