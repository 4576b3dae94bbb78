/** A labelled choice among short words, which wrap. The chosen one is ticked. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER, SIZE, SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { RadioGroup } from './RadioGroup';
import type { Choice } from './RadioGroup';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import type { Labels } from './Labelled';
import { Text } from './Text';

export function Chips<T extends string>({
  hint,
  error,
  ...choice
}: Choice<T> & Labels): ReactElement {
  return (
    <Labelled label={choice.label} hint={hint} error={error}>
      <ChipGroup {...choice} />
    </Labelled>
  );
}

/** The chips alone, for a place that shows their label itself. */
export function ChipGroup<T extends string>(choice: Choice<T>): ReactElement {
  const styles = useStyles();
  return (
    <RadioGroup
      {...choice}
      style={styles.group}
      optionStyle={styles.chip}
      chosenStyle={styles.chosen}
      trailing={<View style={styles.lastRowRest} />}
    >
      {(label, chosen) => (
        <>
          {chosen && <Icon name="check" size={SIZE.smallIcon} />}
          <Text tone={chosen ? 'ink' : 'secondary'} style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </RadioGroup>
  );
}

const TICK_WIDTH = SIZE.smallIcon + SPACE.xs;

const useStyles = themedStyles(palette => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    // The tick takes its room from the padding, so choosing a chip moves none of the others.
    paddingHorizontal: SPACE.sm + TICK_WIDTH / 2,
    borderWidth: STROKE.outline,
    borderRadius: CORNER,
    borderColor: palette.rule,
  },
  chosen: { paddingHorizontal: SPACE.sm, borderColor: palette.ink },
  label: { flexShrink: 1, textAlign: 'center' },
  // Full rows are justified, like text, and the last is not.
  lastRowRest: { flexGrow: 100, marginLeft: -SPACE.sm },
}));
