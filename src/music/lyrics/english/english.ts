/** English, from a dictionary, with rules for the words that it lacks. */
import { plainLetter } from '../alphabetic';
import type { Pronouncer } from '../pronouncer';
import { unstressed, type Sound } from '../sounds';
import { checkLength, tokensOf, wordOf, type Token } from '../tokens';
import { sayFigures } from './numbers';
import { WEAK_WORDS } from './sung';
import { divideLetters, divideSounds } from './syllables';
import { phonesOf, spellOut } from './wordPhones';

const FRACTIONS: Record<string, string> = {
  '½': ' half ',
  '¼': ' quarter ',
  '¾': ' three quarters ',
};

/** Nothing, for letters of another script. */
export function englishSounds(spelling: string): Sound[] {
  if (/[^ -~£€¥₹₩°]/.test(spelling)) {
    return [];
  }
  const spoken = /[^a-z']/.test(spelling) ? sayFigures(spelling) : spelling;
  const parts = spoken.match(/[a-z](\.[a-z])+|[a-z][a-z']*/g) ?? [];
  return parts.flatMap(part => {
    const sounds = divideSounds(
      part.includes('.') ? spellOut(part.replace(/\./g, '')) : phonesOf(part),
    );
    return WEAK_WORDS.has(part.replace(/'$/, '')) ? unstressed(sounds) : sounds;
  });
}

/** "Singin'" has dropped its g, and "am" after a figure tells the time. */
function inContext({ line, spelling, places }: Token): string {
  if (
    spelling.endsWith('in') &&
    /['’‘ʼ`´′]/.test(line.charAt(places.at(-1)!))
  ) {
    return `${spelling}'`;
  }
  return spelling === 'am' && /\d$/.test(line.slice(0, places[0]).trimEnd())
    ? 'a.m'
    : spelling;
}

export const english: Pronouncer = {
  words(line) {
    const words = tokensOf(
      line,
      letter => FRACTIONS[letter] ?? plainLetter(letter),
    ).map(token => {
      checkLength(token);
      const word = wordOf(token, englishSounds(inContext(token)));
      divideLetters(word.text, word.syllables).forEach((text, index) => {
        word.syllables[index].text = text;
      });
      return word;
    });
    words.forEach(({ text, syllables }, index) => {
      if (
        text.toLowerCase() === 'the' &&
        words[index + 1]?.syllables[0].onset === ''
      ) {
        syllables[0].vowel = 'i';
      }
    });
    return words;
  },
};
