/** Draws an engraved system on a PDF page. Each sign's outline is stored once, however often it is used. */
import {
  concatTransformationMatrix,
  drawObject,
  drawSvgPath,
  fill,
  grayscale,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
} from '@cantoo/pdf-lib';
import type {
  PDFDocument,
  PDFOperator,
  PDFPage,
  PDFRef,
} from '@cantoo/pdf-lib';
import { GLYPHS } from '../../notation/engraving/marks';
import type { GlyphName, Mark, Point } from '../../notation/engraving/marks';
import type { Typesetter } from './typesetter';

/** In points: a staff of seven millimetres, the usual size for songs. */
export const SPACE = 5;

/** `at` is the left end of the staff's top line. */
export type Ink = (page: PDFPage, marks: Mark[], at: Point) => void;

const rounded = (spaces: number): number => Math.round(spaces * 1000) / 1000;

/** It turns the path over, since a PDF's y runs upwards. */
function outline(path: string): PDFOperator[] {
  return drawSvgPath(path, {
    x: 0,
    y: 0,
    scale: 1,
    color: grayscale(0),
    borderColor: undefined,
    borderWidth: 0,
  });
}

function moved(
  { x, y }: Point,
  scale: number,
  steps: PDFOperator[],
): PDFOperator[] {
  return [
    pushGraphicsState(),
    concatTransformationMatrix(
      rounded(scale),
      0,
      0,
      rounded(scale),
      rounded(x),
      rounded(y),
    ),
    ...steps,
    popGraphicsState(),
  ];
}

export function openInk({ context }: PDFDocument, typesetter: Typesetter): Ink {
  const forms = new Map<GlyphName, PDFRef>();
  function formOf(name: GlyphName): PDFRef {
    if (!forms.has(name)) {
      const { path, width, top, bottom } = GLYPHS[name];
      const BBox = [-1, -bottom - 1, width + 1, 1 - top];
      forms.set(
        name,
        context.register(context.formXObject(outline(path), { BBox })),
      );
    }
    return forms.get(name)!;
  }

  return (page, marks, at) => {
    const steps = marks.flatMap(mark => {
      switch (mark.kind) {
        case 'glyph':
          page.node.setXObject(PDFName.of(mark.name), formOf(mark.name));
          return moved({ x: mark.x, y: -mark.y }, mark.scale, [
            drawObject(mark.name),
          ]);
        case 'rule': {
          const { left, right, top, bottom } = mark;
          const [x, y, width, height] = [
            left,
            -bottom,
            right - left,
            bottom - top,
          ].map(rounded);
          return [rectangle(x, y, width, height), fill()];
        }
        case 'shape':
          return outline(mark.path);
        case 'text':
          typesetter.write(page, mark.text, {
            x: at.x + mark.x * SPACE,
            y: at.y - mark.y * SPACE,
            size: mark.size * SPACE,
            face: mark.face,
          });
          return [];
      }
    });
    page.pushOperators(...moved(at, SPACE, steps));
  };
}
