import { writeOrder } from '../order';

const LYRICS = 'The house is lonely\nsince you said goodbye';

test.each([
  ['the lyrics', '', undefined, 'sad'],
  ['a sentence before the lyrics', 'make it funny', undefined, 'playful'],
  ['an option before both', 'make it funny', 'calm', 'calm'],
])('the mood comes from %s', async (_, text, mood, expected) => {
  const { order } = await writeOrder(
    { text, lyrics: LYRICS },
    { mood, quality: 'light', seed: 1 },
  );
  expect(order.proposal.mood).toBe(expected);
});
