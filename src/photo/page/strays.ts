/** Writing that is no part of any verse: numbers, addresses, watermarks, misread scenery and signs in the background. */
import { sum } from '../../arithmetic';
import type { Size } from '../../platform/images';
import { weightedMedian } from './geometry';
import { lettersIn, type Run, textOf, typical } from './run';

const NEVER_SUNG = [
  // Page and stanza numbers.
  /^\W*(p|pp|pg|page|p[aá]g|p[aá]gina|seite|s|no|nr|पृष्ठ)\.? ?[\d०-९]+( ?(of|de|di|von|sur|\/) ?\d+)?\W*$/i,
  /^第? ?\d+ ?(页|頁|ページ|쪽)$/,
  /^[-–—([ ]*(?=[CLXVI])C{0,3}(X[CL]|L?X{0,3})(I[XV]|V?I{0,3})[-–—.)\] ]*$/,
  /^[-–—([ ]*(?=[xvi])x{0,3}(i[xv]|v?i{0,3})[-–—.)\] ]*$/,
  // Addresses and watermarks.
  /https?:|\bwww\b|\w\.(com|org|net|edu|info|io|co\.\w\w)\b|^[@#]\w+$|\w@\w+\.\w/i,
  /^(©|\(c\))|© ?\d|^copyright\b|all rights reserved|\bisbn\b/i,
  /shutterstock|getty ?images|\bistock|\balamy\b|dreamstime|adobe stock|depositphotos|stock photo/i,
  /^shot on (iphone|oneplus|mi|redmi|realme|oppo|vivo|moto|poco)\b|^scanned (with|by) /i,
  // The labels of a song sheet.
  /^[[(]?(chorus|verse|refrain|bridge|intro|outro|couplet|estribillo|coro|strophe|strofa|ritornello|refrão) ?\d*[\]):.]*$/i,
];

const MIN_CONFIDENCE = 0.2;
/** A scrap this short must be read well, and about as well as the page, to be believed. */
const SCRAP_LETTERS = 3;
const SCRAP_CONFIDENCE_SHARE = 0.65;
/** Writing that is barely legible, and this small beside what reads well, is fine print. */
const FINE_PRINT_SHARE = 0.6;
const LEGIBLE = 0.6;
/** Type this many times larger or smaller than the verse belongs to something else. */
const FOREIGN_SIZE_RATIO = 1.7;
const FAR_BELOW_EM = 9;
const FAR_ASIDE_EM = 3;
const NEAR_EM = 1;
/** A lone row with less than this share of the largest block's letters is not the main text. */
const MINOR_SHARE = 0.25;
const MIN_LETTERS_IN_A_VERSE_ROW = 10;

/** Fewer letters than a card's shortest greeting. */
const MIN_LETTERS = 7;
const MIN_PAGE_CONFIDENCE = 0.4;
/** A line across this share of the photo's longer side is offered even when it is barely read, for the user to mend. */
const CLOSE_UP_SPAN = 0.6;
const MIN_CLOSE_UP_CONFIDENCE = 0.25;
/** With fewer letters than this, writing must span a good share of the photo to be what was photographed. */
const VERSE_LETTERS = 50;
const MIN_GREETING_SPAN = 0.3;
const MIN_DOUBTFUL_SPAN = 0.55;
const WELL_READ = 0.75;
/** Small writing wholly within this share of the top or the bottom is a stamp or a caption. */
const EDGE_SHARE = 0.12;

/** The rows that can be ruled out by their own text. */
export function findNeverSung(rows: Run[]): Run[] {
  const pageConfidence = typical(rows, 'confidence');
  const clearEm = typical(
    rows.filter(row => row.confidence >= LEGIBLE),
    'em',
  );
  const isFinePrint = (row: Run): boolean =>
    row.confidence < LEGIBLE && row.em < FINE_PRINT_SHARE * clearEm;
  return rows.filter(
    row => isFinePrint(row) || isNeverSung(row, pageConfidence),
  );
}

function isNeverSung(
  { text, confidence, letters }: Run,
  pageConfidence: number,
): boolean {
  const digits = text.replace(/[^\d०-९]/g, '').length;
  return (
    letters <= Math.max(1, digits) ||
    confidence < MIN_CONFIDENCE * pageConfidence ||
    (letters <= SCRAP_LETTERS &&
      confidence < SCRAP_CONFIDENCE_SHARE * pageConfidence) ||
    NEVER_SUNG.some(pattern => pattern.test(text))
  );
}

/** The rows of a column that stand beside its main text, not in it. */
export function findMarginalia(rows: Run[]): Run[] {
  const em = typical(rows, 'em');
  const edge = (side: 'left' | 'right'): number =>
    weightedMedian(
      rows.map(row => ({ value: row[side], weight: row.letters })),
    );
  const [left, right] = [
    edge('left') - FAR_ASIDE_EM * em,
    edge('right') + FAR_ASIDE_EM * em,
  ];
  return rows.filter(row => row.right < left || row.left > right);
}

/** The small blocks that lie away from the main text or are in type of quite another size. */
export function findStrayBlocks(blocks: Run[][]): Run[][] {
  const em = typical(blocks.flat(), 'em');

  const most = Math.max(...blocks.map(lettersIn));
  const isForeign = (block: Run[]): boolean =>
    Math.abs(Math.log(typical(block, 'em') / em)) >
    Math.log(FOREIGN_SIZE_RATIO);
  const isMain = (block: Run[]): boolean =>
    lettersIn(block) === most ||
    (!isForeign(block) &&
      lettersIn(block) >= MIN_LETTERS_IN_A_VERSE_ROW * block.length &&
      (block.length > 1 || lettersIn(block) >= MINOR_SHARE * most));
  const touches = (a: Run, b: Run): boolean =>
    Math.abs(a.y - b.y) < FAR_BELOW_EM * em &&
    Math.max(a.left, b.left) - Math.min(a.right, b.right) < NEAR_EM * em;

  const reached = blocks.filter(isMain);
  for (const block of reached) {
    reached.push(
      ...blocks.filter(
        other =>
          !reached.includes(other) &&
          other.some(row => block.some(near => touches(row, near))),
      ),
    );
  }
  return blocks.filter(block => !reached.includes(block));
}

/** Whether these lines are what the photo was taken for, and not a shop front or a label that happens to be in it. */
export function isWorthSinging(lines: Run[], photo: Size): boolean {
  const text = textOf(lines);
  const letters = lettersIn(lines);
  const isPhrase = /\S\S \S\S|\S \S+ \S|[\u3041-\ud7a3]/.test(text);
  const widths = lines
    .map(line => line.right - line.left)
    .sort((a, b) => b - a);
  const span = sum(widths.slice(0, 2)) / Math.min(photo.width, photo.height);
  const isStamp = lines
    .flatMap(line => line.outlines.flat())
    .every(
      ({ y }) => Math.min(y, photo.height - y) < EDGE_SHARE * photo.height,
    );
  const confidence = typical(lines, 'confidence');
  const isCloseUp =
    widths[0] >= CLOSE_UP_SPAN * Math.max(photo.width, photo.height);
  const isVerse =
    letters >=
    Math.max(VERSE_LETTERS, MIN_LETTERS_IN_A_VERSE_ROW * lines.length);
  return (
    letters >= MIN_LETTERS &&
    isPhrase &&
    !isStamp &&
    confidence >= (isCloseUp ? MIN_CLOSE_UP_CONFIDENCE : MIN_PAGE_CONFIDENCE) &&
    (isVerse ||
      span >= (confidence >= WELL_READ ? MIN_GREETING_SPAN : MIN_DOUBTFUL_SPAN))
  );
}
