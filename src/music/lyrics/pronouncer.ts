/** Turns a line of lyrics into words and syllables. Each language loads on first use, with its dictionary. */
import { Problem } from '../../problem';
import type { Language } from '../score/proposal';
import type { Word } from '../score/score';
import { voicesFor } from '../singer/voices';

export type Pronouncer = {
  /** Punctuation and emoji are silent. A word that can't be sung throws a Problem that names it. */
  words(line: string): Word[];
};

/** A voice is trained on its language's pronouncer, so these don't wait for a singer. */
export const PRONOUNCERS: Record<Language, () => Promise<Pronouncer>> = {
  en: async () => (await import('./english/english')).english,
  es: async () => (await import('./spanish/spanish')).spanish,
  fr: async () => (await import('./french/french')).french,
  de: async () => (await import('./german/german')).german,
  it: async () => (await import('./italian/italian')).italian,
  pt: async () => (await import('./portuguese/portuguese')).portuguese,
  ja: async () => (await import('./japanese/japanese')).japanese,
  zh: async () => (await import('./chinese/chinese')).chinese,
  ko: async () => (await import('./korean/korean')).korean,
  hi: async () => (await import('./hindi/hindi')).hindi,
};

export const SUNG_LANGUAGES: readonly Language[] = (
  Object.keys(PRONOUNCERS) as Language[]
).filter(language => voicesFor(language).length > 0);

export async function loadPronouncer(language: Language): Promise<Pronouncer> {
  if (!SUNG_LANGUAGES.includes(language)) {
    throw new Problem('music.unsungLanguage', {
      language,
      languages: SUNG_LANGUAGES.join(', '),
    });
  }
  return PRONOUNCERS[language]();
}
