/** A song's square picture, framed so that a pale one keeps its edge. */
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { useServices } from '../navigation/servicesContext';
import { STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';

/** Without a label it is passed over by screen readers. */
type Props = { path: string; size: number; label?: string };

export function Cover({ path, size, label }: Props): ReactElement {
  const styles = useStyles();
  const { files } = useServices().platform;
  return (
    <Image
      source={{ uri: files.uri(path) }}
      accessible={label !== undefined}
      aria-label={label}
      accessibilityIgnoresInvertColors
      style={[styles.cover, { width: size, height: size }]}
    />
  );
}

const useStyles = themedStyles(palette => ({
  cover: { borderWidth: STROKE.outline, borderColor: palette.rule },
}));
