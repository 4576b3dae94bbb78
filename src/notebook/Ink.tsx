/** What is drawn of a line: its rules, contour, dots, hyphens and waveform. It goes inside a Skia canvas. */
import { Group, Path, Skia } from '@shopify/react-native-skia';
import type { SkPath } from '@shopify/react-native-skia';
import { curveMonotoneX, line as curveThrough } from 'd3-shape';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { STROKE } from '../theme/measures';
import type { Palette } from '../theme/palette';
import type { PlacedDot, Stave } from './engrave';
import { timeAt } from './timeline';
import type { Paper } from './usePaper';

export const DOT_RADIUS = 4;
const RULES = 5;
const BAR_PITCH = 4;
const HYPHEN_EMS = 0.26;
/** Heights within the lyrics' line, as shares of it. */
const HYPHEN_AT = 0.56;
const BASELINE_AT = 0.72;

/** A song's levels, as in `Master.waveform`. */
export type Sound = { levels: number[]; durationSec: number };

type Builder = ReturnType<typeof Skia.PathBuilder.Make>;

/** A thin line is sharp when it runs down the middle of a pixel. */
function crisp(place: number): number {
  return Math.floor(place) + STROKE.outline / 2;
}

function drawn(draw: (path: Builder) => void): SkPath {
  const path = Skia.PathBuilder.Make();
  draw(path);
  return path.build();
}

function drawRules({ left, width }: Stave, paper: Paper): SkPath {
  return drawn(path => {
    for (let rule = 0; rule < RULES; rule++) {
      const y =
        paper.melodyMiddle + paper.pitchHeight * (rule / (RULES - 1) - 0.5);
      path.moveTo(left, crisp(y)).lineTo(left + width, crisp(y));
    }
  });
}

/** It runs on to the stave's end, for as long as the last note is held. */
function drawContour({ dots, left, width }: Stave, paper: Paper): string {
  const held = { ...dots[dots.length - 1], x: left + width };
  return curveThrough<PlacedDot>(
    dot => dot.x,
    dot => paper.melodyMiddle - dot.rise,
  ).curve(curveMonotoneX)([...dots, held])!;
}

function drawDots(dots: PlacedDot[], paper: Paper, radius: number): SkPath {
  return drawn(path =>
    dots.forEach(({ x, rise }) =>
      path.addCircle(x, paper.melodyMiddle - rise, radius),
    ),
  );
}

/** As in printed songs: a hyphen between a word's syllables, and a low line while its last is held. */
function drawJoins({ dots }: Stave, paper: Paper): SkPath {
  const half = (HYPHEN_EMS * paper.fontSize) / 2;
  const at = (share: number): number =>
    paper.lyricsTop + share * paper.lyricsHeight;
  const starts = dots.flatMap((dot, index) => (dot.slurred ? [] : [index]));
  return drawn(path =>
    starts.forEach((start, nth) => {
      const from = dots[start].x + dots[start].textWidth / 2;
      const next: PlacedDot | undefined = dots[starts[nth + 1]];
      const held = dots[(starts[nth + 1] ?? dots.length) - 1];
      if (next && !next.opensWord) {
        const x = (from + next.x - next.textWidth / 2) / 2;
        path.moveTo(x - half, at(HYPHEN_AT)).lineTo(x + half, at(HYPHEN_AT));
      } else if (held.slurred) {
        path
          .moveTo(from + half, at(BASELINE_AT))
          .lineTo(held.x + DOT_RADIUS, at(BASELINE_AT));
      }
    }),
  );
}

function drawWave(stave: Stave, paper: Paper, sound: Sound): SkPath {
  const { levels, durationSec } = sound;
  const middle = paper.lyricsTop + paper.lyricsHeight + paper.waveHeight / 2;
  return drawn(path => {
    const end = stave.left + stave.width;
    for (let x = crisp(stave.dots[0].x); x < end; x += BAR_PITCH) {
      const at = Math.floor((timeAt(stave, x) / durationSec) * levels.length);
      const reach = Math.max(
        STROKE.outline,
        ((levels[at] ?? 0) * paper.waveHeight) / 2,
      );
      path.moveTo(x, middle - reach).lineTo(x, middle + reach);
    }
  });
}

type Props = {
  staves: Stave[];
  top: number;
  paper: Paper;
  /** A canvas has its own React tree, which the app's hooks don't reach. */
  palette: Palette;
  sound?: Sound;
};

function LineInk({ staves, top, paper, palette, sound }: Props): ReactElement {
  return (
    <>
      {staves.map((stave, nth) => (
        <Group
          key={nth}
          transform={[{ translateY: top + stave.system * paper.systemHeight }]}
        >
          <Group style="stroke" strokeWidth={STROKE.outline}>
            <Path path={drawRules(stave, paper)} color={palette.rule} />
            <Path
              path={drawContour(stave, paper)}
              color={palette.ink}
              strokeWidth={STROKE.pen}
            />
            <Path path={drawJoins(stave, paper)} color={palette.secondary} />
            {sound && paper.waveHeight > 0 && (
              <Path
                path={drawWave(stave, paper, sound)}
                color={palette.tertiary}
              />
            )}
          </Group>
          <Path
            path={drawDots(stave.dots, paper, DOT_RADIUS)}
            color={palette.ink}
          />
          <Path
            path={drawDots(
              stave.dots.filter(dot => dot.slurred),
              paper,
              DOT_RADIUS - STROKE.outline,
            )}
            color={palette.paper}
          />
        </Group>
      ))}
    </>
  );
}

export const Ink = memo(LineInk);
