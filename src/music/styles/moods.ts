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
    styles: ['pop', 'reggae', 'folk'],
  },
  playful: {
    mode: 'major',
    pace: 0.8,
    lift: 1.5,
    density: 0.6,
    styles: ['reggae', 'pop', 'bossa-nova'],
  },
  energetic: {
    mode: 'major',
    pace: 1,
    lift: 2,
    density: 1,
    styles: ['rock', 'house', 'pop'],
  },
  warm: {
    mode: 'major',
    pace: 0.45,
    lift: 0,
    density: 0.5,
    styles: ['folk', 'bossa-nova', 'pop'],
  },
  romantic: {
    mode: 'major',
    pace: 0.35,
    lift: -0.5,
    density: 0.45,
    styles: ['piano-ballad', 'bossa-nova', 'pop'],
  },
  calm: {
    mode: 'major',
    pace: 0.15,
    lift: -1.5,
    density: 0.2,
    styles: ['bossa-nova', 'folk', 'music-box'],
  },
  dreamy: {
    mode: 'major',
    pace: 0.25,
    lift: 0.5,
    density: 0.3,
    styles: ['music-box', 'piano-ballad', 'house'],
  },
  nostalgic: {
    mode: 'minor',
    pace: 0.3,
    lift: -0.5,
    density: 0.4,
    styles: ['folk', 'piano-ballad', 'bossa-nova'],
  },
  sad: {
    mode: 'minor',
    pace: 0,
    lift: -2,
    density: 0.25,
    styles: ['piano-ballad', 'folk', 'trap'],
  },
  mysterious: {
    mode: 'minor',
    pace: 0.5,
    lift: -1,
    density: 0.55,
    styles: ['trap', 'house', 'rock'],
  },
};
