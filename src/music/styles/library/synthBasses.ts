/** The synthesised basses that styles choose from. */
import type { Sound } from '../band';
import { envelope, synth } from './patch';

const LOW = [26, 55] as const;

export const SYNTH_BASSES = {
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
  slidingBass: synth({
    name: '808 slides',
    program: 38,
    range: LOW,
    channel: { drive: 0.5, lowPassHz: 1500 },
    oscillators: [{ wave: 'sine', level: 1 }],
    amp: envelope(0.01, 1, 0.6, 0.06),
    bend: { semitones: -12, sec: 0.25 },
  }),
  subBass: synth({
    name: 'Sub bass',
    program: 38,
    range: LOW,
    channel: { drive: 0.25, highPassHz: 30 },
    oscillators: [
      { wave: 'sine', level: 1 },
      { wave: 'saw', level: 0.3 },
    ],
    amp: envelope(0.008, 0.6, 0.7, 0.08),
    filter: {
      cutoffHz: 380,
      resonance: 0.05,
      sweepOctaves: 0.7,
      sweepSec: 0.1,
    },
  }),
  pulseBass: synth({
    name: 'Pulse bass',
    program: 38,
    range: LOW,
    channel: { highPassHz: 35 },
    oscillators: [
      { wave: 'saw', level: 1 },
      { wave: 'square', level: 0.4, semitones: 12 },
    ],
    amp: envelope(0.002, 0.18, 0.45, 0.03),
    filter: {
      cutoffHz: 380,
      resonance: 0.3,
      sweepOctaves: 2.2,
      sweepSec: 0.09,
    },
  }),
  /** Two saws that beat against each other, over a steady sine. */
  reeseBass: synth({
    name: 'Reese bass',
    program: 39,
    range: LOW,
    channel: { drive: 0.25, highPassHz: 30 },
    oscillators: [
      { wave: 'sine', level: 1 },
      { wave: 'saw', level: 0.6, semitones: 12, unison: 2, detuneCents: 35 },
    ],
    amp: envelope(0.015, 1, 0.9, 0.08),
    filter: { cutoffHz: 520, resonance: 0.2, sweepOctaves: 0.8, sweepSec: 0.6 },
  }),
  organBass: synth({
    name: 'Organ bass',
    program: 17,
    range: LOW,
    channel: { highPassHz: 35 },
    oscillators: [
      { wave: 'sine', level: 1 },
      { wave: 'sine', level: 0.5, semitones: 12 },
      { wave: 'sine', level: 0.4, semitones: 19 },
    ],
    amp: envelope(0.003, 0.3, 0.45, 0.05),
  }),
  /** A hollow knock that falls at once to its note. */
  logDrum: synth({
    name: 'Log drum',
    program: 39,
    range: LOW,
    channel: { drive: 0.45, highPassHz: 32, reverb: 0.05 },
    oscillators: [
      { wave: 'sine', level: 1 },
      { wave: 'square', level: 0.45 },
    ],
    amp: envelope(0.002, 0.4, 0.05, 0.16),
    filter: { cutoffHz: 190, resonance: 0.4, sweepOctaves: 3, sweepSec: 0.07 },
    bend: { semitones: 9, sec: 0.025 },
  }),
  /** The heel of the hand pushes each stroke up to its pitch. */
  bayan: synth({
    name: 'Low tabla',
    program: 117,
    range: LOW,
    channel: { drive: 0.2, reverb: 0.1 },
    oscillators: [
      { wave: 'sine', level: 1 },
      { wave: 'sine', level: 0.2, semitones: 12 },
    ],
    amp: envelope(0.002, 0.5, 0, 0.12),
    bend: { semitones: -5, sec: 0.2 },
  }),
} satisfies Record<string, Sound>;
