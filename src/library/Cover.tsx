/** A song's square picture, framed so that a pale one keeps its edge. A photo is in no backup, so it may be missing. */
import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useServices } from '../navigation/servicesContext';
import { STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { Icon } from '../ui/Icon';

/** Without a label it is passed over by screen readers. */
type Props = { path: string; size: number; label?: string };

export function Cover({ path, size, label }: Props): ReactElement {
  const styles = useStyles();
  const { files } = useServices().platform;
  const [missing, setMissing] = useState<string>();
  const onError = useCallback(() => setMissing(path), [path]);
  const frame = [styles.cover, { width: size, height: size }];
  return missing === path ? (
    <View style={[frame, styles.blank]}>
      <Icon name="wave" tone="tertiary" />
    </View>
  ) : (
    <Image
      source={{ uri: files.uri(path) }}
      accessible={label !== undefined}
      aria-label={label}
      accessibilityIgnoresInvertColors
      onError={onError}
      style={frame}
    />
  );
}

const useStyles = themedStyles(palette => ({
  cover: { borderWidth: STROKE.outline, borderColor: palette.rule },
  blank: { alignItems: 'center', justifyContent: 'center' },
}));
