/** Tells the verse from what is printed around it: running heads, the title, the author and notes at the foot. */
import { median } from '../../arithmetic';
import { endsInPause, endsSentence, inCapitals } from './lettering';
import { joined, lettersIn, middleOf, type Run, textOf, typical } from './run';

/** Sizes of type, against the verse's. */
const LARGER = 1.14;
const MUCH_LARGER = 1.3;
const SMALLER = 0.88;
const MUCH_SMALLER = 0.76;

const MAX_HEADING_ROWS = 3;
const MAX_HEADING_LETTERS = 60;
/** Old books end a title with a full stop; anything longer that ends so is verse. */
const MAX_WORDS_BEFORE_A_STOP = 4;
const MAX_NAME_LETTERS = 10;
const CURT_SHARE = 0.55;
/** A heading needs this much verse under it; on a shorter card, every word is sung. */
const MIN_VERSE_ROWS = 2;
const MIN_VERSE_TO_HEADING = 1.5;
/** A signature is set this far to the right of the verse. */
const SET_RIGHT_EM = 2;

const BYLINE =
  /^(([Ww]ords|[Mm]usic|[Ll]yrics|[Ww]ritten|[Tt]ranslated|[Aa] poem) )?([Bb]y|BY|[Pp]ar|[Pp]or|[Vv]on|[Dd][ei]):? /;
const CREDIT =
  /^(作者|作詞|作词|글|지은이|कवि|रचना|लेखक) ?[:：/-]|^\(?(anon(ymous|yme|ym|imo)?|an[óô]nimo|trad(itional)?)\.?\)?$/i;
const DASHED = /^[-–—―~ー]+ ?/;
const NAME =
  /^\p{Lu}[\p{L}.'’-]*( (\p{Lu}[\p{L}.'’-]*|d[aeiou]s?['’]?|del|la|v[ao]n|y)){0,3} \p{Lu}[\p{L}'’-]+$/u;
const EASTERN_NAME = /^([\u3400-\u9fff] ?){2,5}$|^([\uac00-\ud7a3] ?){3}$/;
const YEAR = /\b(1[4-9]|20)\d\d\W*$/;

export type Headings = { rows: Run[]; title?: string };

/** Takes a page's blocks of rows, in reading order. */
export function findHeadings(blocks: Run[][]): Headings {
  const verse = blocks.map(block => [...block]);
  const type = describeType(blocks.flat());
  const head: Run[] = [];
  const canSpare = (rows: Run[]): boolean => {
    const rest = verse.flat().filter(row => !rows.includes(row));
    return (
      rest.length >= MIN_VERSE_ROWS &&
      lettersIn(rest) >=
        MIN_VERSE_TO_HEADING *
          lettersIn([...head.filter(row => type.size(row) > LARGER), ...rows])
    );
  };

  const foot: Run[] = [];
  while (
    verse.length > 1 &&
    canSpare(verse[verse.length - 1]) &&
    isFoot(verse, type)
  ) {
    foot.push(...verse.splice(-1)[0]);
  }

  while (verse.length > 1 && canSpare(verse[0]) && isHead(verse, head, type)) {
    head.push(...verse.splice(0, 1)[0]);
  }

  // A title or a name may stand no farther from the verse than its lines do from each other.
  const [first = [], last = []] = [verse[0], verse.at(-1)];
  while (
    first.length > 1 &&
    canSpare([first[0]]) &&
    isAttachedHead(first[0], head, type)
  ) {
    head.push(...first.splice(0, 1));
  }
  if (
    last.length > 1 &&
    canSpare(last.slice(-1)) &&
    isSignature(last[last.length - 1].text)
  ) {
    foot.push(...last.splice(-1));
  }
  const between = verse
    .filter(block => block.length === 1 && canSpare(block))
    .flat()
    .filter(
      row =>
        isLabel(row) &&
        (type.size(row) > MUCH_LARGER ||
          type.size(row) < MUCH_SMALLER ||
          type.shouts(row)),
    );
  return {
    rows: [...head, ...between, ...foot],
    title: chooseTitle(head, type),
  };
}

type Type = {
  size(row: Run): number;
  shouts(row: Run): boolean;
  standsOut(row: Run): boolean;
  isName(row: Run): boolean;
  /** Far shorter than a line of this verse, and with no stop. */
  isCurt(row: Run): boolean;
};

