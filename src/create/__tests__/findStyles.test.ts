import { STYLES } from '../../music/styles/catalogue';
import { guessBrief } from '../../writing/brief';
import { searchStyles, suggestStyles } from '../music/findStyles';

const ids = styles => styles.map(style => style.id);

test('a style comes first in a search for its own name', () => {
  expect(ids(STYLES.map(({ name }) => searchStyles(name)[0]))).toEqual(
    ids(STYLES),
  );
});

test.each([
  [' BossaNova', ['bossa-nova']],
  ['hiphop', ['trap', 'boom-bap', 'lo-fi', 'drill']],
  ['motown', ['soul']],
  ['xylo', ['playground']],
  ['zzz', []],
])('a search for “%s” finds %j', (query, found) => {
  expect(ids(searchStyles(query))).toEqual(found);
});

test('suggestions open with the style that was asked for, and hold still when another is chosen', () => {
  const brief = guessBrief('a sad tango');
  const suggested = ids(suggestStyles(brief));
  expect(suggested.slice(0, 2)).toEqual(['tango', 'piano-ballad']);
  expect(ids(suggestStyles({ ...brief, styleId: 'ska' }))).toEqual([
    ...suggested,
    'ska',
  ]);
});
