/** Groups a pasted poem into verses and choruses. Only the grouping is ours: lines stay byte for byte. */
import type { Passage, SectionKind } from '../score/proposal';
import { readRows, type Heading, type Row } from './rows';
import { wordsKey } from './wordsKey';

export { wordsKey };

const USUAL_LINES = 4;
/** A longer run of lines is divided into several passages. */
const MOST_LINES = 8;
/** Two lines that come back together are a refrain; one may be chance. */
const FEWEST_REFRAIN_LINES = 2;

/** Alone on a line, these may as well be the end of a sentence. */
const EVERYDAY_HEADING = /^\s*(?:hook|bridge|coda|puente|ponte?)\.?\s*$/i;
const ROMAN_NUMERALS =
  'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(
    ' ',
  );
type Stanza = { lines: string[]; heading?: Heading; times?: number };

function stanzaKey({ lines }: Stanza): string {
  return wordsKey(lines.join(''));
}

/** In double-spaced text every line has a blank one above it, and only a wider gap parts stanzas. */
function spacingOf(rows: Row[]): number {
  return rows
    .slice(1)
    .reduce((least, row) => Math.min(least, row.gap), Infinity);
}

/** In a text with no other headings, "Bridge" is one only where it opens a stanza. */
function withEverydayWords(rows: Row[]): Row[] {
  if (rows.some(row => row.heading && !EVERYDAY_HEADING.test(row.text))) {
    return rows;
  }
  const spacing = spacingOf(rows);
  return rows.map((row, at) =>
    row.gap > spacing && rows[at + 1]?.gap === spacing
      ? row
      : { ...row, heading: undefined },
  );
}

/** Stanzas may be numbered, from the first or the second up to the last. Any other figure is sung. */
function withoutNumbers(stanzas: Stanza[]): Stanza[] {
  const numbers = stanzas.map(({ lines }) => {
    const key = lines.length > 2 ? wordsKey(lines[0]) : '';
    return Number(key) || ROMAN_NUMERALS.indexOf(key) + 1;
  });
  const second = numbers.indexOf(2);
  const isNumbered = (at: number): boolean => numbers[at] === at - second + 2;
  return second > 0 && numbers.every((_, at) => at < second || isNumbered(at))
    ? stanzas.map((stanza, at) =>
        numbers[at] && isNumbered(at)
          ? { ...stanza, lines: stanza.lines.slice(1) }
          : stanza,
      )
    : stanzas;
}

function readStanzas(rows: Row[]): Stanza[] {
  const spacing = spacingOf(rows);
  const stanzas: Stanza[] = [];
  let chorusOpening: string | undefined;
  for (const { text, gap, heading, stanzaTimes } of rows) {
    if (heading) {
      stanzas.push({ heading, lines: [], times: heading.times });
      continue;
    }
    const open = stanzas.at(-1);
    const isChorus = open?.heading?.kind === 'chorus';
    if (isChorus) {
      chorusOpening ??= wordsKey(text);
    }
    // A heading reaches over a gap to its lines, unless it only calls the chorus back.
    const awaitsLines =
      open?.lines.length === 0 &&
      (!isChorus || wordsKey(text) === chorusOpening);
    if (open && (gap <= spacing || awaitsLines)) {
      open.lines.push(text);
    } else {
      stanzas.push({ lines: [text] });
    }
    if (stanzaTimes) {
      stanzas[stanzas.length - 1].times = stanzaTimes;
    }
  }
  return stanzas;
}

function countEach(keys: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  keys.forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  return counts;
}

/** Cuts a run of lines before and after each block that comes back within it. */
function cutAtRefrains(lines: string[]): string[][] {
  const keys = lines.map(wordsKey);
  const firstSeen = new Map<string, number>();
  const cuts = new Set([0]);
  for (let at = 0; at + FEWEST_REFRAIN_LINES <= keys.length;) {
    const opening = keys.slice(at, at + FEWEST_REFRAIN_LINES).join('\n');
    const earlier = firstSeen.get(opening) ?? at;
    firstSeen.set(opening, earlier);
    let length = 0;
    while (
      earlier + length < at &&
      keys[earlier + length] === keys[at + length]
    ) {
      length++;
    }
    if (length < FEWEST_REFRAIN_LINES) {
      at++;
      continue;
    }
    [earlier, earlier + length, at, at + length].forEach(cut => cuts.add(cut));
    at += length;
  }
  const blocks: string[][] = [];
  lines.forEach((line, index) =>
    cuts.has(index)
      ? blocks.push([line])
      : blocks[blocks.length - 1].push(line),
  );
  return blocks;
}

/** Quatrains, with a single line that is left over joined to the last. */
function cutIntoQuatrains(lines: string[]): string[][] {
  if (lines.length <= MOST_LINES) {
    return [lines];
  }
  const count = Math.ceil((lines.length - 1) / USUAL_LINES);
  return Array.from({ length: count }, (_, index) =>
    lines.slice(
      index * USUAL_LINES,
      index + 1 < count ? (index + 1) * USUAL_LINES : undefined,
    ),
  );
}

function divideLongStanzas(
  stanzas: Stanza[],
  cut: (lines: string[]) => string[][],
): Stanza[] {
  const counts = countEach(stanzas.map(stanzaKey));
  return stanzas.flatMap(stanza =>
    !stanza.times &&
    stanza.lines.length >= MOST_LINES &&
    counts.get(stanzaKey(stanza)) === 1
      ? cut(stanza.lines).map(lines => ({ lines }))
      : [stanza],
  );
}

export function splitPoem(text: string): Passage[] {
  const stanzas = [cutAtRefrains, cutIntoQuatrains].reduce(
    divideLongStanzas,
    withoutNumbers(readStanzas(withEverydayWords(readRows(text)))),
  );
  const counts = countEach(stanzas.map(stanzaKey));
  const kindOf = (stanza: Stanza): SectionKind =>
    stanza.heading?.kind ??
    (counts.get(stanzaKey(stanza)) === 1 ? 'verse' : 'chorus');

  let chorus =
    stanzas.find(each => each.lines.length > 0 && kindOf(each) === 'chorus')
      ?.lines ?? [];
  return stanzas.flatMap(stanza => {
    const kind = kindOf(stanza);
    if (kind === 'chorus' && stanza.lines.length > 0) {
      chorus = stanza.lines;
    }
    const lines = kind === 'chorus' ? chorus : stanza.lines;
    const times = lines.length > 0 ? (stanza.times ?? 1) : 0;
    return Array.from({ length: times }, () => ({ kind, lines }));
  });
}
