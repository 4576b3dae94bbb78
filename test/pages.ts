/** Prints verse on a page and "photographs" it: askew, in perspective, under a lamp, a little soft and grainy. */
import sharp from 'sharp';
import { createRandom } from '../src/music/random';

export type PageDesign = {
  /** Lines, with a blank line between stanzas. */
  verse: string;
  title?: string;
  /** Under the title. */
  author?: string;
  /** After the verse, to the right. */
  signature?: string;
  runningHead?: string;
  pageNumber?: string;
  /** Faint, in a bottom corner. */
  watermark?: string;
  /** An installed family. */
  font?: string;
  italic?: boolean;
  align?: 'left' | 'centre' | 'alternate';
  columns?: 1 | 2;
  /** Longer lines turn over, with a hanging indent. */
  measureEm?: number;
  leadingEm?: number;
  stanzaGapLines?: number;
  titleEm?: number;
};

export type Shot = {
  /** Clockwise; 90 lays the page on its side. */
  tiltDegrees?: number;
  /** How much narrower the page's top looks than its foot. */
  keystone?: number;
  /** The share of the light that is lost in the corner farthest from the lamp. */
  shade?: number;
  longSidePx?: number;
  seed?: number;
};

/** In ems of the verse; `y` is the baseline. */
type Run = {
  text: string;
  x: number;
  y: number;
  size?: number;
  anchor?: 'middle' | 'end';
  style?: string;
};
type Sheet = { runs: Run[]; width: number; height: number };

const MARGIN_EM = 3;
const GUTTER_EM = 3;
const INDENT_EM = 1.2;
const TURNOVER_EM = 2.5;
const MEASURING_EM_PX = 40;
const PAPER = [246, 238, 220];
const DESK = [112, 86, 64];
const GRAIN_LEVELS = 10;
const ITALIC = 'font-style="italic"';

/** A JPEG of the page. */
export async function photographPage(
  design: PageDesign,
  shot: Shot = {},
): Promise<Buffer> {
  const {
    tiltDegrees = 0,
    keystone = 0,
    shade = 0.4,
    longSidePx = 1600,
    seed = 1,
  } = shot;
  const random = createRandom(seed, 'photograph');
  const sheet = await typeset(design);
  const cos = Math.cos((tiltDegrees * Math.PI) / 180);
  const sin = Math.sin((tiltDegrees * Math.PI) / 180);
  const acrossEm = sheet.width * Math.abs(cos) + sheet.height * Math.abs(sin);
  const downEm = sheet.width * Math.abs(sin) + sheet.height * Math.abs(cos);
  const shortSidePx = Math.round(longSidePx * 0.75);
  const [width, height] =
    acrossEm > downEm ? [longSidePx, shortSidePx] : [shortSidePx, longSidePx];
  const emPx =
    Math.min(width / acrossEm, height / downEm) / (1.04 + keystone / 2);
  const { data: print, info } = await sharp(
    Buffer.from(asSvg(sheet, design, emPx)),
  )
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });

  const lamp = { x: random.pick([0, width]), y: random.between(0, height) };
  const reach = width ** 2 + Math.max(lamp.y, height - lamp.y) ** 2;
  const photo = new Uint8ClampedArray(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const across = (x - width / 2) * cos + (y - height / 2) * sin;
      const down = (y - height / 2) * cos - (x - width / 2) * sin;
      const nearness = 1 + (keystone * down) / info.height;
      const u = across / nearness + info.width / 2;
      const v = down / nearness + info.height / 2;
      const onPage =
        u >= 0 && v >= 0 && u < info.width - 1 && v < info.height - 1;
      let light = 1 - (shade * ((x - lamp.x) ** 2 + (y - lamp.y) ** 2)) / reach;
      if (onPage) {
        const at = Math.floor(v) * info.width + Math.floor(u);
        const below = at + info.width;
        light *=
          mix(
            mix(print[at], print[at + 1], u % 1),
            mix(print[below], print[below + 1], u % 1),
            v % 1,
          ) / 255;
      }
      const grain = random.between(-GRAIN_LEVELS, GRAIN_LEVELS);
      for (let channel = 0; channel < 3; channel++) {
        photo[(y * width + x) * 3 + channel] =
          (onPage ? PAPER : DESK)[channel] * light + grain;
      }
    }
  }
  return sharp(photo, { raw: { width, height, channels: 3 } })
    .blur(0.7)
    .jpeg({ quality: 85 })
    .toBuffer();
}

function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

