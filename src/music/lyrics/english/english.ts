/** English lyrics, as people type them, into sung words. Capitals and the style of quotes change nothing. */
import { Problem } from '../../../problem';
import type { Word } from '../../score/score';
import type { Pronouncer } from '../pronouncer';
import { sayFigures } from './numbers';
import { WEAK_WORDS } from './sung';
import { divideLetters, divideSounds, type Sound } from './syllables';
import { phonesOf, spellOut } from './wordPhones';

const LONGEST_WORD = 64;

/** The emoji and smileys that are built on a digit or a letter. */
const WORDLIKE_EMOJI =
  /[\d#]\ufe0f?\u20e3|\u2139|<3+(?!\d)|(?:^|\s)[:;]-?[dp](?=\s|$)/gi;
const APOSTROPHES = /[’‘ʼ`´′]/g;
const INVISIBLE = /[\p{M}\u00ad\u200b-\u200d\u2060]/gu;

/** Dotted initials, or a run of letters and figures with the signs that belong to it, or a sign that is a word. */
const TOKEN =
  /[a-z](?:\.[a-z](?![\p{L}']))+|(?:[$£€¥₹#](?=\d))?[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}]|['\u00ad\u200b-\u200d\u2060](?=\p{L})|[.,:](?<=\d.)(?=\d))*(?:[%°$£€¥₹](?<=\d.))?|[&@]|[+=](?<=\w ?.)(?= ?\w)/giu;

/** Latin letters that are not a plain letter under an accent, or don't sound like it. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'th', þ: 'th', ı: 'i', ħ: 'h', ʻ: '',
  š: 'sh', ş: 'sh', č: 'ch', ć: 'ch', ž: 'zh', '½': ' half ', '¼': ' quarter ', '¾': ' three quarters ',
};

function plainSpelling(token: string): string {
  return token
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE, '');
}

function soundsOf(spelling: string): Sound[] {
  const spoken = /[^a-z']/.test(spelling) ? sayFigures(spelling) : spelling;
  const parts = spoken.match(/[a-z](\.[a-z])+|[a-z][a-z']*/g) ?? [];
  return parts.flatMap(part => {
    const sounds = divideSounds(
      part.includes('.') ? spellOut(part.replace(/\./g, '')) : phonesOf(part),
    );
    return WEAK_WORDS.has(part.replace(/'$/, ''))
      ? sounds.map(sound => ({ ...sound, stressed: false }))
      : sounds;
  });
}

function readWord(text: string, token: string, from: number): Word {
  if (token.length > LONGEST_WORD) {
    throw new Problem('music.wordTooLong', {
      start: [...text].slice(0, LONGEST_WORD / 4).join(''),
    });
  }
  const spelling = plainSpelling(token);
  const sounds = /[^ -~£€¥₹°]/.test(spelling) ? [] : soundsOf(spelling);
  if (sounds.length === 0) {
    throw new Problem('music.unsingableWord', { word: text });
  }
  const letters = divideLetters(text, sounds);
  return {
    text,
    from,
    to: from + text.length,
    syllables: sounds.map((sound, index) => ({
      text: letters[index],
      ...sound,
    })),
  };
}

export const english: Pronouncer = {
  words(line) {
    // Both replacements keep every character's place.
    const tidy = line
      .replace(WORDLIKE_EMOJI, emoji => ' '.repeat(emoji.length))
      .replace(APOSTROPHES, "'");
    const words = [...tidy.matchAll(TOKEN)].map(({ 0: token, index }) => {
      const to = index! + token.length;
      const dropsItsG = /in$/i.test(token) && tidy[to] === "'";
      const tellsTime =
        /^am$/i.test(token) && /\d$/.test(tidy.slice(0, index).trimEnd());
      return readWord(
        line.slice(index, to),
        dropsItsG ? `${token}'` : tellsTime ? 'a.m' : token,
        index!,
      );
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
