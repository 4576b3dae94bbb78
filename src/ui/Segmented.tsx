/** Two or three choices side by side, or stacked under large text. A bar marks the chosen one. */
import type { ReactElement } from 'react';
import { SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { FACE, useLargeText } from '../theme/type';
import { RadioGroup } from './RadioGroup';
import type { Choice } from './RadioGroup';
import { Text } from './Text';

export function Segmented<T extends string>(choice: Choice<T>): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <RadioGroup
      {...choice}
      style={!largeText && styles.row}
      optionStyle={styles.segment}
      chosenStyle={styles.chosen}
    >
      {(label, chosen) => (
        <Text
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
