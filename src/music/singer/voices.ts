/** The singers. Adding one takes a row here and a network in assets/voices. */
import type { Language } from '../score/proposal';

export type Register = 'higher' | 'lower';

export type Voice = {
  id: string;
  name: string;
  language: Language;
  register: Register;
  /** The comfortable range, in MIDI pitches. */
  range: { low: number; high: number };
  /** The network's name in assets/voices. */
  network: string;
  /** Scales the network's formants: below 1 is a larger singer. */
  formantScale: number;
  /** The lift from 1 to 4 kHz that carries this voice over a band. */
  presenceDb: number;
};

export const VOICES: readonly Voice[] = [
  {
    id: 'wren',
    name: 'Wren',
    language: 'en',
    register: 'higher',
    range: { low: 55, high: 74 },
    network: 'en-wren',
    formantScale: 1,
    presenceDb: 9.5,
  },
  {
    id: 'thrush',
    name: 'Thrush',
    language: 'en',
    register: 'lower',
    range: { low: 45, high: 64 },
    network: 'en-thrush',
    formantScale: 1,
    presenceDb: 3.5,
  },
];

export function findVoice(id: string): Voice | undefined {
  return VOICES.find(voice => voice.id === id);
}

export function voicesFor(language: Language): Voice[] {
  return VOICES.filter(voice => voice.language === language);
}

/** A language with no singer of its own in that register gets an English one. */
export function defaultVoice(language: Language, register: Register): Voice {
  return [...voicesFor(language), ...voicesFor('en')].filter(
    voice => voice.register === register,
  )[0];
}
