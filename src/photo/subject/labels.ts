/** Makes phrases of a classifier's labels: "animal, dog, outdoor, beach" is a dog on a beach. */
import type { Scene } from '../../platform/recognition';
import { plainWords } from '../../writing/words';
import {
  BROAD_LABELS,
  CREATURES,
  EMPTY_LABELS,
  NAMES,
  SETTINGS,
  UNCOUNTED,
} from './vocabulary';

const MIN_CONFIDENCE = 0.3;
const BROAD_WEIGHT = 0.25;
const CREATURE_WEIGHT = 1.6;
const PLURAL = /[^sui]s$/;
const VOWEL_SOUND = /^(?!uni|uk|eu)[aeiou]/;
/** Broad labels that still make a subject when there is a place to put them. */
const FIGURES = ['people', 'adult', 'animal', 'pet'];

/** The labels worth believing and singing about, the most telling first. */
export function tellingLabels(labels: Scene['labels']): string[] {
  return (
    labels
      .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
      .map(({ text, confidence }) => {
        const label = plainWords(text).join(' ');
        return { label, worth: confidence * weightOf(label) };
      })
      .filter(({ label }) => label && !EMPTY_LABELS.has(label))
      // Vision gives a label its narrower one's confidence: "cake" ties with "birthday cake".
      .sort((a, b) => b.worth - a.worth || b.label.length - a.label.length)
      .map(({ label }) => label)
  );
}

export function phrasesFromLabels(labels: Scene['labels']): string[] {
  const telling = tellingLabels(labels);
  const time = telling.find(isTime);
  const place = telling.find(label => SETTINGS.has(label) && !isTime(label));
  const thing = telling.find(
    label =>
      !SETTINGS.has(label) &&
      (!BROAD_LABELS.has(label) || FIGURES.includes(label)),
  );
  const names = telling.map(nameOf);
  // "A snowman in the snow" would say nothing new.
  const newPlace = place && thing?.includes(place) ? undefined : place;
  const [subject, setting] = [thing, newPlace, time].filter(
    label => label !== undefined,
  );
  return setting
    ? [`${nameOf(subject)} ${SETTINGS.get(setting)}`, ...names]
    : names;
}

function isTime(label: string): boolean {
  return SETTINGS.has(label) && /^(sunset|night)/.test(label);
}

function weightOf(label: string): number {
  if (BROAD_LABELS.has(label)) {
    return BROAD_WEIGHT;
  }
  return CREATURES.has(label) ? CREATURE_WEIGHT : 1;
}

function nameOf(label: string): string {
  if (UNCOUNTED.has(label) || (PLURAL.test(label) && !NAMES.has(label))) {
    return label;
  }
  return NAMES.get(label) ?? withArticle(label);
}

function withArticle(noun: string): string {
  return `${VOWEL_SOUND.test(noun.toLowerCase()) ? 'an' : 'a'} ${noun}`;
}
