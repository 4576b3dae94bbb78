/** A mark and a sentence: an error, which is also announced and scrolled to, or something worth knowing. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../theme/measures';
import { useLargeText } from '../theme/type';
import { Icon } from './Icon';
import { useRevealed } from './ScrollBody';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = { kind: 'error' | 'info'; message: string };

export function Notice({ kind, message }: Props): ReactElement {
  const largeText = useLargeText();
  const isError = kind === 'error';
  const tone = isError ? 'ink' : 'secondary';
  const revealed = useRevealed(isError ? message : undefined);
  useAnnouncement(isError ? message : undefined);
  return (
    <View
      ref={revealed}
      role={isError ? 'alert' : 'note'}
      style={!largeText && styles.row}
    >
      <View style={styles.mark}>
        <Icon
          name={isError ? 'alert' : 'info'}
          tone={tone}
          size={largeText ? SIZE.icon : SIZE.smallIcon}
        />
      </View>
      <Text tone={tone} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  mark: { paddingTop: SPACE.xs / 2 },
  message: { flexShrink: 1 },
});
