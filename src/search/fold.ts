/** The one spelling in which lyrics, queries and the table of meanings meet. */
import { plainWords } from '../writing/words';

const KATAKANA_TO_HIRAGANA = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);
const SPELT_OUT: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o' };

/** Latin accents and Devanagari's nukta, which people leave out. Other marks change the letter. */
const ACCENTS = /[\u0300-\u036f\u093c]/g;

/** Words with single spaces between. Each Chinese, Japanese or Korean character is a word. */
export function fold(text: string): string {
  return plainWords(text)
    .join(' ')
    .normalize('NFD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(/[ßæœø]/g, letter => SPELT_OUT[letter])
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
    );
}
