/** Syllables under their notes, with hyphens inside a word and a low line while its end is held. */
import { lyricOn, type Lyric } from '../sheet/sheet';
import { across, lettering, LETTERS_REACH } from './marks';
import type { Mark, Setting, TextMark } from './marks';
import { runsOf, type Room, type Stretch } from './scribe';

/** In ems. */
const WORD_GAP = 0.4;
const HYPHEN = { room: 0.6, length: 0.3, height: 0.25, apart: 5 };
const HELD = { gap: 0.12, least: 0.5 };
const PEN_EMS = 0.055;
/** In staff spaces. */
const HALF_HEAD = 0.6;
/** A syllable is made smaller rather than take more than this share of a system. */
const WIDEST = 0.7;
/** A held syllable starts at its note, unless it is longer than this share of a system. */
const WIDEST_HELD = 0.3;

function setSyllable(
  lyric: Lyric,
  x: number,
  y: number,
  setting: Setting,
): TextMark {
  const ems = setting.measure(lyric.text, 'text');
  const size = Math.min(setting.textSize, (WIDEST * setting.width) / ems);
  const width = ems * size;
  const held =
    lyric.lastBeat > lyric.beat && width < WIDEST_HELD * setting.width;
  const left = held ? Math.min(HALF_HEAD, width / 2) : width / 2;
  return lettering(setting, lyric.text, { x: x - left, y, size });
}

export function roomForLyric(lyric: Lyric, setting: Setting): Room {
  const { x, width, size } = setSyllable(lyric, 0, 0, setting);
  return {
    left: -x,
    right: x + width + size * (lyric.hyphen ? HYPHEN.room : WORD_GAP),
  };
}

function drawHyphens(
  from: number,
  to: number,
  y: number,
  size: number,
): Mark[] {
  const count = Math.ceil((to - from) / (HYPHEN.apart * size));
  const half = (HYPHEN.length * size) / 2;
  return Array.from({ length: to - from > 2 * half ? count : 0 }, (_, at) => {
    const x = from + ((at + 0.5) * (to - from)) / count;
    return across(x - half, x + half, y - HYPHEN.height * size, PEN_EMS * size);
  });
}

/** They lie on one line, below `top`. */
export function drawLyrics(
  { notes, left, right }: Stretch,
  top: number,
  setting: Setting,
): Mark[] {
  const y = top + LETTERS_REACH.above * setting.textSize;
  const runs = runsOf(notes, ({ note }) => note.lyric).filter(
    ([{ note }]) => note.lyric,
  );
  const syllables = runs.map(([first]) => {
    const lyric = lyricOn(first);
    return lyric && setSyllable(lyric, first.x, y, setting);
  });

  return runs.flatMap((run, at) => {
    const syllable = syllables[at];
    const size = syllable?.size ?? setting.textSize;
    const { x, beat, note } = run[run.length - 1];
    const lyric = note.lyric!;
    const marks: Mark[] = syllable ? [syllable] : [];
    const from = syllable ? syllable.x + syllable.width : left;
    const next = syllables[at + 1]?.x ?? right;
    if (lyric.hyphen) {
      return [...marks, ...drawHyphens(from, next, y, size)];
    }
    const end = Math.min(
      beat < lyric.lastBeat ? right : x + HALF_HEAD,
      next - WORD_GAP * size,
    );
    return lyric.lastBeat > lyric.beat && end - from > HELD.least * size
      ? [...marks, across(from + HELD.gap * size, end, y, PEN_EMS * size)]
      : marks;
  });
}
