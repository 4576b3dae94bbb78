/** How English sings figures: years in pairs, decades, ordinals and the time. */
import { toCardinal, toOrdinal } from 'n2words/en-US';
import { figureReader } from '../figures';

const YEAR = /(?<![\d,.$£€¥₹₩])(1[1-9]|20(?=[1-9]))(\d\d)(?![\d$£€¥₹₩])/g;

const sayNumbers = figureReader({
  cardinal: toCardinal,
  digit: digit => (digit === '0' ? 'oh' : toCardinal(digit)),
  groupMark: ',',
  point: 'point',
  signs: `& and, + plus, = equals, @ at, % percent, ° degrees, # number, $ dollars/dollar,
    £ pounds/pound, € euros/euro, ¥ yen, ₹ rupees/rupee, ₩ won`,
});

function sayWithYears(token: string): string {
  return sayNumbers(
    token.replace(
      YEAR,
      (_, century, year) => `${century} ${year === '00' ? 'hundred' : year}`,
    ),
  );
}

/** `token` is in lower case. Its letters stay as they are. */
export function sayFigures(token: string): string {
  return sayWithYears(
    token
      .replace(/(\d)am$/, '$1 a.m')
      .replace(/:00$/, " o'clock")
      .replace(/^([1-9]\d{0,5})(?:st|nd|rd|th)$/, (_, figure) =>
        toOrdinal(figure),
      )
      .replace(
        /^(\d+0)'?s$/,
        (_, figure) => `${sayWithYears(figure).trim().replace(/y$/, 'ie')}s`,
      ),
  );
}
