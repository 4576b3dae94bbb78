import fc from 'fast-check';
import {
  MAX_SUBJECT_WORDS,
  phraseFromDescription,
} from '../subject/description';
import { findSubjects } from '../subject/subjects';

const labelled = (confidences, descriptions = []) =>
  findSubjects({
    descriptions,
    labels: Object.entries(confidences).map(([text, confidence]) => ({
      text,
      confidence,
    })),
  });

test.each([
  ['The main subject of this photo is a dog on a beach.', 'a dog on a beach'],
  ['Sure! **A dog** on a beach. It looks happy.', 'a dog on a beach'],
  ['"Two children flying a kite"\n', 'two children flying a kite'],
  [
    'The image shows a black and white photograph of a clock tower',
    'a clock tower',
  ],
  ['The Eiffel Tower, which is in Paris', 'the Eiffel Tower'],
  ['St. Paul’s Cathedral', 'St Paul’s Cathedral'],
  ['people on a beach with rocks in the background', 'people on a beach'],
  ['a red and white striped bus on the road', 'a bus on the road'],
  ['a cat in a small, sunny, and…', 'a cat'],
  ['a bathroom in a small, dirty and…', 'a bathroom'],
  ['a large, wide shot of a rocky slope', 'a rocky slope'],
  ['an space shuttle', 'a space shuttle'],
  ['an apple on a white background', 'an apple'],
  ['a black and white cat in the foreground', 'a black and white cat'],
  ['a cat in the center of the image', 'a cat'],
  ['a living room in a decorated room', 'a living room'],
  ['a marina with a large ship docked in…', 'a marina with a large ship'],
  [
    'a street scene with a few cars parked on the side of the road',
    'a street with a few cars',
  ],
  ['I’m sorry, I can’t help with that.', undefined],
  ['The main subject of this photo is', undefined],
  [' . ', undefined],
])('%j is read as %j', (reply, phrase) => {
  expect(phraseFromDescription(reply)).toBe(phrase);
});

test('a reply that names nothing gives way to one that does, or else stands', () => {
  const vague = 'a table with many items on it';
  expect(labelled({}, [vague, 'a red cloth', 'a cake'])).toEqual([
    'a cake',
    vague,
    'a red cloth',
  ]);
  expect(labelled({}, [vague, 'a red cloth'])[0]).toBe(vague);
});

test('any reply gives a short phrase on one line, or none', () => {
  const reply = fc.oneof(
    fc.lorem({ maxCount: 60 }),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(reply, text => {
      const phrase = phraseFromDescription(text) ?? 'none';
      expect(phrase).toMatch(/^\S+( \S+)*$/);
      expect(phrase.split(' ').length).toBeLessThanOrEqual(MAX_SUBJECT_WORDS);
    }),
    { seed: 1 },
  );
});

test.each([
  [
    {
      outdoor: 0.97,
      animal: 0.9,
      mammal: 0.9,
      canine: 0.9,
      dog: 0.9,
      land: 0.8,
      beach: 0.8,
      sky: 0.85,
    },
    'a dog on a beach',
  ],
  [
    {
      Sky: 0.95,
      Pet: 0.93,
      Dog: 0.9,
      Beach: 0.8,
      Sand: 0.7,
      Vacation: 0.7,
      Fur: 0.6,
    },
    'a dog on a beach',
  ],
  [
    { feline: 0.9, cat: 0.9, adult_cat: 0.9, furniture: 0.6, sofa: 0.6 },
    'a cat on a sofa',
  ],
  [
    { food: 0.9, dessert: 0.9, cake: 0.9, birthday_cake: 0.9 },
    'a birthday cake',
  ],
  [
    { sky: 0.9, sunset_sunrise: 0.9, water_body: 0.7, lake: 0.7 },
    'a lake at sunset',
  ],
  [{ people: 0.9, adult: 0.8, clothing: 0.8, snow: 0.7 }, 'people in the snow'],
  [{ Umbrella: 0.8 }, 'an umbrella'],
  [{ Fireworks: 0.9, Night: 0.8 }, 'fireworks at night'],
])('the labels %j are %j', (labels, subject) => {
  expect(labelled(labels)[0]).toBe(subject);
});

test('vague or doubtful labels are no subject', () => {
  expect(labelled({ structure: 0.9, Pattern: 0.8, dog: 0.05 })).toEqual([]);
});

test('a bare description takes its setting from the labels', () => {
  expect(labelled({ dog: 0.9, beach: 0.8, frisbee: 0.5 }, ['A dog.'])).toEqual([
    'a dog on a beach',
    'a frisbee',
    'a dog',
    'a beach',
  ]);
});

test('a description wins over labels that disagree', () => {
  expect(labelled({ dog: 0.9, snow: 0.8 }, ['a fox'])[0]).toBe('a fox');
});

test('runners-up differ by more than an article', () => {
  expect(labelled({}, ['a train', 'the train', 'a station'])).toEqual([
    'a train',
    'a station',
  ]);
});
