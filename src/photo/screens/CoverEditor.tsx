/** The cover's frame, and buttons that do all that a drag or a pinch does. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Picture, Rect } from '../../platform/images';
import { percent } from '../../ui/figures';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { moved } from './crop';
import { CropFrame } from './CropFrame';
import { editPhoto } from './draftPhoto';

/** In sides of the square. */
const STEP = 0.125;
const ZOOM_STEP = 1.25;

const BUTTONS = [
  { name: 'left', icon: 'left', move: { across: -STEP } },
  { name: 'right', icon: 'forward', move: { across: STEP } },
  { name: 'up', icon: 'up', move: { down: -STEP } },
  { name: 'down', icon: 'down', move: { down: STEP } },
  { name: 'out', icon: 'subtract', move: { zoom: 1 / ZOOM_STEP } },
  { name: 'in', icon: 'add', move: { zoom: ZOOM_STEP } },
] as const;

const setCover = (cover: Rect): void => editPhoto({ cover });

export function CoverEditor({
  picture,
  cover,
}: {
  picture: Picture;
  cover: Rect;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'photoStep.cover' });
  const [nudged, setNudged] = useState(false);
  const place = t('place', {
    zoom: percent(Math.min(picture.width, picture.height) / cover.width),
    across: percent((cover.x + cover.width / 2) / picture.width),
    down: percent((cover.y + cover.height / 2) / picture.height),
  });
  useAnnouncement(nudged ? place : undefined);
  return (
    <View role="group" aria-label={t('label')}>
      <CropFrame
        picture={picture}
        cover={cover}
        label={place}
        onChange={setCover}
      />
      <View style={styles.buttons}>
        {BUTTONS.map(({ name, icon, move }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(name)}
            onPress={() => {
              setNudged(true);
              setCover(moved(cover, move, picture));
            }}
          />
        ))}
      </View>
      <Text type="note" tone="secondary" style={styles.hint}>
        {t('hint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'center' },
  hint: { textAlign: 'center' },
});
