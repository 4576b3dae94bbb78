/** The written part of the photo. A line that will be sung has a solid outline, and one left out a dashed one. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useSize } from '../../motion/useSize';
import type { Picture, Rect } from '../../platform/images';
import { SPACE, STROKE } from '../../theme/measures';
import { ON_PHOTO } from '../../theme/palette';
import type { FoundLine } from '../page/readPage';
import { PhotoRegion } from './PhotoRegion';

const SHARE_OF_WINDOW_HEIGHT = 0.36;
/** The region shown, in lengths of the writing. */
const ROOM_AROUND_WRITING = 1.12;
const DASHES = [STROKE.bold, SPACE.xs];

/** Holds all the writing, and is as near to `aspect` as the picture allows. */
function regionAround(
  lines: FoundLine[],
  picture: Picture,
  aspect: number,
): Rect {
  const corners = lines.flatMap(line => line.outlines.flat());
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const span = (values: number[]): number =>
    Math.max(...values) - Math.min(...values);
  const start = (values: number[], length: number, limit: number): number => {
    const centred = Math.min(...values) - (length - span(values)) / 2;
    return Math.max(0, Math.min(limit - length, centred));
  };
  const wanted = ROOM_AROUND_WRITING * Math.max(span(xs), span(ys) * aspect);
  const width = Math.min(picture.width, wanted);
  const height = Math.min(picture.height, wanted / aspect);
  return {
    x: start(xs, width, picture.width),
    y: start(ys, height, picture.height),
    width,
    height,
  };
}

function trace(lines: FoundLine[], region: Rect, scale: number): string {
  return lines
    .flatMap(line => line.outlines)
    .map(corners =>
      corners.map(({ x, y }) => [
        (x - region.x) * scale,
        (y - region.y) * scale,
      ]),
    )
    .map(points => `M${points.join('L')}Z`)
    .join('');
}

export function OutlinedLines({
  picture,
  lines,
}: {
  picture: Picture;
  lines: FoundLine[];
}): ReactElement {
  const { t } = useTranslation();
  const [{ width }, onLayout] = useSize();
  const height = SHARE_OF_WINDOW_HEIGHT * useWindowDimensions().height;
  const region = regionAround(lines, picture, width / height);
  const scale = Math.min(width / region.width, height / region.height);
  const outlines = (kept: boolean): string =>
    trace(
      lines.filter(line => line.kept === kept),
      region,
      scale,
    );
  return (
    <View
      accessible
      role="img"
      aria-label={t('photoStep.words.outlined')}
      onLayout={onLayout}
      style={styles.frame}
    >
      {width > 0 && (
        <PhotoRegion
          picture={picture}
          region={region}
          width={region.width * scale}
        >
          <Svg
            width="100%"
            height="100%"
            fill="none"
            style={StyleSheet.absoluteFill}
          >
            {[true, false].map(kept => (
              <G key={String(kept)} strokeDasharray={kept ? undefined : DASHES}>
                <Path
                  d={outlines(kept)}
                  stroke={ON_PHOTO.paper}
                  strokeWidth={STROKE.bold}
                />
                <Path d={outlines(kept)} stroke={ON_PHOTO.ink} />
              </G>
            ))}
          </Svg>
        </PhotoRegion>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center' } });