async function typeset(design: PageDesign): Promise<Sheet> {
  const {
    title,
    author,
    signature,
    runningHead,
    pageNumber,
    watermark,
    titleEm = 1.4,
    columns = 1,
  } = design;
  const stanzas = design.verse.trim().split(/\n\s*\n/);
  const half = Math.ceil(stanzas.length / columns);
  const blocks = await Promise.all(
    [stanzas.slice(0, half), stanzas.slice(half)]
      .filter(part => part.length > 0)
      .map(part => setColumn(part, design)),
  );
  const columnEm = Math.max(...blocks.map(block => block.width));
  const width =
    2 * MARGIN_EM +
    Math.max(
      blocks.length * (columnEm + GUTTER_EM) - GUTTER_EM,
      title ? titleEm * (await widthEm(title, design)) : 0,
    );
  const centred = { x: width / 2, anchor: 'middle' } as const;
  const heading = design.align === 'left' ? { x: MARGIN_EM } : centred;

  const runs: Run[] = [];
  let y = MARGIN_EM;
  const add = (
    text: string | undefined,
    run: Omit<Run, 'text' | 'y'>,
    advanceEm: number,
  ): void => {
    if (text) {
      runs.push({ ...run, text, y });
      y += advanceEm;
    }
  };
  add(runningHead, { ...centred, size: 0.75 }, 3.5);
  add(
    title,
    { ...heading, size: titleEm, style: 'font-weight="bold"' },
    author ? 1.7 : 3,
  );
  add(author, { ...heading, size: 0.85, style: ITALIC }, 3);
  blocks.forEach((block, index) => {
    const middle =
      width / 2 + (index - (blocks.length - 1) / 2) * (columnEm + GUTTER_EM);
    const left =
      design.align === 'centre'
        ? middle
        : MARGIN_EM + index * (columnEm + GUTTER_EM);
    runs.push(
      ...block.runs.map(run => ({ ...run, x: run.x + left, y: run.y + y })),
    );
  });
  y += Math.max(...blocks.map(block => block.height));
  add(
    signature,
    { x: width - MARGIN_EM, anchor: 'end', size: 0.9, style: ITALIC },
    2,
  );
  y += 1;
  add(pageNumber, { ...centred, size: 0.8 }, 1.5);
  add(
    watermark,
    { x: width - 1, anchor: 'end', size: 0.7, style: 'opacity="0.5"' },
    1,
  );
  return { runs, width, height: y + 1 };
}

async function setColumn(
  stanzas: string[],
  design: PageDesign,
): Promise<Sheet> {
  const { align, leadingEm = 1.4, stanzaGapLines = 1 } = design;
  const column: Sheet = { runs: [], width: 0, height: 0 };
  for (const stanza of stanzas) {
    for (const [index, line] of stanza.split('\n').entries()) {
      const indent = align === 'alternate' ? (index % 2) * INDENT_EM : 0;
      for (const [turn, text] of (await wrap(line, design)).entries()) {
        const x =
          align === 'centre' ? 0 : indent + (turn > 0 ? TURNOVER_EM : 0);
        column.runs.push({
          text,
          x,
          y: column.height,
          anchor: align === 'centre' ? 'middle' : undefined,
          style: design.italic ? ITALIC : undefined,
        });
        column.width = Math.max(
          column.width,
          x + (await widthEm(text, design)),
        );
        column.height += leadingEm;
      }
    }
    column.height += leadingEm * stanzaGapLines;
  }
  return column;
}

async function wrap(line: string, design: PageDesign): Promise<string[]> {
  const { measureEm } = design;
  if (!measureEm) {
    return [line];
  }
  const words = line.split(' ');
  let count = words.length;
  while (
    count > 1 &&
    (await widthEm(words.slice(0, count).join(' '), design)) > measureEm
  ) {
    count--;
  }
  const rest = words.slice(count).join(' ');
  return [
    words.slice(0, count).join(' '),
    ...(rest ? await wrap(rest, design) : []),
  ];
}

async function widthEm(
  text: string,
  { font = 'Noto Serif', italic }: PageDesign,
): Promise<number> {
  const { width } = await sharp({
    text: {
      text: escapeMarkup(text),
      font: `${font}, ${italic ? 'Italic ' : ''}${MEASURING_EM_PX}`,
    },
  }).metadata();
  return width / MEASURING_EM_PX;
}

function asSvg(
  { runs, width, height }: Sheet,
  { font = 'Noto Serif' }: PageDesign,
  emPx: number,
): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${Math.round(width * emPx)}" height="${Math.round(height * emPx)}" font-family="${font}" fill="#222">`,
    '<rect width="100%" height="100%" fill="white"/>',
    ...runs.map(
      ({ text, x, y, size = 1, anchor = 'start', style = '' }) =>
        `<text x="${x * emPx}" y="${y * emPx}" font-size="${size * emPx}" text-anchor="${anchor}" ${style}>${escapeMarkup(text)}</text>`,
    ),
    '</svg>',
  ].join('');
}

function escapeMarkup(text: string): string {
  return text.replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`);
}
