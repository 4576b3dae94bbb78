/** How a line of a song goes in each language, for asking a model to write one. */
import type { Language } from '../music/score/proposal';

type Habits = {
  /** A small model follows an example's language and line length far better than an instruction. */
  example: readonly string[];
  /** How many syllables say what one says in English. */
  length: number;
  /** Asked for syllables, a model writes telegrams, so it is asked for these. */
  unit: 'words' | 'characters';
  unitsPerSyllable: number;
  /** Enough for a long line. */
  tokensPerLine: number;
};

// prettier-ignore
export const VERSE_HABITS: Record<Language, Habits> = {
  en: { length: 1, unit: 'words', unitsPerSyllable: 0.75, tokensPerLine: 18,
    example: ['The bus was late, the sky was grey,', 'You made me laugh there anyway.'] },
  es: { length: 1.25, unit: 'words', unitsPerSyllable: 0.55, tokensPerLine: 22,
    example: ['El autobús no quiso llegar,', 'Contigo me gusta esperar.'] },
  fr: { length: 1.15, unit: 'words', unitsPerSyllable: 0.65, tokensPerLine: 22,
    example: ['Le bus est en retard ce soir,', 'Tu me fais rire sur le trottoir.'] },
  de: { length: 1.1, unit: 'words', unitsPerSyllable: 0.65, tokensPerLine: 22,
    example: ['Der Bus kam spät, der Tag war grau,', 'Mit dir wird jeder Himmel blau.'] },
  it: { length: 1.3, unit: 'words', unitsPerSyllable: 0.5, tokensPerLine: 22,
    example: ['L’autobus tarda ad arrivare,', 'Con te è bello anche aspettare.'] },
  pt: { length: 1.25, unit: 'words', unitsPerSyllable: 0.55, tokensPerLine: 22,
    example: ['O ônibus custou a chegar,', 'Com você é bom esperar.'] },
  ja: { length: 1.5, unit: 'characters', unitsPerSyllable: 0.8, tokensPerLine: 24,
    example: ['バスが来ない雨の朝', '君と笑って待っていた'] },
  zh: { length: 1.1, unit: 'characters', unitsPerSyllable: 1, tokensPerLine: 20,
    example: ['公交车迟迟没有来', '有你陪着就不怕等待'] },
  ko: { length: 1.3, unit: 'words', unitsPerSyllable: 0.4, tokensPerLine: 26,
    example: ['버스는 늦고 비가 와도', '너와 함께 웃고 있어'] },
  hi: { length: 1.3, unit: 'words', unitsPerSyllable: 0.6, tokensPerLine: 48,
    example: ['बस आई है देर से आज', 'अच्छी लगी तेरी आवाज़'] },
};

/** A line length that was chosen for English, in another language. */
export function syllablesFor(language: Language, english: number): number {
  return Math.round(english * VERSE_HABITS[language].length);
}
