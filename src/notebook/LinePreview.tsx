/** One line on its melody, by itself, as wide as the column that it is in. */
import { Canvas } from '@shopify/react-native-skia';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Score } from '../music/score/score';
import { usePalette } from '../theme/palette';
import { engrave } from './engrave';
import { Ink } from './Ink';
import { melodyLines } from './melodyLines';
import { Syllables } from './Syllables';
import type { Paper } from './usePaper';

type Props = { score: Score; index: number; paper: Paper; width: number };

function Preview({ score, index, paper, width }: Props): ReactElement {
  const palette = usePalette();
  const column: Paper = {
    ...paper,
    pages: [{ left: 0, width }],
    systemHeight: paper.systemHeight - paper.waveHeight,
  };
  const line = melodyLines(score).find(each => each.index === index)!;
  const staves = engrave(line.dots, column);
  return (
    <View style={styles.frame}>
      <Syllables line={line} staves={staves} paper={column}>
        <Canvas style={StyleSheet.absoluteFill}>
          <Ink staves={staves} top={0} paper={column} palette={palette} />
        </Canvas>
      </Syllables>
    </View>
  );
}

export const LinePreview = memo(Preview);

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
