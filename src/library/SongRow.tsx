/** A song on Home. A tap plays it, and opens it once it is the player's. Its menu is also a screen reader's actions. */
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
} from 'react-native-gesture-handler';
import { usePlayer } from '../player/playerStore';
import type { ListedSong } from '../storage/records';
import { SIZE, SPACE } from '../theme/measures';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Cover } from './Cover';
import { Heart } from './Heart';
import { MENU_ITEMS } from './menu/items';
import type { MenuItem } from './menu/items';
import { particulars } from './particulars';
import { Row } from './Row';

export type RowCommand = 'play' | 'menu' | MenuItem;

type Props = {
  song: ListedSong;
  onCommand(command: RowCommand, song: ListedSong): void;
};

export const SongRow = memo(function RowOfSong({
  song,
  onCommand,
}: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'library' });
  const { id, title, versionCount } = song;
  const status = usePlayer(state =>
    state.track?.id === id ? state.status : undefined,
  );
  const longPress = useLongPressGesture({
    disableReanimated: true,
    onActivate: () => onCommand('menu', song),
  });
  const statusLabel =
    status && t(status === 'playing' ? 'row.playing' : 'row.paused');
  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <Row
        picture={<Cover path={song.coverPath} size={SIZE.thumbnail} />}
        title={title}
        details={[
          ...particulars(song),
          ...(versionCount > 1 ? [t('versions', { count: versionCount })] : []),
        ]}
        spokenState={statusLabel}
        onPress={() => onCommand(status ? 'open' : 'play', song)}
        accessibilityHint={t(status ? 'row.opens' : 'row.plays')}
        accessibilityActions={MENU_ITEMS.map(({ name }) => ({
          name,
          label: t(`menu.${name}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          onCommand(nativeEvent.actionName as MenuItem, song)
        }
        action={
          <>
            <Heart song={song} />
            <IconButton
              icon="more"
              label={t('row.more', { title })}
              onPress={() => onCommand('menu', song)}
            />
          </>
        }
      >
        {statusLabel && (
          <View style={styles.mark}>
            <Icon name="wave" size={SIZE.smallIcon} />
            <Text type="caps" style={styles.words}>
              {t('row.open', { mark: statusLabel })}
            </Text>
            <Icon name="forward" size={SIZE.smallIcon} />
          </View>
        )}
      </Row>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingTop: SPACE.xs,
  },
  words: { flexShrink: 1 },
});
