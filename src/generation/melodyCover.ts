/** The cover of a song with no photo: its lines as the grooves of a record, each bent by its melody. */
import { curveBasisClosed, line as curveThrough } from 'd3-shape';
import type { Score } from '../music/score/score';
import type { Drawing } from '../platform/images';

const GROOVES = 11;
/** Shares of the cover's side. */
const INNER_RADIUS = 0.07;
const OUTER_RADIUS = 0.33;
const STROKE = 0.005;
const HOOK_STROKE = 0.012;
/** How far the highest and lowest notes move a groove, as a share of its radius. */
const BEND = 0.33;
const POINTS = 24;

const closedCurve = curveThrough().curve(curveBasisClosed);

/** A line's pitches at even steps, from -1 for its lowest to 1 for its highest. */
function contour(pitches: number[]): number[] {
  const low = Math.min(...pitches);
  const high = Math.max(...pitches);
  return Array.from({ length: POINTS }, (_, point) => {
    const pitch = pitches[Math.floor((point / POINTS) * pitches.length)];
    return (2 * pitch - low - high) / Math.max(high - low, 1);
  });
}

export function drawMelodyCover(
  { sections, key }: Score,
  side: number,
): Drawing {
  const sung = sections.filter(section =>
    section.lines.some(line => line.notes.length > 0),
  );
  const [opening, hook] = [
    sung[0],
    sung.find(section => section.kind === 'chorus') ?? sung[sung.length - 1],
  ].map(({ lines }) =>
    contour(
      lines
        .flatMap(line => line.notes.map(note => note.pitchMidi))
        .slice(0, POINTS),
    ),
  );
  const [background, colour] =
    key.mode === 'major' ? ['#FFFFFF', '#000000'] : ['#000000', '#FFFFFF'];

  // The innermost groove is the opening, the outermost the hook, and those between blend the two.
  const shapes = Array.from({ length: GROOVES }, (_, groove) => {
    const out = groove / (GROOVES - 1);
    const radius = side * (INNER_RADIUS + (OUTER_RADIUS - INNER_RADIUS) * out);
    const points = hook.map((height, point): [number, number] => {
      const angle = (2 * Math.PI * point) / POINTS;
      const reach =
        radius * (1 + BEND * (height * out + opening[point] * (1 - out)));
      return [
        side / 2 + reach * Math.sin(angle),
        side / 2 - reach * Math.cos(angle),
      ];
    });
    return {
      path: closedCurve(points) ?? '',
      colour,
      strokeWidth: side * (out === 1 ? HOOK_STROKE : STROKE),
    };
  });
  return { side, background, shapes };
}
