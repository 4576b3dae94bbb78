/** One rectangle of a kept photo, at a given width. Children are laid over it. */
import type { ReactElement, ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useServices } from '../../navigation/servicesContext';
import type { Picture, Rect } from '../../platform/images';
import { CORNER } from '../../theme/measures';
import { themedStyles } from '../../theme/palette';

type Props = {
  picture: Picture;
  region: Rect;
  width: number;
  children?: ReactNode;
};

export function PhotoRegion({
  picture,
  region,
  width,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { files } = useServices().platform;
  const scale = width / region.width;
  return (
    <View
      aria-hidden
      style={[styles.window, { width, height: region.height * scale }]}
    >
      <Image
        source={{ uri: files.uri(picture.path) }}
        accessibilityIgnoresInvertColors
        style={[
          styles.photo,
          {
            left: -region.x * scale,
            top: -region.y * scale,
            width: picture.width * scale,
            height: picture.height * scale,
          },
        ]}
      />
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  window: {
    overflow: 'hidden',
    borderRadius: CORNER,
    backgroundColor: palette.rule,
  },
  photo: { position: 'absolute' },
}));
