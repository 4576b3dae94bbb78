import { readSteps } from '../steps';

const timesOf = written =>
  readSteps(written).steps.map(({ beat, beats }) => [beat, beats]);

test('each beat is shared evenly by its symbols', () => {
  expect(timesOf('x .x | x..x')).toEqual([
    [0, 1],
    [1.5, 0.5],
    [2, 0.25],
    [2.75, 0.25],
  ]);
});

test('a hold lengthens the step before it, but not across a rest', () => {
  expect(timesOf('x- -. - .')).toEqual([[0, 1.5]]);
});

test('holds at the start carry the last step round the repeat', () => {
  expect(timesOf('-. .x')).toEqual([[1.5, 1]]);
});

test('accents are stronger than plain strokes, and ghosts weaker', () => {
  const [accent, plain, ghost] = readSteps('X x o').steps.map(
    step => step.force,
  );
  expect(accent).toBeGreaterThan(plain);
  expect(ghost).toBeLessThan(plain);
});
