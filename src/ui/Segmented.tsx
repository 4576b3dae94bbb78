/** Two or three choices side by side, or stacked under large text. A bar marks the chosen one. */
import type { ReactElement } from 'react';
import { SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { FACE, useLargeText } from '../theme/type';
import { RadioGroup } from './RadioGroup';
import type { Choice } from './RadioGroup';
import { Text } from './Text';

type Props<T extends string> = Choice<T> & {
  /** Stays on one row, with its text growing less. */
  compact?: boolean;
};

export function Segmented<T extends string>({
  compact,
  ...choice
}: Props<T>): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText() && !compact;
  return (
    <RadioGroup
      {...choice}
      style={!largeText && styles.row}
      optionStyle={styles.segment}
      chosenStyle={styles.chosen}
    >
      {(label, chosen) => (
        <Text
          {...(compact && { maxFontSizeMultiplier: 2 })}
          tone={chosen ? 'ink' : 'secondary'}
          style={[!largeText && styles.centred, chosen && styles.bold]}
        >
          {label}
        </Text>
      )}
    </RadioGroup>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderBottomWidth: STROKE.bold,
    borderColor: palette.rule,
  },
  chosen: { borderColor: palette.ink },
  centred: { textAlign: 'center' },
  bold: { fontFamily: FACE.bold },
}));
