/** The phone's pixel work, on the same Skia compiled to WebAssembly. */
import { newFolder } from '../../../../test/folders';
import { openImages } from '../../../../desktop/images';

const DRAWING = {
  side: 64,
  background: '#ffffff',
  shapes: [
    { path: 'M0 0H32V32H0Z', colour: '#ff0000' },
    { path: 'M16 48H48V16', colour: '#0000ff', strokeWidth: 8 },
  ],
};
const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const WHITE = [255, 255, 255, 255];

const pixelAt = ({ data, width }, x, y) => [
  ...data.slice(4 * (y * width + x), 4 * (y * width + x + 1)),
];

let paint;

beforeAll(async () => {
  const canvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  jest.doMock('@shopify/react-native-skia', () => ({
    ...require('@shopify/react-native-skia/lib/commonjs/skia/types'),
    Skia: require('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(
      canvasKit,
    ),
  }));
  paint = require('../paint');
});

test('shapes are filled, or stroked with round ends', () => {
  const pixels = paint.thumbnail(paint.paintDrawing(DRAWING), 100);
  expect(pixels).toMatchObject({ width: 64, height: 64 });
  expect(pixelAt(pixels, 10, 10)).toEqual(RED);
  expect(pixelAt(pixels, 14, 48)).toEqual(BLUE);
  expect(pixelAt(pixels, 38, 38)).toEqual(WHITE);
});

test('a drawing looks as it does on the desktop', async () => {
  const images = openImages(newFolder());
  await images.draw(DRAWING, 'songs/cover.jpg');
  const desktop = await images.pixels('songs/cover.jpg', 64);
  const phone = paint.thumbnail(paint.paintDrawing(DRAWING), 64);
  const difference = phone.data.reduce(
    (sum, level, at) => sum + Math.abs(level - desktop.data[at]),
    0,
  );
  expect(difference / desktop.data.length).toBeLessThan(6);
});

test('a crop shows only its own part of the picture', () => {
  const crop = paint.resample(
    paint.paintDrawing(DRAWING),
    { x: 24, y: 0, width: 16, height: 8 },
    { width: 200, height: 100 },
  );
  const pixels = paint.thumbnail(crop, 20);
  expect(pixels).toMatchObject({ width: 20, height: 10 });
  expect(pixelAt(pixels, 4, 5)).toEqual(RED);
  expect(pixelAt(pixels, 15, 5)).toEqual(WHITE);
});

test('fine stripes reduce to an even grey', () => {
  const path = Array.from(
    { length: 256 },
    (_, stripe) => `M${2 * stripe} 0h1v512h-1Z`,
  ).join('');
  const striped = paint.paintDrawing({
    side: 512,
    background: '#ffffff',
    shapes: [{ path, colour: '#000000' }],
  });
  const reds = paint
    .thumbnail(striped, 23)
    .data.filter((_, at) => at % 4 === 0);
  expect(Math.min(...reds)).toBeGreaterThan(120);
  expect(Math.max(...reds)).toBeLessThan(135);
});
