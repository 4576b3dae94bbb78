/** Figures and signs, as the words that are sung for them in any language. */
import { wordTable } from './rewrite';

/** Longer runs of digits with no grouping are codes or phone numbers, read one by one. */
const LONGEST_NUMBER = 6;
const LONGEST_GROUPED_NUMBER = 15;

/** Figures and signs, among the letters of a word. */
export const FIGURE_RUN = /[\d&+=@#$£€¥₹₩][\d.,:⁄%°$£€¥₹₩]*/;

export type Numerals = {
  cardinal(digits: string): string;
  /** A digit read by itself, where that differs from its number. */
  digit?(digit: string): string;
  /** What parts thousands. The other of the two starts the decimals. */
  groupMark: ',' | '.';
  point: string;
  /** A `wordTable` of signs. A currency's word for exactly one follows a slash. */
  signs: string;
  /** The form of "one" before a currency, where it differs. */
  one?: string;
};

/** The reader takes a token in lower case, and leaves its letters as they are. */
export function figureReader(numerals: Numerals): (token: string) => string {
  const { cardinal, digit = cardinal, groupMark, point, one } = numerals;
  const signs = wordTable(numerals.signs);
  const whole = `\\d+(?:(?:[${groupMark}]\\d\\d)*[${groupMark}]\\d{3}(?!\\d)|[.,]000(?!\\d))*`;
  const price = new RegExp(`(${whole})(?:[.,](\\d\\d?))?([$£€¥₹₩])`, 'g');
  const decimalMark = groupMark === ',' ? '[.]' : '[.,]';
  const number = new RegExp(`(${whole})(?:${decimalMark}(\\d+))?`, 'g');

  const digitByDigit = (digits: string): string =>
    [...digits].map(each => digit(each)).join(' ');

  function sayWhole(figure: string): string {
    const digits = figure.replace(/\D/g, '');
    const longest =
      digits === figure && !/000$/.test(digits)
        ? LONGEST_NUMBER
        : LONGEST_GROUPED_NUMBER;
    return digits.length > longest || /^0./.test(digits)
      ? digitByDigit(digits)
      : cardinal(digits);
  }

  function sayPrice(units: string, cents: string, sign: string): string {
    const [many, single = many] = signs.get(sign)!.split('/');
    const amount =
      units === '1'
        ? `${one ?? cardinal(units)} ${single}`
        : `${sayWhole(units)} ${many}`;
    const change = Number(cents.padEnd(2, '0'));
    return ` ${amount} ${change ? cardinal(String(change)) : ''} `;
  }

  return token =>
    token
      .replace(/([$£€¥₹₩])(\d[\d.,]*)/g, '$2$1')
      .replace(price, (_, units, cents = '', sign) =>
        sayPrice(units, cents, sign),
      )
      .replace(/:00(?!\d)/, ' ')
      // A date or a count, such as "1,2,3".
      .replace(/^\d\d?([.,]\d\d?)+[.,](\d\d?|\d{4})$/, list =>
        list.split(/[.,]/).map(Number).join(' '),
      )
      .replace(number, (_, figure, decimals) =>
        decimals
          ? ` ${sayWhole(figure)} ${point} ${digitByDigit(decimals)} `
          : ` ${sayWhole(figure)} `,
      )
      .replace(
        /[&+=@%°#$£€¥₹₩]/g,
        sign => ` ${signs.get(sign)!.split('/')[0]} `,
      );
}
