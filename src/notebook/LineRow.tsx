/** One line of the Notebook: its actions, and its syllables with the cursor. `Backdrop` draws its staves. */
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlayer } from '../player/playerStore';
import { SIZE, SPACE } from '../theme/measures';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Cursor } from './Cursor';
import { endOf, type MelodyLine } from './melodyLines';
import type { Row } from './rows';
import { Syllables } from './Syllables';
import type { Paper } from './usePaper';

const ICONS = { playLine: 'play', edit: 'pencil', idea: 'idea' } as const;

export type LineAction = keyof typeof ICONS;

type Props = {
  row: Row;
  paper: Paper;
  actions: LineAction[];
  onAction(action: LineAction, line: MelodyLine): void;
};

function SungSyllables({
  row: { line, staves },
  paper,
}: Pick<Props, 'row' | 'paper'>): ReactElement {
  const dots = staves.flatMap(stave => stave.dots);
  const count = usePlayer(({ positionSec }) =>
    positionSec < endOf(dots[dots.length - 1])
      ? dots.filter(({ startSec }) => startSec <= positionSec).length
      : 0,
  );
  const begun = dots.slice(0, count);
  const dot = begun.at(-1);
  const stave = dot && staves.find(each => each.dots.includes(dot));
  return (
    <Syllables
      line={line}
      staves={staves}
      paper={paper}
      sung={begun.filter(({ slurred }) => !slurred).at(-1)}
    >
      {stave && <Cursor stave={stave} dot={dot} paper={paper} />}
    </Syllables>
  );
}

function Line({ row, paper, actions, onAction }: Props): ReactElement {
  const { t } = useTranslation();
  const { line, height, headingHeight, actionsHeight, stacked } = row;
  const number = line.index + 1;
  const margins = { paddingHorizontal: paper.pages[0].left };
  return (
    <View style={[styles.row, { height }]}>
      {line.opens && (
        <View style={[margins, styles.heading, { height: headingHeight }]}>
          <Text type="heading" role="heading">
            {t(`common.sections.${line.opens}`)}
          </Text>
        </View>
      )}
      <View style={styles.body}>
        <SungSyllables row={row} paper={paper} />
        <View style={[margins, styles.strip, { height: actionsHeight }]}>
          <View aria-hidden style={styles.number}>
            <Text type="caps">{String(number).padStart(2, '0')}</Text>
          </View>
          <View style={!stacked && styles.actions}>
            {actions.map(action => (
              <Touchable
                key={action}
                label={t(`notebook.spoken.${action}`, { number })}
                onPress={() => onAction(action, line)}
                style={styles.action}
              >
                <Icon
                  name={ICONS[action]}
                  tone="secondary"
                  size={SIZE.smallIcon}
                />
                <Text type="caps" tone="secondary">
                  {t(`notebook.${action}`)}
                </Text>
              </Touchable>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

export const LineRow = memo(Line);

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  heading: { justifyContent: 'flex-end', alignItems: 'flex-start' },
  // The actions are shown above the line, and read after it.
  body: { flexDirection: 'column-reverse' },
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  number: { height: SIZE.target, justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: SPACE.md },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
