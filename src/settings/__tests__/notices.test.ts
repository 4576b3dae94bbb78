import { loadNotices, paragraphsOf } from '../notices';

test('every library comes with the text of its licence', async () => {
  const { sections, texts } = await loadNotices();
  const { data: libraries } = sections.at(-1);
  const isWhole = part =>
    part.texts.some(place => /warrant/i.test(texts[place]));
  expect(libraries.map(({ name }) => name)).toContain('react-native-video');
  expect(libraries.filter(part => !isWhole(part))).toEqual([]);
});

test('wrapping a licence anew loses none of its words', async () => {
  const words = text => text.match(/[\p{L}\p{N}]+/gu).join(' ');
  const { texts } = await loadNotices();
  expect(texts.map(text => words(paragraphsOf(text).join(' ')))).toEqual(
    texts.map(words),
  );
  expect(paragraphsOf('  One\n  line.\n-----\nTwo.\n')).toEqual([
    'One line.',
    'Two.',
  ]);
});
