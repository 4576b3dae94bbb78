import { foldWithin } from '../fold';

test('a hinge is measured from the safe area', () => {
  const hinge = { x: 540, y: 0, width: 34, height: 720 };
  expect(foldWithin(hinge, 20, 1114)).toEqual({ left: 520, width: 34 });
});

test.each([
  ['across the window', { x: 0, y: 420, width: 700, height: 0 }],
  ['at its right edge', { x: 690, y: 0, width: 0, height: 840 }],
  ['at its left edge', { x: 10, y: 0, width: 0, height: 840 }],
])('a crease %s makes no pages', (_, crease) => {
  expect(foldWithin(crease, 0, 700)).toBeUndefined();
});