function describeType(rows: Run[]): Type {
  const em = typical(rows, 'em');
  const usualLetters = median(rows.map(row => row.letters));
  const mixedCase =
    rows.filter(row => inCapitals(row.text)).length < rows.length / 2;
  const size = (row: Run): number => row.em / em;
  const shouts = (row: Run): boolean => mixedCase && inCapitals(row.text);
  // Verse in capitals, or of five Chinese characters a line, looks like names throughout.
  const namesShow =
    rows.filter(row => isName(row.text)).length <= rows.length / 2;
  return {
    size,
    shouts,
    isCurt: row =>
      row.letters < CURT_SHARE * usualLetters && !endsSentence(row.text),
    isName: row => namesShow && isName(row.text),
    standsOut: row => size(row) > LARGER || size(row) < SMALLER || shouts(row),
  };
}

function isHead([block, ...rest]: Run[][], above: Run[], type: Type): boolean {
  if (block.length > MAX_HEADING_ROWS || !block.every(isLabel)) {
    return false;
  }
  const stanzaRows = median(
    rest.flatMap(stanza => stanza.map(() => stanza.length)),
  );
  const marked = block.filter(
    row => type.standsOut(row) || isCredit(row.text) || type.isName(row),
  );
  if (block.length > 1) {
    const plain = block.filter(
      row =>
        !marked.includes(row) &&
        !(stanzaRows > block.length && type.isCurt(row)),
    ).length;
    return (
      plain === 0 ||
      (plain === 1 &&
        (stanzaRows > block.length || type.size(block[0]) > MUCH_LARGER) &&
        !endsSentence(textOf(block)))
    );
  }
  const titled = above.some(row => type.size(row) > LARGER);
  const isSentence =
    endsSentence(block[0].text) &&
    block[0].text.split(' ').length > MAX_WORDS_BEFORE_A_STOP;
  return (
    marked.length > 0 ||
    (stanzaRows > 1 &&
      !isSentence &&
      (!titled || block[0].letters <= MAX_NAME_LETTERS))
  );
}

function isAttachedHead(row: Run, above: Run[], type: Type): boolean {
  return (
    isLabel(row) &&
    (type.size(row) > MUCH_LARGER ||
      (above.length === 0
        ? type.shouts(row)
        : isCredit(row.text) || (isName(row.text) && type.standsOut(row))))
  );
}

function isFoot(blocks: Run[][], type: Type): boolean {
  const [above, block] = blocks.slice(-2);
  if (block.every(row => type.size(row) < MUCH_SMALLER)) {
    return true;
  }
  const reach = SET_RIGHT_EM * typical(above, 'em');
  const isSetRight = (row: Run): boolean =>
    row.left > median(above.map(each => each.left)) + reach &&
    middleOf(row) > median(above.map(middleOf)) + reach / 2;
  const isNote = (row: Run): boolean =>
    isCredit(row.text) ||
    isSignature(row.text) ||
    type.isName(row) ||
    YEAR.test(row.text) ||
    (type.isCurt(row) && endsSentence(textOf(above))) ||
    (!endsSentence(row.text) &&
      (DASHED.test(row.text) ||
        type.standsOut(row) ||
        (block.length === 1 && isSetRight(row))));
  return (
    block.length <= MAX_HEADING_ROWS &&
    block.every(isLabel) &&
    (block.every(isNote) || isSignature(block[0].text))
  );
}

/** The largest heading that names no author. A large one may take several rows; of plain ones, the first may be a running head. */
function chooseTitle(head: Run[], type: Type): string | undefined {
  const candidates = head.filter(
    row =>
      type.size(row) > LARGER ||
      (type.size(row) > SMALLER && !isCredit(row.text)),
  );
  const largest = Math.max(...candidates.map(type.size));
  const alike = candidates.filter(row => type.size(row) * LARGER > largest);
  if (largest > MUCH_LARGER) {
    return alike.reduce((title, row) => joined(title, row)).text;
  }
  return (alike.filter(row => !isName(row.text)).at(-1) ?? alike.at(0))?.text;
}

function isLabel({ text, letters }: Run): boolean {
  return letters <= MAX_HEADING_LETTERS && !endsInPause(text);
}

function isName(text: string): boolean {
  const name = text.replace(/[ ,(]*\d{4}.*$/, '');
  return NAME.test(name) || EASTERN_NAME.test(name);
}

function isCredit(text: string): boolean {
  const name = text.replace(BYLINE, '');
  return CREDIT.test(name) || (name !== text && isName(name));
}

function isSignature(text: string): boolean {
  const name = text.replace(DASHED, '').replace(/\.$/, '');
  return DASHED.test(text) && (isName(name) || isCredit(name));
}
