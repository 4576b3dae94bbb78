/** A name or a word in Latin letters, sung as English with the sounds that another language has. */
import { plainLetter } from './alphabetic';
import { englishSounds } from './english/english';
import { wordTable } from './rewrite';
import {
  isNucleus,
  splitPhones,
  syllabify,
  unplaced,
  type Sound,
} from './sounds';

export type Accent = {
  /** A `wordTable` from English phones to the language's, where they differ. */
  phones: string;
  /** For a language with no clusters: what may close a syllable, and the vowel that other consonants get. */
  simple?: { codas: string; vowelAfter(consonant: string): string };
};

export const LATIN_RUN = /[a-zß-ɏḀ-ỿ][a-zß-ɏḀ-ỿ'.]*/;

const ONSET = /^([^^ŋ][ʰʲ]?)?[jw]?$/;

export function borrower({
  phones,
  simple,
}: Accent): (word: string) => Sound[] {
  const table = wordTable(phones);
  const own = (english: string): string =>
    english.replace(/ɜɹ|./g, phone => table.get(phone) ?? phone);

  function opened(phone: string, index: number, all: string[]): string {
    const [before = '', after = ''] = [all[index - 1], all[index + 1]];
    const stands =
      !simple ||
      isNucleus(phone.replace('^', '')) ||
      isNucleus(after) ||
      /^[jw]$/.test(after) ||
      (simple.codas.includes(phone) && isNucleus(before.replace('^', '')));
    return stands ? phone : phone + simple.vowelAfter(phone);
  }

  return word => {
    const said = englishSounds([...word].map(plainLetter).join(''))
      .map(
        ({ onset, vowel, coda, stressed }) =>
          own(onset) +
          (stressed ? 'ˈ' : '') +
          own(vowel + (simple ? coda.replace('ɹ', '') : coda)),
      )
      .join('');
    return unplaced(
      syllabify(
        [{ said: splitPhones(said).map(opened).join(''), at: 0 }],
        ONSET,
      ),
    );
  };
}
