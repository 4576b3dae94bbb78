/** What each mood does to the music. */
import type { Mode } from '../score/key';
import type { Mood } from '../score/proposal';

export type MoodManner = {
  mode: Mode;
  /** Where the tempo falls in the style's range, from 0 to 1. */
  pace: number;
  /** Semitones by which the tune sits above or below the middle of the singer's range. */
  lift: number;
  /** How busy the band is, from 0 to 1. */
  density: number;
  /** Ids of the styles that suit it, best first. */
  styles: readonly string[];
};

export const MOOD_MANNERS: Record<Mood, MoodManner> = {
  happy: {
    mode: 'major',
    pace: 0.7,
    lift: 1,
    density: 0.7,
    styles: ['pop', 'soul', 'reggae', 'afrobeats', 'country', 'disco'],
  },
  playful: {
    mode: 'major',
    pace: 0.8,
    lift: 1.5,
    density: 0.6,
    styles: ['reggae', 'ska', 'funk', 'calypso', 'swing', 'playground'],
  },
  energetic: {
    mode: 'major',
    pace: 1,
    lift: 2,
    density: 1,
    styles: ['rock', 'house', 'k-pop', 'punk', 'salsa', 'drum-and-bass'],
  },
  warm: {
    mode: 'major',
    pace: 0.45,
    lift: 0,
    density: 0.5,
    styles: ['folk', 'country', 'soul', 'bossa-nova', 'gospel', 'pop'],
  },
  romantic: {
    mode: 'major',
    pace: 0.35,
    lift: -0.5,
    density: 0.45,
    styles: [
      'piano-ballad',
      'rnb',
      'bossa-nova',
      'jazz-ballad',
      'doo-wop',
      'mandopop',
    ],
  },
  calm: {
    mode: 'major',
    pace: 0.15,
    lift: -1.5,
    density: 0.2,
    styles: [
      'bossa-nova',
      'lo-fi',
      'folk',
      'jazz-ballad',
      'ambient',
      'music-box',
    ],
  },
  dreamy: {
    mode: 'major',
    pace: 0.25,
    lift: 0.5,
    density: 0.3,
    styles: [
      'music-box',
      'ambient',
      'synthwave',
      'lo-fi',
      'piano-ballad',
      'mandopop',
    ],
  },
  nostalgic: {
    mode: 'minor',
    pace: 0.3,
    lift: -0.75,
    density: 0.4,
    styles: [
      'folk',
      'piano-ballad',
      'synthwave',
      'country-waltz',
      'lo-fi',
      'bossa-nova',
    ],
  },
  sad: {
    mode: 'minor',
    pace: 0,
    lift: -2,
    density: 0.25,
    styles: [
      'piano-ballad',
      'folk',
      'slow-blues',
      'rnb',
      'cinematic',
      'country-waltz',
    ],
  },
  mysterious: {
    mode: 'minor',
    pace: 0.5,
    lift: -1,
    density: 0.55,
    styles: ['cinematic', 'synthwave', 'tango', 'house', 'ambient', 'trap'],
  },
};
