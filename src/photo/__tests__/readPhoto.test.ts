import fc from 'fast-check';
import {
  FIXED_RECORD,
  fixedRecognition,
} from '../../../dev/standIns/recognition';
import { pageText } from '../page/readPage';
import { centreSquare, proposeCover, readPhoto, readScene } from '../readPhoto';

const PICTURE = { path: 'photo.jpg', width: 2400, height: 1200 };

/** Pictures painted by a function of a place, from 0 to 1 each way. */
const painted = paint => ({
  async pixels(_, width) {
    const height = width / 2;
    const data = new Uint8Array(4 * width * height);
    for (let at = 0; at < width * height; at++) {
      data.set(
        [...paint((at % width) / width, Math.floor(at / width) / height), 255],
        4 * at,
      );
    }
    return { width, height, data };
  },
});
const halves = (above, below) =>
  painted((_, down) => (down < 0.5 ? above : below));

const LIGHTS = {
  sunshine: halves([110, 180, 245], [235, 210, 160]),
  lamplight: halves([190, 120, 50], [110, 60, 30]),
  gloom: halves([90, 100, 115], [60, 62, 55]),
  darkness: halves([8, 12, 40], [5, 5, 5]),
  sepia: halves([190, 170, 140], [110, 90, 62]),
};

const seeing = description => ({
  ...fixedRecognition(),
  findScene: async () => ({ labels: [], descriptions: [description] }),
});

describe('mood', () => {
  test.each([
    ['a dog on a beach', 'sunshine', 'happy'],
    ['a kitten with a ball', 'lamplight', 'playful'],
    ['a skier in the snow', 'sunshine', 'energetic'],
    ['a bride', 'sunshine', 'romantic'],
    ['a couple of sheep', 'sunshine', 'calm'],
    ['the moon', 'darkness', 'dreamy'],
    ['a cemetery', 'sunshine', 'sad'],
    ['a bench in the rain', 'gloom', 'sad'],
    ['a door', 'sunshine', 'happy'],
    ['a door', 'lamplight', 'warm'],
    ['a door', 'darkness', 'mysterious'],
    ['a door', 'sepia', 'nostalgic'],
  ])('%s in %s is %s', async (subject, light, mood) => {
    const readers = { images: LIGHTS[light], recognition: seeing(subject) };
    expect((await readScene(readers, PICTURE)).mood).toBe(mood);
  });

  test('a page of verse takes its mood from its words', async () => {
    const readers = {
      images: LIGHTS.sepia,
      recognition: seeing('an old page'),
    };
    expect((await readScene(readers, PICTURE)).mood).toBe('nostalgic');
    expect((await readPhoto(readers, PICTURE)).mood).toBe(FIXED_RECORD.mood);
  });
});

describe('cover', () => {
  test('it is a square inside the picture that holds any subject that fits', async () => {
    const side = fc.integer({ min: 16, max: 4000 });
    const share = fc.double({ min: 0, max: 1, noNaN: true });
    await fc.assert(
      fc.asyncProperty(
        side,
        side,
        share,
        share,
        share,
        async (width, height, across, down, extent) => {
          const size = extent * Math.min(width, height);
          const subject = {
            x: across * (width - size),
            y: down * (height - size),
            width: size,
            height: size,
          };
          const cover = await proposeCover(
            LIGHTS.gloom,
            { path: '', width, height },
            subject,
          );
          expect(cover.width).toBe(cover.height);
          for (const [axis, length] of [
            ['x', width],
            ['y', height],
          ]) {
            expect(cover[axis]).toBeGreaterThanOrEqual(0);
            expect(cover[axis] + cover.width).toBeLessThanOrEqual(length);
            expect(cover[axis]).toBeLessThanOrEqual(subject[axis] + 1);
            expect(cover[axis] + cover.width).toBeGreaterThanOrEqual(
              subject[axis] + size - 1,
            );
          }
        },
      ),
      { seed: 1 },
    );
  });

  test('a figure too tall for it loses feet rather than head', async () => {
    const figure = { x: 300, y: 100, width: 400, height: 1800 };
    const cover = await proposeCover(
      LIGHTS.gloom,
      { path: '', width: 1000, height: 2000 },
      figure,
    );
    expect(cover.y).toBeLessThan(figure.y + 0.1 * figure.height);
  });

  test('without a salient region it goes where the detail is', async () => {
    const inPatch = (across, down) =>
      Math.abs(across - 0.8) < 0.08 && Math.abs(down - 0.5) < 0.2;
    const images = painted((across, down) =>
      inPatch(across, down) && Math.sin(200 * across) > 0
        ? [230, 40, 30]
        : [120, 120, 120],
    );
    const cover = await proposeCover(images, PICTURE);
    expect(cover.x + cover.width).toBeGreaterThan(0.88 * PICTURE.width);
    expect(centreSquare(PICTURE)).toEqual({
      x: 600,
      y: 0,
      width: 1200,
      height: 1200,
    });
  });
});

describe('fallbacks', () => {
  const read = recognition =>
    readPhoto({ images: LIGHTS.sunshine, recognition }, PICTURE);
  const failing = fixedRecognition('failing');

  test('when nothing is recognised, the photo is the cover only', async () => {
    const reading = await read(fixedRecognition('nothing'));
    expect(reading).toMatchObject({
      subjects: [],
      mood: undefined,
      page: { lines: [] },
      cover: { width: 1200 },
    });
    expect(reading.failures).toEqual({});
  });

  test('a bare wall has no subject, whatever the model says', async () => {
    const images = painted(across => [200 - 60 * across, 120, 80]);
    const reading = await readScene(
      { images, recognition: seeing('an orange colour') },
      PICTURE,
    );
    expect(reading).toMatchObject({ subjects: [], mood: undefined });
  });

  test('the words survive a failure to find the subject', async () => {
    const reading = await read({
      ...fixedRecognition(),
      findScene: failing.findScene,
    });
    expect(pageText(reading.page.lines)).toBe(FIXED_RECORD.ocrText);
    expect(Object.keys(reading.failures)).toEqual(['scene']);
  });

  test('the subject survives a failure to find the words', async () => {
    const reading = await read({
      ...fixedRecognition(),
      findText: failing.findText,
    });
    expect(reading).toMatchObject({
      subjects: [FIXED_RECORD.subject],
      mood: FIXED_RECORD.mood,
    });
    expect(Object.keys(reading.failures)).toEqual(['writing']);
  });
});
