/** The pads, keys and leads that styles choose from. */
import type { Sound } from '../band';
import { envelope, synth } from './patch';

const WIDE = [43, 100] as const;

export const SYNTHS = {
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
  glassPad: synth({
    name: 'Glass pad',
    program: 92,
    range: WIDE,
    channel: { highPassHz: 160, reverb: 0.55 },
    oscillators: [
      { wave: 'triangle', level: 1, unison: 2, detuneCents: 12 },
      { wave: 'saw', level: 0.2, semitones: 12 },
    ],
    amp: envelope(0.5, 1, 0.9, 0.7),
    filter: { cutoffHz: 3000, resonance: 0.1, sweepOctaves: 0, sweepSec: 1 },
  }),
  synthBrass: synth({
    name: 'Synth brass',
    program: 62,
    range: WIDE,
    channel: { highPassHz: 170, reverb: 0.3 },
    oscillators: [{ wave: 'saw', level: 1, unison: 2, detuneCents: 16 }],
    amp: envelope(0.015, 0.6, 0.7, 0.15),
    filter: {
      cutoffHz: 1500,
      resonance: 0.15,
      sweepOctaves: 1.5,
      sweepSec: 0.45,
    },
    bend: { semitones: -0.3, sec: 0.05 },
  }),
  squareLead: synth({
    name: 'Square lead',
    program: 80,
    range: WIDE,
    channel: { highPassHz: 220, reverb: 0.35, echo: 0.35 },
    oscillators: [{ wave: 'square', level: 1, unison: 2, detuneCents: 9 }],
    amp: envelope(0.006, 0.5, 0.6, 0.12),
    filter: { cutoffHz: 2200, resonance: 0.15, sweepOctaves: 1, sweepSec: 0.2 },
    bend: { semitones: -1, sec: 0.05 },
  }),
  /** A pedal steel: each chord swells in and slides up a tone to its place. */
  steelSlide: synth({
    name: 'Steel guitar',
    program: 27,
    range: WIDE,
    channel: { highPassHz: 250, reverb: 0.4, chorus: 0.25 },
    oscillators: [
      { wave: 'triangle', level: 1 },
      { wave: 'saw', level: 0.4 },
    ],
    amp: envelope(0.14, 2.5, 0.3, 0.25),
    filter: { cutoffHz: 2000, resonance: 0.25, sweepOctaves: 0.6, sweepSec: 1 },
    bend: { semitones: -2, sec: 0.22 },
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
