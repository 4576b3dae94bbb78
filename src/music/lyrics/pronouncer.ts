/** Turns a line of lyrics into words and syllables. Each language loads on first use, with its dictionary. */
import { Problem } from '../../problem';
import type { Language } from '../score/proposal';
import type { Word } from '../score/score';

export type Pronouncer = {
  /** Punctuation and emoji are silent. A word that can't be sung throws a Problem that names it. */
  words(line: string): Word[];
};

const LOADERS: Partial<Record<Language, () => Promise<Pronouncer>>> = {
  en: async () => (await import('./english/english')).english,
};

export const SUNG_LANGUAGES = Object.keys(LOADERS) as readonly Language[];

export async function loadPronouncer(language: Language): Promise<Pronouncer> {
  const load = SUNG_LANGUAGES.includes(language) && LOADERS[language];
  if (!load) {
    throw new Problem('music.unsungLanguage', {
      language,
      languages: SUNG_LANGUAGES.join(', '),
    });
  }
  return load();
}
