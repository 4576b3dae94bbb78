/** The singers behind the lead in a chorus. */
import { deriveSeed } from '../random';
import type { Quality } from '../score/proposal';
import type { Score } from '../score/score';
import { takeOf, type Delivery } from './expression';
import { harmonise, type Side } from './harmonise';
import type { TimedNote } from './phrasing';
import type { VocalPart } from './vocalClip';

/** A singer with no side doubles the tune. */
type Singer = Pick<VocalPart, 'gainDb' | 'pan' | 'lateSec' | 'formantScale'> & {
  side?: Side;
};

export type Choir = readonly Singer[];

const CHORUS: Choir = [
  { gainDb: -15, pan: -0.7, lateSec: 0.014, formantScale: 0.98 },
  { gainDb: -13, pan: 0.5, lateSec: 0.008, formantScale: 1.02, side: 'above' },
];
const LAST_CHORUS: Choir = [
  { gainDb: -15, pan: -0.85, lateSec: 0.014, formantScale: 0.98 },
  { gainDb: -15, pan: 0.85, lateSec: 0.02, formantScale: 1.015 },
  { gainDb: -12, pan: 0.5, lateSec: 0.008, formantScale: 1.02, side: 'above' },
  { gainDb: -13, pan: -0.5, lateSec: 0.011, formantScale: 0.97, side: 'below' },
];

/** Twice the singers add 3 dB. The further decibel offsets their denser masking of the lead. */
const DOUBLING_GAIN_DB = -4;
const PARTNER = { lateSec: 0.007, formantScale: 0.975 };

/** Pans each singer further from the lead, and adds a partner on the opposite side. */
function doubleChoir(choir: Choir): Choir {
  const singers = choir.map(singer => ({
    ...singer,
    gainDb: singer.gainDb + DOUBLING_GAIN_DB,
    pan: Math.sign(singer.pan) * Math.sqrt(Math.abs(singer.pan)),
  }));
  const partners = singers.map(singer => ({
    ...singer,
    pan: -singer.pan,
    lateSec: singer.lateSec + PARTNER.lateSec,
    formantScale: singer.formantScale * PARTNER.formantScale,
  }));
  return [...singers, ...partners];
}

export const CHOIRS: Record<Quality, { chorus: Choir; lastChorus: Choir }> = {
  light: { chorus: [], lastChorus: [] },
  standard: { chorus: CHORUS, lastChorus: LAST_CHORUS },
  quality: {
    chorus: doubleChoir(CHORUS),
    lastChorus: doubleChoir(LAST_CHORUS),
  },
};

/** The words are left to the lead. */
const CONSONANTS_DB = -9;
const PRESENCE_DB = -5;
/** Backing singers sing plainer than the lead, and may go a little outside its range. */
const ORNAMENT_SHARE = 0.4;
const EXTRA_RANGE_SEMITONES = 3;

export function backingOf(
  choir: Choir,
  score: Score,
  notes: TimedNote[],
  delivery: Delivery,
  seed: number,
): VocalPart[] {
  const { voice, manner } = delivery;
  const plain = {
    ...manner,
    vibrato: manner.vibrato * ORNAMENT_SHARE,
    scoop: manner.scoop * ORNAMENT_SHARE,
  };
  const range = {
    low: voice.range.low - EXTRA_RANGE_SEMITONES,
    high: voice.range.high + EXTRA_RANGE_SEMITONES,
  };
  return choir.map(({ side, ...singer }, index) => ({
    ...takeOf(
      side ? harmonise(score, notes, side, range) : notes,
      { ...delivery, manner: plain },
      deriveSeed(seed, 'backing', index),
    ),
    ...singer,
    formantScale: singer.formantScale * voice.formantScale,
    presenceDb: voice.presenceDb + PRESENCE_DB,
    consonantsDb: CONSONANTS_DB,
  }));
}
