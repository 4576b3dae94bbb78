/** Chooses a photo's mood: what it shows and how it is lit each cast votes. */
import { clamp } from '../../arithmetic';
import { MOODS, type Mood } from '../../music/score/proposal';
import type { Scene } from '../../platform/recognition';
import { guessMood } from '../../writing/brief';
import { plainWords } from '../../writing/words';
import { pageText, type Page } from '../page/readPage';
import { tellingLabels } from '../subject/labels';
import type { Light } from './light';
import { SIGHTS } from './sights';

/** A sight in the best subject has one vote, and the first a little more: a skier outweighs the snow. */
const FIRST_SIGHT_BONUS = 0.25;
const RUNNER_UP_VOTE = 0.35;
const MAX_RUNNER_UP_SIGHTS = 2;
/** Fewer lines are a sign or a caption within a scene. */
const MIN_VERSE_LINES = 4;
/** Suits words that give no mood away. */
const PLAIN_VERSE_MOOD: Mood = 'warm';
/** They hold a sight's name and are no such sight. */
const FALSE_SIGHTS = /\b(hot dog|couple of)/gi;

export function moodOfScene(
  [best, ...others]: string[],
  labels: Scene['labels'],
  light: Light,
): Mood | undefined {
  if (!best) {
    return undefined;
  }
  const named = wordsOf([best]);
  const glimpsed = wordsOf([...others, ...tellingLabels(labels)]).filter(
    word => !named.includes(word),
  );
  const first = named
    .filter(word => MOODS.some(mood => countSights([word], mood)))
    .slice(0, 1);
  const lit = votesOfLight(light);
  const votes = MOODS.map(
    mood =>
      lit[mood] +
      FIRST_SIGHT_BONUS * countSights(first, mood) +
      countSights(named, mood) +
      RUNNER_UP_VOTE *
        Math.min(MAX_RUNNER_UP_SIGHTS, countSights(glimpsed, mood)),
  );
  return MOODS[votes.indexOf(Math.max(...votes))];
}

/** The mood of a page of verse lies in its words, not in its paper. Other photos have none here. */
export function moodOfVerse({
  title = '',
  language,
  lines,
}: Page): Mood | undefined {
  if (lines.filter(line => line.kept).length < MIN_VERSE_LINES) {
    return undefined;
  }
  return (
    guessMood(`${title}\n${pageText(lines)}`, language) ?? PLAIN_VERSE_MOOD
  );
}

function wordsOf(phrases: string[]): string[] {
  return [...new Set(plainWords(phrases.join(' ').replace(FALSE_SIGHTS, '')))];
}

function countSights(words: string[], mood: Mood): number {
  return words.filter(
    word => SIGHTS[mood].has(word) || SIGHTS[mood].has(word.replace(/s$/, '')),
  ).length;
}

/** Only darkness and a lack of all colour outvote a sight; other light decides between sights. */
function votesOfLight({
  brightness,
  colour,
  warmth,
  variety,
  shadow,
}: Light): Record<Mood, number> {
  const bright = ramp(brightness, 0.3, 0.55);
  const vivid = ramp(colour, 0.08, 0.28);
  const golden = ramp(warmth, 0.05, 0.3);
  const cold = ramp(warmth, 0, -0.04);
  const dark = ramp(shadow, 0.35, 0.75);
  const monochrome = ramp(variety, 0.03, 0.015);
  return {
    happy: bright * (0.4 + 0.3 * vivid),
    playful: 0.25 + 0.3 * bright * vivid,
    energetic: 0.2 + 0.1 * vivid,
    warm: 0.2 + 0.6 * golden,
    romantic: 0.25 + 0.5 * golden * (1 - bright),
    calm: 0.35 * (1 - vivid * golden),
    dreamy: 0.3 + 0.3 * Math.max(dark, ramp(brightness, 0.7, 0.9)),
    nostalgic: 0.15 + 1.3 * monochrome * (1 - dark),
    sad: 0.5 * (1 - bright) * (1 - vivid) * cold,
    mysterious: 1.3 * dark,
  };
}

/** Goes from 0 at `none` to 1 at `full`. */
function ramp(value: number, none: number, full: number): number {
  return clamp((value - none) / (full - none), 0, 1);
}
