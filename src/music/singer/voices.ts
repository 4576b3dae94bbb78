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
/** The formant scale that makes a lower singer of a higher one's network. */
const LARGER = 0.86;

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
  singer('Lark', 'en', 'higher', {
    network: 'en-wren',
    formantScale: 1.07,
    presenceDb: 8.5,
    soft: true,
  }),
  singer('Robin', 'en', 'lower', {
    network: 'en-wren',
    formantScale: LARGER,
    presenceDb: 11,
    soft: true,
  }),
  singer('Alondra', 'es', 'higher', { presenceDb: 5.5 }),
  singer('Mirlo', 'es', 'lower', { presenceDb: 6, formantScale: LARGER }),
  singer('Alouette', 'fr', 'higher', { presenceDb: 9.5 }),
  singer('Merle', 'fr', 'lower', { presenceDb: 10, formantScale: LARGER }),
  singer('Lerche', 'de', 'higher', { presenceDb: 4 }),
  singer('Fink', 'de', 'lower', { presenceDb: 5, formantScale: LARGER }),
  singer('Rondine', 'it', 'higher', { presenceDb: 6.5 }),
  singer('Usignolo', 'it', 'lower', { presenceDb: 7, formantScale: LARGER }),
  singer('Cotovia', 'pt', 'higher', { presenceDb: 5.5 }),
  singer('Melro', 'pt', 'lower', { presenceDb: 6, formantScale: LARGER }),
  singer('Hibari', 'ja', 'higher', { presenceDb: 6 }),
  singer('Mozu', 'ja', 'lower', { presenceDb: 6.5, formantScale: LARGER }),
  singer('Yunque', 'zh', 'higher', { presenceDb: 5.5 }),
  singer('Huamei', 'zh', 'lower', { presenceDb: 6, formantScale: LARGER }),
  singer('Jebi', 'ko', 'higher', { presenceDb: 7 }),
  singer('Kkachi', 'ko', 'lower', { presenceDb: 7.5, formantScale: LARGER }),
  singer('Koyal', 'hi', 'higher', { presenceDb: 9 }),
  singer('Papiha', 'hi', 'lower', { presenceDb: 9.5, formantScale: LARGER }),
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
