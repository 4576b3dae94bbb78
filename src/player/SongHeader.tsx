/** A song's cover, title and particulars. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../library/Cover';
import { styleName } from '../library/styleName';
import type { Song } from '../storage/records';
import { SIZE, SPACE } from '../theme/measures';
import { useLargeText } from '../theme/type';
import { Text } from '../ui/Text';
import { VersionMenu } from './VersionMenu';

/** A title with more characters than this is set a size smaller. */
const LONG_TITLE = 30;

type Props = { song: Song; onVersion(songId: string): void };

export function SongHeader({ song, onVersion }: Props): ReactElement {
  const { t } = useTranslation();
  const beside = !useLargeText();
  return (
    <View style={[styles.header, beside && styles.row]}>
      <Cover
        path={song.coverPath}
        size={SIZE.cover}
        label={t('player.cover')}
      />
      <View style={styles.words}>
        <Text type="caps" tone="secondary">
          {styleName(song.styleId)}
        </Text>
        <Text
          type={song.title.length > LONG_TITLE ? 'heading' : 'title'}
          role="heading"
        >
          {song.title}
        </Text>
        <Text type="note" tone="secondary">
          {t('player.particulars', { key: song.key, tempo: song.tempo })}
        </Text>
        <VersionMenu song={song} onChange={onVersion} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingTop: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1, gap: SPACE.xs },
});
