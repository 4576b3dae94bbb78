import { guessBrief } from '../brief';

test.each([
  ['a 30 second song about tea', 30],
  ['A two-minute punk rock song', 120],
  ['a lullaby, 1.5 minutes long', 90],
  ['una canción de 45 segundos sobre el mar', 45],
  ['a 10 minute song', 360],
  ['a 30 second jingle for a bakery', 15],
  ['a song about being 5 minutes late', undefined],
  ['a song about 15 minutes of fame', undefined],
  ['my second song', undefined],
])('%j asks for %s seconds', (sentence, seconds) => {
  expect(guessBrief(sentence).durationSec).toBe(seconds);
});

test('a chosen length outranks the sentence', () => {
  expect(guessBrief('a 30 second song', { durationSec: 50 }).durationSec).toBe(
    50,
  );
});
