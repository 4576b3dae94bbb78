/** The synthesiser patches that styles choose from. */
import type { Envelope, SynthPatch } from '../../arranger/bandClip';
import type { Sound } from '../band';

const LOW = [26, 55] as const;
const WIDE = [43, 100] as const;

function envelope(
  attackSec: number,
  decaySec: number,
  sustain: number,
  releaseSec: number,
): Envelope {
  return { attackSec, decaySec, sustain, releaseSec };
}

function synth({
  name,
  program,
  range,
  channel,
  ...patch
}: Omit<Sound, 'instrument'> & SynthPatch): Sound {
  return {
    name,
    program,
    range,
    channel,
    instrument: { kind: 'synth', patch },
  };
}

export const SYNTHS = {
  /** Driven, so that its overtones carry the line on a phone's speaker. */
  boomBass: synth({
    name: '808 bass',
    program: 38,
    range: LOW,
    channel: { drive: 0.35, lowPassHz: 1200 },
    oscillators: [
      { wave: 'sine', level: 1 },
      { wave: 'triangle', level: 0.25, semitones: 12 },
    ],
    amp: envelope(0.003, 1.6, 0.35, 0.07),
    bend: { semitones: 7, sec: 0.03 },
  }),
  clubBass: synth({
    name: 'Synth bass',
    program: 39,
    range: LOW,
    channel: { highPassHz: 32 },
    oscillators: [
      { wave: 'saw', level: 0.7 },
      { wave: 'sine', level: 1 },
    ],
    amp: envelope(0.003, 0.25, 0.6, 0.04),
    filter: {
      cutoffHz: 260,
      resonance: 0.25,
      sweepOctaves: 2.5,
      sweepSec: 0.12,
    },
  }),
  warmPad: synth({
    name: 'Pad',
    program: 89,
    range: WIDE,
    channel: { highPassHz: 170, reverb: 0.4 },
    oscillators: [{ wave: 'saw', level: 1, unison: 3, detuneCents: 18 }],
    amp: envelope(0.25, 1, 0.85, 0.4),
    filter: { cutoffHz: 1100, resonance: 0.1, sweepOctaves: 0, sweepSec: 1 },
  }),
  wideSaws: synth({
    name: 'Synth chords',
    program: 90,
    range: WIDE,
    channel: { highPassHz: 250, reverb: 0.3 },
    oscillators: [{ wave: 'saw', level: 1, unison: 5, detuneCents: 30 }],
    amp: envelope(0.01, 0.4, 0.7, 0.18),
    filter: { cutoffHz: 3200, resonance: 0.1, sweepOctaves: 1, sweepSec: 0.3 },
  }),
  stab: synth({
    name: 'Synth stabs',
    program: 90,
    range: WIDE,
    channel: { highPassHz: 180, reverb: 0.25, echo: 0.15 },
    oscillators: [
      { wave: 'saw', level: 1, unison: 2, detuneCents: 14 },
      { wave: 'square', level: 0.4 },
    ],
    amp: envelope(0.003, 0.3, 0.3, 0.1),
    filter: {
      cutoffHz: 750,
      resonance: 0.25,
      sweepOctaves: 2.5,
      sweepSec: 0.16,
    },
  }),
  pluck: synth({
    name: 'Synth pluck',
    program: 84,
    range: WIDE,
    channel: { highPassHz: 300, reverb: 0.3 },
    oscillators: [
      { wave: 'square', level: 0.6 },
      { wave: 'saw', level: 0.8, unison: 2, detuneCents: 12 },
    ],
    amp: envelope(0.002, 0.3, 0.1, 0.12),
    filter: {
      cutoffHz: 1100,
      resonance: 0.2,
      sweepOctaves: 2.8,
      sweepSec: 0.1,
    },
  }),
  bell: synth({
    name: 'Synth bells',
    program: 98,
    range: WIDE,
    channel: { highPassHz: 250, reverb: 0.4 },
    oscillators: [
      { wave: 'sine', level: 1, unison: 2, detuneCents: 8 },
      { wave: 'sine', level: 0.3, semitones: 24 },
      { wave: 'triangle', level: 0.2, semitones: 12 },
    ],
    amp: envelope(0.002, 1.1, 0, 0.35),
  }),
  brightLead: synth({
    name: 'Synth lead',
    program: 81,
    range: WIDE,
    channel: { highPassHz: 220, reverb: 0.3, echo: 0.3 },
    oscillators: [
      { wave: 'saw', level: 1, unison: 3, detuneCents: 16 },
      { wave: 'square', level: 0.3, semitones: 12 },
    ],
    amp: envelope(0.005, 0.4, 0.5, 0.14),
    filter: {
      cutoffHz: 2000,
      resonance: 0.2,
      sweepOctaves: 1.8,
      sweepSec: 0.22,
    },
  }),
  softLead: synth({
    name: 'Soft lead',
    program: 82,
    range: WIDE,
    channel: { highPassHz: 220, reverb: 0.35, echo: 0.3, chorus: 0.3 },
    oscillators: [
      { wave: 'triangle', level: 1 },
      { wave: 'saw', level: 0.15 },
      { wave: 'noise', level: 0.03 },
    ],
    amp: envelope(0.025, 0.5, 0.7, 0.15),
    filter: {
      cutoffHz: 3000,
      resonance: 0.1,
      sweepOctaves: 0.5,
      sweepSec: 0.2,
    },
    bend: { semitones: -0.7, sec: 0.06 },
  }),
  riser: synth({
    name: 'Riser',
    program: 119,
    range: WIDE,
    channel: { highPassHz: 5000, reverb: 0.4 },
    oscillators: [{ wave: 'noise', level: 1, unison: 2 }],
    amp: envelope(1.9, 0.1, 1, 0.25),
  }),
} satisfies Record<string, Sound>;
