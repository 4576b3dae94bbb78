import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { newFolder } from '../../../test/folders';
import { linnet } from '../../../test/linnet';
import { GRID_CELLS, GRID_SIDE } from '../scene/layout';
import { PHOTO_MODEL } from '../scene/photoModel';
import { salientRegion } from '../scene/salience';

const HOUSE = `<svg width="800" height="600">
  <rect width="800" height="600" fill="skyblue"/><rect y="430" width="800" height="170" fill="yellowgreen"/>
  <rect x="250" y="270" width="300" height="200" fill="ivory"/><path d="M220 270L400 120L580 270Z" fill="firebrick"/>
  <rect x="375" y="370" width="55" height="100" fill="saddlebrown"/>
  <path d="M285 310h55v55h-55ZM460 310h55v55h-55Z" fill="steelblue" stroke="black" stroke-width="3"/>
</svg>`;

let house;
beforeAll(async () => {
  house = path.join(newFolder(), 'picture.png');
  await sharp(Buffer.from(HOUSE)).toFile(house);
});

const testWithModel = PHOTO_MODEL.isInstalled() ? test : test.skip;

testWithModel(
  'the model names a house on a bright day, and finds no lyrics on it',
  () => {
    const { stdout, stderr } = linnet(['read-photo', house]);
    expect(stderr).toBe('');
    const reading = JSON.parse(stdout);
    expect(reading).toMatchObject({
      subject: expect.stringContaining('house'),
      ocrText: '',
    });
    expect(['happy', 'playful', 'calm']).toContain(reading.mood);
    expect(reading.otherSubjects).not.toEqual([]);
  },
);

test('without the model there is no subject, and a warning says why', () => {
  const { stdout, stderr } = linnet(['read-photo', house], {
    LINNET_MODELS: newFolder(),
  });
  expect(JSON.parse(stdout)).toMatchObject({ subject: '', mood: '' });
  expect(stderr).toContain('npm run setup');
});

test('a file that is no picture exits with 2 and one line', () => {
  const file = path.join(newFolder(), 'notes.jpg');
  fs.writeFileSync(file, 'Buy milk');
  expect(linnet(['read-photo', file])).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringMatching(/^.*isn’t a picture.*\n$/),
  });
});

test('a stray glance does not pull the salient region off the subject', () => {
  const cells = new Float32Array(GRID_CELLS);
  cells[0] = 0.1;
  cells[5 * GRID_SIDE + 6] = 0.4;
  const { x, y, width, height } = salientRegion(
    { text: '', glances: [[cells]] },
    { width: 800, height: 400 },
  );
  expect(Math.floor((x + width / 2) / 100)).toBe(6);
  expect(Math.floor((y + height / 2) / 50)).toBe(5);
  expect(width).toBeLessThan(200);
});
