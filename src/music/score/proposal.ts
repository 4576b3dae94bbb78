/** What a song is before it has notes: everything the user can edit before generating. */
import type { Tune } from './tune';

export const FORMATS = [
  'jingle15',
  'shortVideo',
  'striking',
  'full',
  'forSomeone',
  'lullaby',
] as const;
export type Format = (typeof FORMATS)[number];

export const LANGUAGES = [
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'ja',
  'zh',
  'ko',
  'hi',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const MOODS = [
  'happy',
  'playful',
  'energetic',
  'warm',
  'romantic',
  'calm',
  'dreamy',
  'nostalgic',
  'sad',
  'mysterious',
] as const;
export type Mood = (typeof MOODS)[number];

export const QUALITIES = ['light', 'standard', 'quality'] as const;
export type Quality = (typeof QUALITIES)[number];

export const SECTION_KINDS = [
  'intro',
  'verse',
  'chorus',
  'bridge',
  'outro',
] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

/** A passage of lyrics. Its lines are the user's text, byte for byte. */
export type Passage = { kind: SectionKind; lines: string[] };

export type Proposal = {
  title: string;
  format: Format;
  /** The reply to the format's question: a name, a brand and slogan, a line. May be empty. */
  answer: string;
  styleId: string;
  voiceId: string;
  mood: Mood;
  language: Language;
  /** As people write it: "C major", "F#m". See `parseKey`. */
  key: string;
  tempo: number;
  durationSec: number;
  passages: Passage[];
  /** A melody that the user brought. The whole song is sung to it. */
  tune?: Tune;
};
