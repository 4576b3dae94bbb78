/** Turns a line of lyrics into words and syllables. Each language loads on first use, with its dictionary. */
import type { Language } from '../score/proposal';
import type { Word } from '../score/score';

export type Pronouncer = {
  /** Punctuation and emoji are silent. A word that can't be sung throws a Problem that names it. */
  words(line: string): Word[];
};

const PRONOUNCERS: Record<Language, () => Promise<Pronouncer>> = {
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

export async function loadPronouncer(language: Language): Promise<Pronouncer> {
  return PRONOUNCERS[language]();
}
