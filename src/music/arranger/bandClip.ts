/** What the arranger hands the engine. Times are seconds from the clip's own start. */
import type { SoundPack } from '../soundPack';

export type Envelope = {
  attackSec: number;
  decaySec: number;
  sustain: number;
  releaseSec: number;
};

export type Oscillator = {
  wave: 'sine' | 'triangle' | 'saw' | 'square' | 'noise';
  level: number;
  semitones?: number;
  /** Copies, spread over `detuneCents` and across the stereo field. */
  unison?: number;
  detuneCents?: number;
};

export type SynthPatch = {
  oscillators: readonly Oscillator[];
  amp: Envelope;
  /** A low-pass that opens by `sweepOctaves` on each note and falls back over `sweepSec`. Resonance runs from 0 to 1. */
  filter?: {
    cutoffHz: number;
    resonance: number;
    sweepOctaves: number;
    sweepSec: number;
  };
  /** The note starts this many semitones away and settles over `sec`. */
  bend?: { semitones: number; sec: number };
};

/**
 * `program` is a General MIDI program, from 0. Drums of both kinds take General MIDI keys.
 * All instruments are equally loud at the same velocity, so `gainDb` alone sets the balance.
 */
export type Instrument =
  | { kind: 'sampled'; program: number }
  | { kind: 'kit'; program: number }
  | { kind: 'synth'; patch: SynthPatch }
  | { kind: 'drumMachine'; model: 'deep' | 'punchy' };

/** A part's strip on the mixing desk. Amounts run from 0 to 1. */
export type Channel = {
  gainDb: number;
  /** From -1, left, to 1, right. */
  pan?: number;
  highPassHz?: number;
  lowPassHz?: number;
  drive?: number;
  chorus?: number;
  reverb?: number;
  /** Send to an echo of three quarters of a beat. */
  echo?: number;
  /** How far the part dips on every beat, as if keyed by the kick drum. */
  pump?: number;
};

/** `velocity` runs from 0 to 1. */
export type PlayedNote = {
  startSec: number;
  durSec: number;
  pitchMidi: number;
  velocity: number;
};

export type BandPart = {
  instrument: Instrument;
  channel: Channel;
  notes: PlayedNote[];
};

/**
 * The notes that start within a few bars, each played to its end with its reverberation, so
 * that neighbouring clips simply add up.
 */
export type BandClip = {
  seed: number;
  beatSec: number;
  /** When the clip's first beat falls; a note may come a little before it. */
  firstBeatSec: number;
  /** The room's decay time. */
  roomSec: number;
  pack?: SoundPack;
  parts: BandPart[];
};
