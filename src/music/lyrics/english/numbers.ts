/** Figures and signs, as the words that are sung for them. */
import { toCardinal, toOrdinal } from 'n2words/en-US';

/** Longer runs of digits with no commas are codes or phone numbers, read one by one. */
const LONGEST_NUMBER = 6;
const LONGEST_GROUPED_NUMBER = 15;

const CURRENCIES: Record<string, [one: string, many: string]> = {
  $: ['dollar', 'dollars'],
  '£': ['pound', 'pounds'],
  '€': ['euro', 'euros'],
  '¥': ['yen', 'yen'],
  '₹': ['rupee', 'rupees'],
};

const SIGNS: Record<string, string> = {
  '&': 'and',
  '+': 'plus',
  '=': 'equals',
  '@': 'at',
  '%': 'percent',
  '°': 'degrees',
  '#': 'number',
};

function digitByDigit(digits: string): string {
  return [...digits]
    .map(digit => (digit === '0' ? 'oh' : toCardinal(digit)))
    .join(' ');
}

function cardinal(figure: string): string {
  const digits = figure.replace(/,/g, '');
  const longest =
    digits === figure && !/000$/.test(digits)
      ? LONGEST_NUMBER
      : LONGEST_GROUPED_NUMBER;
  return digits.length > longest || /^0./.test(digits)
    ? digitByDigit(digits)
    : toCardinal(digits);
}

function yearOrCardinal(figure: string): string {
  if (!/^(1[1-9]\d|20[1-9])\d$/.test(figure)) {
    return cardinal(figure);
  }
  const year = figure.slice(2);
  return `${cardinal(figure.slice(0, 2))} ${year === '00' ? 'hundred' : cardinal(year)}`;
}

function price(sign: string, whole: string, cents = '00'): string {
  const unit = CURRENCIES[sign][whole === '1' ? 0 : 1];
  return `${cardinal(whole)} ${unit} ${Number(cents) ? toCardinal(Number(cents.padEnd(2, '0'))) : ''}`;
}

/** `token` is in lower case. Its letters stay as they are. */
export function sayFigures(token: string): string {
  return token
    .replace(
      /([$£€¥₹])(\d+(?:,\d{3})*)(?:\.(\d\d?))?/g,
      (_, sign, whole, cents) => ` ${price(sign, whole, cents)} `,
    )
    .replace(
      /(\d+(?:,\d{3})*)(?:\.(\d\d?))?([$£€¥₹])/g,
      (_, whole, cents, sign) => ` ${price(sign, whole, cents)} `,
    )
    .replace(/(\d)am$/, '$1 a.m')
    .replace(/:00$/, " o'clock")
    .replace(/:00(?!\d)/, ' ')
    .replace(/^([1-9]\d{0,5})(?:st|nd|rd|th)$/, (_, figure) =>
      toOrdinal(figure),
    )
    .replace(
      /^(\d+0)'?s$/,
      (_, figure) => `${yearOrCardinal(figure).replace(/y$/, 'ie')}s`,
    )
    .replace(
      /(\d)\.(\d+)/g,
      (_, last, decimals) => `${last} point ${digitByDigit(decimals)} `,
    )
    .replace(/\d+(?:,\d{3})*/g, figure => ` ${yearOrCardinal(figure)} `)
    .replace(/[&+=@%°#]/g, sign => ` ${SIGNS[sign]} `);
}
