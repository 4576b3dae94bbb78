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
  /** It suits quiet, breathy styles. */
  soft: boolean;
};

const RANGES = { higher: { low: 55, high: 74 }, lower: { low: 45, high: 64 } };
/** A style at least this breathy takes a soft singer, where its language has one. */
const SOFT_FROM_BREATHINESS = { higher: 0.4, lower: 0.3 };

function singer(
  name: string,
  language: Language,
  register: Register,
  tone: Pick<Voice, 'presenceDb'> &
    Partial<Pick<Voice, 'network' | 'formantScale' | 'soft'>>,
): Voice {
  return {
    id: name.toLowerCase(),
    name,
    language,
    register,
    range: RANGES[register],
    network: language,
    formantScale: 1,
    soft: false,
    ...tone,
  };
}

/** Each is named for a songbird, in its own language. */
export const VOICES: readonly Voice[] = [
  singer('Wren', 'en', 'higher', { network: 'en-wren', presenceDb: 9.5 }),
  singer('Thrush', 'en', 'lower', { network: 'en-thrush', presenceDb: 3.5 }),
];

export function findVoice(id: string): Voice | undefined {
  return VOICES.find(voice => voice.id === id);
}

export function voicesFor(language: Language): Voice[] {
  return VOICES.filter(voice => voice.language === language);
}

/** A language with no singer of its own in that register gets an English one. */
export function defaultVoice(
  language: Language,
  register: Register,
  breathiness = 0,
): Voice {
  const inRegister = (each: Language): Voice[] =>
    voicesFor(each).filter(voice => voice.register === register);
  const own = inRegister(language);
  const soft = breathiness >= SOFT_FROM_BREATHINESS[register];
  return (
    own.find(voice => voice.soft === soft) ?? own[0] ?? inRegister('en')[0]
  );
}
