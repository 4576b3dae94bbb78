import { cleanLines, isRefusal } from '../clean';
import { trimPunctuation } from '../words';

test.each([
  'Sure! Here are the lyrics:\n\n**Chorus:**\nThe tide is out,\nThe gulls are loud.',
  '# Beach song\n1. "The tide is out" (4 syllables)\n2. “The gulls are loud” 🎵',
  '<think>\nA beach.\n</think>\n```text\n[Verse 1]\n- the tide is out\n- *the gulls are loud*\n```',
  'Chorus: The tide is out / The gulls are loud\nThe tide is out!\nloud loud loud loud loud loud',
])('only the lyrics are left of %j', answer => {
  expect(cleanLines(answer).map(trimPunctuation)).toEqual([
    'The tide is out',
    'The gulls are loud',
  ]);
});

test('a line that the song already has is left out', () => {
  expect(cleanLines('The tide is out\nWe walk', ['the tide is out!'])).toEqual([
    'We walk',
  ]);
});

test('an apology in a song is no refusal', () => {
  expect(isRefusal('I’m sorry that I ate your cake')).toBe(false);
  expect(isRefusal('I can’t help smiling')).toBe(false);
  expect(isRefusal('I cannot write a song about that.')).toBe(true);
});
