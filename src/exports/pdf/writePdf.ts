/** A song's lead sheet as a PDF. Import it only when one is wanted: its libraries are slow to load. */
import {
  PDFDocument,
  PDFName,
  utf8Encode,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { i18n } from '../../i18n';
import type { Score } from '../../music/score/score';
import { findStyle } from '../../music/styles/catalogue';
import { runInSlices, type Work } from '../../music/work';
import { engrave } from '../../notation/engraving/engrave';
import { oneLine } from '../../notation/oneLine';
import type { Staff } from '../../notation/staff';
import { AI_NOTE, AI_SOURCE_TYPE, AI_XMP } from '../marker';
import { reach, type Task } from '../task';
import { embedFonts, loadFonts, type PrintFace, type ReadAsset } from './fonts';
import { openInk, SPACE } from './ink';
import { PAGE, paginate, wrap } from './pages';
import { createTypesetter, type Typesetter } from './typesetter';

const WIDTH = PAGE.width - 2 * PAGE.side;
/** In points. */
const SIZES = { title: 24, subtitle: 11, lyrics: 10.5, footer: 8.5 };
const LEADING = 1.3;
/** Approximate fractions of the total time. Saving takes the remainder. */
const PROGRESS = { layout: 0.3, drawing: 0.35 };

/** `align` is 0 for the left margin, and 1 for the right. */
type Line = { y: number; size: number; face?: PrintFace; align?: number };

function describe(document: PDFDocument, { title, language }: Score): void {
  document.setTitle(oneLine(title), { showInWindowTitleBar: true });
  document.setSubject(AI_NOTE);
  document.setKeywords([AI_SOURCE_TYPE]);
  document.setCreator(i18n.t('common.appName'));
  document.setLanguage(language);
  const { context, catalog } = document;
  const xmp = context.stream(utf8Encode(AI_XMP, false), {
    Type: 'Metadata',
    Subtype: 'XML',
  });
  catalog.set(PDFName.of('Metadata'), context.register(xmp));
}

function* drawPages(
  document: PDFDocument,
  typesetter: Typesetter,
  score: Score,
  staff: Staff,
  task: Task,
): Work<void> {
  const { measure } = typesetter;
  function writeLine(
    page: PDFPage,
    text: string,
    { y, face = 'text', align = 0.5, ...line }: Line,
  ): void {
    const size = Math.min(line.size, WIDTH / measure(text, face));
    const x = PAGE.side + align * (WIDTH - measure(text, face) * size);
    typesetter.write(page, text, { x, y: PAGE.height - y, size, face });
  }

  const title = oneLine(score.title);
  // Shaping Devanagari is slow, so the typesetter's cache is filled one word per step.
  for (const word of title.split(' ')) {
    measure(word, 'display');
    yield;
  }
  const addPage = (): PDFPage => document.addPage([PAGE.width, PAGE.height]);
  const firstPage = addPage();
  let y = PAGE.top + SIZES.title / 2;
  for (const line of wrap(
    title,
    text => measure(text, 'display') * SIZES.title <= WIDTH,
  )) {
    writeLine(firstPage, line, { y, size: SIZES.title, face: 'display' });
    y += SIZES.title * LEADING;
  }
  const subtitle = [
    findStyle(score.styleId)?.name,
    staff === 'tablature' && i18n.t('notation.standardTuning'),
  ];
  writeLine(firstPage, subtitle.filter(Boolean).join(' · '), {
    y: y - SIZES.title / 3,
    size: SIZES.subtitle,
  });
  yield;

  const { systems } = yield* engrave(score, staff, {
    width: WIDTH / SPACE,
    textSize: SIZES.lyrics / SPACE,
    leastBar: 0,
    measure,
  });
  const drawMarks = openInk(document, typesetter);
  const pages = paginate(
    systems.map(({ top, bottom }) => (bottom - top) * SPACE),
    y,
  );
  let systemIndex = 0;
  for (const [pageIndex, systemTops] of pages.entries()) {
    const page = pageIndex === 0 ? firstPage : addPage();
    if (pageIndex > 0) {
      writeLine(page, title, {
        y: PAGE.height - PAGE.footer,
        size: SIZES.footer,
      });
    }
    for (const top of systemTops) {
      const system = systems[systemIndex++];
      drawMarks(page, system.marks, {
        x: PAGE.side,
        y: PAGE.height - top + system.top * SPACE,
      });
      yield;
    }
    const footer = { y: PAGE.footer, size: SIZES.footer };
    const pageNumber = i18n.t('notation.page', {
      page: pageIndex + 1,
      pages: pages.length,
    });
    writeLine(page, AI_NOTE, { ...footer, align: 0 });
    writeLine(page, pageNumber, { ...footer, align: 1 });
    reach(
      task,
      PROGRESS.layout + (PROGRESS.drawing * systemIndex) / systems.length,
    );
  }
}

export async function writePdf(
  score: Score,
  staff: Staff,
  readAsset: ReadAsset,
  task: Task = {},
): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const lyrics = score.sections.flatMap(({ lines }) =>
    lines.map(({ text }) => text),
  );
  const userText = oneLine([score.title, ...lyrics].join(' '));
  const fonts = await loadFonts(document, readAsset, userText, score.language);
  describe(document, score);
  await runInSlices(
    drawPages(document, createTypesetter(fonts), score, staff, task),
  );
  await embedFonts(fonts);
  return document.save({ objectsPerTick: 1 });
}
