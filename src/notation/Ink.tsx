/** What is drawn of a system: everything but its words. It goes inside a Skia canvas. */
import { createPicture, Picture, Skia } from '@shopify/react-native-skia';
import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { GLYPHS, type GlyphName, type Mark } from './engraving/marks';
import type { Row, Scroll } from './rows';

const outlines: Partial<Record<GlyphName, SkPath>> = {};

/** Lines of one thickness look alike only when each covers whole pixels. */
function crisp(from: number, to: number): [number, number] {
  const length = Math.max(
    PixelRatio.roundToNearestPixel(to - from),
    1 / PixelRatio.get(),
  );
  return [PixelRatio.roundToNearestPixel((from + to - length) / 2), length];
}

function draw(
  canvas: SkCanvas,
  mark: Mark,
  space: number,
  paint: SkPaint,
): void {
  canvas.save();
  if (mark.kind === 'rule') {
    const [x, width] = crisp(mark.left * space, mark.right * space);
    const [y, height] = crisp(mark.top * space, mark.bottom * space);
    canvas.drawRect({ x, y, width, height }, paint);
  } else if (mark.kind === 'shape') {
    canvas.scale(space, space);
    canvas.drawPath(Skia.Path.MakeFromSVGString(mark.path)!, paint);
  } else if (mark.kind === 'glyph') {
    const { name, x, y, scale } = mark;
    outlines[name] ??= Skia.Path.MakeFromSVGString(GLYPHS[name].path)!;
    canvas.translate(x * space, y * space);
    canvas.scale(scale * space, scale * space);
    canvas.drawPath(outlines[name], paint);
  }
  canvas.restore();
}

/** `top` is the row's place on the canvas. */
type Props = { scroll: Scroll; row: Row; top: number; color: string };

function SystemInk({ scroll, row, top, color }: Props): ReactElement {
  const picture = createPicture(canvas => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(color));
    canvas.translate(scroll.left, top + row.staffTop);
    row.system.marks.forEach(mark => draw(canvas, mark, scroll.space, paint));
  });
  return <Picture picture={picture} />;
}

export const Ink = memo(SystemInk);
