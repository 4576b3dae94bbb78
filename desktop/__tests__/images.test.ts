import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { KEPT_PHOTO_PIXELS, MAX_PHOTO_BYTES } from '../../src/photo/limits';
import { keepPhoto } from '../../src/photo/readPhoto';
import { filesUnder, newFolder } from '../../test/folders';
import { openImages } from '../images';

const RED = [220, 40, 40];
const BLUE = [40, 60, 200];
/** Plain RED, stored in Display P3 with a location. sharp can't write HEIC. */
const HEIC = fs.readFileSync(path.join(__dirname, 'red-p3.heic'));

let home;
let images;
beforeEach(() => {
  home = newFolder();
  images = openImages(home);
});

const svg = body => Buffer.from(`<svg width="96" height="64">${body}</svg>`);
/** Red, with a blue top right quarter. */
const flag = () =>
  sharp(
    svg(
      `<rect width="96" height="64" fill="rgb(${RED})"/><rect x="48" width="48" height="32" fill="rgb(${BLUE})"/>`,
    ),
  );
const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const noise = () =>
  sharp({
    create: {
      width: 300,
      height: 300,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });

function source(bytes) {
  const file = path.join(newFolder(), 'IMG 1.jpg');
  fs.writeFileSync(file, bytes);
  return file;
}

const keep = async bytes =>
  keepPhoto(images, source(await bytes), 'photos/kept.jpg');

async function expectColour(file, across, down, colour, tolerance = 8) {
  const { data, width, height } = await images.pixels(file, 96);
  const at =
    4 * (Math.floor(down * height) * width + Math.floor(across * width));
  colour.forEach((level, channel) =>
    expect(Math.abs(data[at + channel] - level)).toBeLessThanOrEqual(tolerance),
  );
}

async function expectRefusal(kept, key) {
  await expect(kept).rejects.toMatchObject({ key });
  expect(filesUnder(home)).toEqual([]);
}

test.each([
  [1, 0.75, 0.25],
  [2, 0.25, 0.25],
  [3, 0.25, 0.75],
  [4, 0.75, 0.75],
  [5, 0.25, 0.75],
  [6, 0.75, 0.75],
  [7, 0.75, 0.25],
  [8, 0.25, 0.25],
])(
  'EXIF orientation %i is turned upright',
  async (orientation, across, down) => {
    const picture = await keep(
      flag().withMetadata({ orientation }).jpeg().toBuffer(),
    );
    expect([picture.width, picture.height]).toEqual(
      orientation < 5 ? [96, 64] : [64, 96],
    );
    await expectColour(picture.path, across, down, BLUE);
  },
);

test.each([
  ['WebP', () => flag().webp().toBuffer(), 8],
  ['still AVIF', () => flag().avif({ effort: 0, quality: 90 }).toBuffer(), 8],
  ['GIF', () => flag().gif().toBuffer(), 8],
  ['TIFF', () => flag().tiff({ compression: 'lzw' }).toBuffer(), 8],
  ['16-bit PNG', () => flag().toColourspace('rgb16').png().toBuffer(), 8],
  ['Display P3 JPEG', () => flag().withIccProfile('p3').jpeg().toBuffer(), 8],
  ['Display P3 HEIC', () => HEIC, 8],
  [
    'CMYK JPEG',
    () => flag().removeAlpha().toColourspace('cmyk').jpeg().toBuffer(),
    30,
  ],
])('a %s keeps its colours', async (_, make, tolerance) => {
  await expectColour((await keep(make())).path, 0.25, 0.75, RED, tolerance);
});

test('a one-channel JPEG gives four bytes a pixel', async () => {
  const picture = await keep(
    plain(40, 20).toColourspace('b-w').jpeg().toBuffer(),
  );
  expect((await images.pixels(picture.path, 20)).data).toHaveLength(
    20 * 10 * 4,
  );
});

test.each([
  ['black', [255, 255, 255]],
  ['white', [0, 0, 0]],
])('%s marks on a transparent PNG stay visible', async (ink, ground) => {
  const picture = await keep(
    sharp(svg(`<rect width="20" height="20" fill="${ink}"/>`))
      .png()
      .toBuffer(),
  );
  await expectColour(picture.path, 0.8, 0.8, ground);
});

test.each([
  ['panorama', 16_000, 1_000],
  ['50-megapixel photo', 8_160, 6_144],
])('a %s is reduced and keeps its shape', async (_, width, height) => {
  const picture = await keep(
    plain(width, height).jpeg({ optimiseCoding: false }).toBuffer(),
  );
  expect(picture.width * picture.height).toBeLessThanOrEqual(KEPT_PHOTO_PIXELS);
  expect(picture.width * picture.height).toBeGreaterThan(
    0.99 * KEPT_PHOTO_PIXELS,
  );
  expect(picture.width / picture.height).toBeCloseTo(width / height, 1);
});

test.each([
  [
    'JPEG',
    () =>
      flag()
        .withIccProfile('p3')
        .withExif({
          IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 0/1 0/1' },
        })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
        .jpeg()
        .toBuffer(),
  ],
  ['HEIC', async () => HEIC],
])("no copy holds a %s's location or other metadata", async (_, make) => {
  expect((await sharp(await make()).metadata()).exif).toBeDefined();
  const picture = await keep(make());
  await images.crop(
    picture.path,
    { x: 0, y: 0, width: 64, height: 64 },
    32,
    'cover.jpg',
  );
  expect(filesUnder(home)).toHaveLength(2);
  for (const file of filesUnder(home)) {
    const { exif, xmp, iptc, icc } = await sharp(
      path.join(home, file),
    ).metadata();
    expect([exif, xmp, iptc, icc].filter(Boolean)).toEqual([]);
  }
});

test.each([
  ['JPEG', () => noise().jpeg().toBuffer()],
  ['progressive JPEG', () => noise().jpeg({ progressive: true }).toBuffer()],
  ['PNG', () => noise().png().toBuffer()],
  ['WebP', () => noise().webp().toBuffer()],
  ['still AVIF', () => noise().avif({ effort: 0 }).toBuffer()],
  ['GIF', () => noise().gif({ effort: 1 }).toBuffer()],
  ['TIFF', () => noise().tiff().toBuffer()],
  ['HEIC', async () => HEIC],
])('a %s that is cut short is refused', async (_, make) => {
  const whole = await make();
  await expectRefusal(
    keep(whole.subarray(0, 0.8 * whole.length)),
    'photo.damaged',
  );
});

test.each([
  ['text', 'Dear diary'],
  ['an empty file', ''],
  ['an SVG', svg('')],
])('%s is no picture', (_, bytes) =>
  expectRefusal(keep(bytes), 'photo.notAPicture'),
);

test('a folder and a missing file are refused', async () => {
  await expectRefusal(
    keepPhoto(images, newFolder(), 'kept.jpg'),
    'photo.notAPicture',
  );
  await expectRefusal(
    keepPhoto(images, path.join(home, 'gone.jpg'), 'kept.jpg'),
    'photo.missing',
  );
});

test('the limits are checked before decoding', async () => {
  const heavy = source('');
  fs.truncateSync(heavy, MAX_PHOTO_BYTES + 1);
  await expectRefusal(
    keepPhoto(images, heavy, 'kept.jpg'),
    'photo.tooManyBytes',
  );

  const vast = await flag().jpeg().toBuffer();
  const frameHeader = vast.indexOf(Buffer.of(0xff, 0xc0));
  vast.writeUInt16BE(30_000, frameHeader + 5);
  vast.writeUInt16BE(30_000, frameHeader + 7);
  await expectRefusal(keep(vast), 'photo.tooManyPixels');
  await expectRefusal(keep(plain(1, 1).png().toBuffer()), 'photo.tooSmall');
});

test('a crop that strays past the edge is moved inside', async () => {
  const picture = await keep(flag().png().toBuffer());
  await images.crop(
    picture.path,
    { x: 80.4, y: -3, width: 24.5, height: 24.5 },
    50,
    'cover.jpg',
  );
  expect(await images.pixels('cover.jpg', 96)).toMatchObject({
    width: 50,
    height: 50,
  });
  await expectColour('cover.jpg', 0.5, 0.5, BLUE);
});

test('a drawing fills and strokes its shapes', async () => {
  const shapes = [
    { path: 'M0 0H48V48H0Z', colour: `rgb(${RED})` },
    { path: 'M0 80H80V0', colour: `rgb(${BLUE})`, strokeWidth: 20 },
  ];
  await images.draw({ side: 96, background: '#ffffff', shapes }, 'drawn.jpg');
  await expectColour('drawn.jpg', 0.25, 0.25, RED);
  await expectColour('drawn.jpg', 0.25, 0.83, BLUE);
  await expectColour('drawn.jpg', 0.6, 0.6, [255, 255, 255]);
});
