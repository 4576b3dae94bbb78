import fc from 'fast-check';
import { readLink, WAYS } from '../link';

test.each([
  ['linnet://create', 'type'],
  ['linnet://create/', 'type'],
  ['linnet://create/hum', 'hum'],
  [' LINNET://Create/Photo/\n', 'photo'],
  ['linnet://create/capture?from=assistant', 'capture'],
])('%j opens %s', (url, way) => {
  expect(readLink(url)).toBe(way);
});

test.each([
  '',
  'linnet://',
  'linnet://created',
  'linnet://create.example/hum',
  'linnet://create@example/hum',
  'linnet://create/delete',
  'linnet://create/constructor',
  'linnet://create/hum/now',
  'linnet://create/../hum',
  'linnet://create/hum\nlinnet://create/photo',
  'https://example.org/linnet://create/hum',
])('%j opens nothing', url => {
  expect(readLink(url)).toBeUndefined();
});

test('nothing after a ? or # changes what a link opens', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...WAYS),
      fc.constantFrom('?', '#'),
      fc.string({ unit: 'binary' }),
      (way, mark, rest) =>
        readLink(`linnet://create/${way}${mark}${rest}`) === way,
    ),
    { seed: 1 },
  );
});
