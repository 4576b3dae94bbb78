import { english } from '../../lyrics/english/english';
import { pronounceLines } from '../pronounceLines';
import { runAtOnce } from '../runAtOnce';

function listPronouncedLines(...drafts) {
  const pronouncer = { words: jest.fn(english.words) };
  drafts.forEach(lines => runAtOnce(pronounceLines(lines, pronouncer)));
  return pronouncer.words.mock.calls.flat();
}

test('only the edited line is pronounced again', () => {
  expect(listPronouncedLines(['red', 'green'], ['red', 'blue'])).toEqual([
    'red',
    'green',
    'blue',
  ]);
});

test('a line that the latest lyrics lack is evicted', () => {
  expect(listPronouncedLines(['red'], ['blue'], ['red'])).toEqual([
    'red',
    'blue',
    'red',
  ]);
});
