/** The pixel work of the phone's `Images`, on Skia. */
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import type { Drawing, Pixels, Rect, Size } from '../images';

function painted(
  { width, height }: Size,
  paint: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error('There is no memory for the picture');
  }
  paint(surface.getCanvas());
  return surface.makeImageSnapshot();
}

export function resample(image: SkImage, from: Rect, to: Size): SkImage {
  // Skia drops the mipmaps when it draws a rectangle of an image, and fine detail turns to moiré.
  return painted(to, canvas => {
    canvas.scale(to.width / from.width, to.height / from.height);
    canvas.translate(-from.x, -from.y);
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
  });
}

export function thumbnail(image: SkImage, maxSide: number): Pixels {
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  const scale = Math.min(1, maxSide / Math.max(whole.width, whole.height));
  const [width, height] = [whole.width, whole.height].map(side =>
    Math.max(1, Math.round(side * scale)),
  );
  const data = resample(image, whole, { width, height }).readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return { width, height, data: data as Uint8Array };
}

export function paintDrawing({ side, background, shapes }: Drawing): SkImage {
  return painted({ width: side, height: side }, canvas => {
    canvas.clear(Skia.Color(background));
    for (const { path, colour, strokeWidth } of shapes) {
      const paint = Skia.Paint();
      paint.setColor(Skia.Color(colour));
      paint.setStyle(
        strokeWidth === undefined ? PaintStyle.Fill : PaintStyle.Stroke,
      );
      paint.setStrokeWidth(strokeWidth ?? 0);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      canvas.drawPath(Skia.Path.MakeFromSVGString(path)!, paint);
    }
  });
}
