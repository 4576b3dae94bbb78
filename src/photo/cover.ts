/** Chooses the square of a photo that becomes the cover. */
import smartcrop from 'smartcrop';
import { clamp } from '../arithmetic';
import type { Images, Picture, Pixels, Rect, Size } from '../platform/images';
import type { Point } from '../platform/recognition';

/** Small enough to be searched in a frame or two without a JIT. */
const THUMBNAIL_PX = 96;
const THUMBNAIL_STEP_PX = 4;
/** The cover's side, in lengths of its subject. */
const ROOM_AROUND_SUBJECT = 1.8;
/** A small subject is brought closer, but only so far that its surroundings show and the cover stays sharp. */
const CLOSEST_SHARE_OF_SIDE = 0.75;
const SHARP_SIDE_PX = 720;
/** Of a subject too tall for the square, the share of the loss that falls on its top, where heads are. */
const LOSS_AT_TOP = 0.15;

export function centreSquare(size: Size): Rect {
  return squareAround(
    { x: size.width / 2, y: size.height / 2 },
    Infinity,
    size,
  );
}

export async function proposeCover(
  images: Images,
  picture: Picture,
  salient?: Rect,
): Promise<Rect> {
  if (salient) {
    return frameSubject(salient, picture);
  }
  const thumbnail = await images.pixels(picture.path, THUMBNAIL_PX);
  const { x, y } = await findInterest(thumbnail);
  return squareAround(
    { x: x * picture.width, y: y * picture.height },
    Infinity,
    picture,
  );
}

function frameSubject({ x, y, width, height }: Rect, size: Size): Rect {
  const widest = Math.min(size.width, size.height);
  const side = Math.min(
    widest,
    Math.max(
      ROOM_AROUND_SUBJECT * Math.max(width, height),
      CLOSEST_SHARE_OF_SIDE * widest,
      SHARP_SIDE_PX,
    ),
  );
  const lift = Math.max(0, height - side) * (0.5 - LOSS_AT_TOP);
  return squareAround(
    { x: x + width / 2, y: y + height / 2 - lift },
    side,
    size,
  );
}

/** The centre of the square with the most detail, colour and skin, from 0 to 1 along each side. */
async function findInterest(thumbnail: Pixels): Promise<Point> {
  // smartcrop's typings cover only browsers; `imageOperations` is its way in for raw pixels.
  const crop = smartcrop.crop as (
    image: unknown,
    options: object,
  ) => Promise<{ topCrop: Rect }>;
  const { topCrop } = await crop(thumbnail, {
    ruleOfThirds: false,
    step: THUMBNAIL_STEP_PX,
    scoreDownSample: THUMBNAIL_STEP_PX,
    imageOperations: {
      open: async () => thumbnail,
      getData: async () => thumbnail,
    },
  });
  return {
    x: (topCrop.x + topCrop.width / 2) / thumbnail.width,
    y: (topCrop.y + topCrop.height / 2) / thumbnail.height,
  };
}

/** The nearest square of whole pixels that lies inside the picture. */
function squareAround(centre: Point, wantedSide: number, size: Size): Rect {
  const side = Math.round(Math.min(wantedSide, size.width, size.height));
  const start = (middle: number, length: number): number =>
    Math.round(clamp(middle - side / 2, 0, length - side));
  return {
    x: start(centre.x, size.width),
    y: start(centre.y, size.height),
    width: side,
    height: side,
  };
}
