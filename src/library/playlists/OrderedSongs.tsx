/** The editor's scrolling body: its fields, and then the songs, each with the buttons that move or remove it. */
import { useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { Song } from '../../storage/records';
import { SIZE, SPACE, STROKE } from '../../theme/measures';
import { themedStyles } from '../../theme/palette';
import { useLargeText } from '../../theme/type';
import { IconButton } from '../../ui/IconButton';
import { usePageStyle } from '../../ui/page';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { SONG_LIST } from '../browsing/useSongList';
import { particulars } from '../particulars';

type Props = {
  songs: Song[];
  onChange(songs: Song[]): void;
  /** Each new one scrolls back to the fields. */
  fault: Error | null;
  children: ReactNode;
};

export function OrderedSongs({
  songs,
  onChange,
  fault,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'playlists.editor',
  });
  const styles = useStyles();
  const page = usePageStyle();
  const beside = !useLargeText();
  const list = useRef<FlatList<Song>>(null);
  const [moved, setMoved] = useState<string>();
  useAnnouncement(moved);
  useEffect(() => {
    if (fault) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [fault]);

  const without = (song: Song): Song[] => songs.filter(other => other !== song);
  function move(song: Song, to: number): void {
    const others = without(song);
    onChange([...others.slice(0, to), song, ...others.slice(to)]);
    setMoved(
      t('moved', { title: song.title, number: to + 1, count: songs.length }),
    );
  }

  return (
    <FlatList
      {...SONG_LIST}
      ref={list}
      data={songs}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={page}
      ListHeaderComponent={<View style={styles.fields}>{children}</View>}
      renderItem={({ item: song, index }) => (
        <View style={[styles.song, beside && styles.beside]}>
          <View style={beside && styles.words}>
            <Text numberOfLines={3}>{`${index + 1}. ${song.title}`}</Text>
            <Text type="note" tone="secondary">
              {particulars(song).join(' · ')}
            </Text>
          </View>
          <View style={[styles.beside, styles.buttons]}>
            <IconButton
              icon="up"
              label={t('up', { title: song.title })}
              disabled={index === 0}
              onPress={() => move(song, index - 1)}
            />
            <IconButton
              icon="down"
              label={t('down', { title: song.title })}
              disabled={index === songs.length - 1}
              onPress={() => move(song, index + 1)}
            />
            <IconButton
              icon="close"
              label={t('remove', { title: song.title })}
              onPress={() => onChange(without(song))}
            />
          </View>
        </View>
      )}
    />
  );
}

const useStyles = themedStyles(palette => ({
  fields: { gap: SPACE.md, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  song: {
    paddingVertical: SPACE.sm,
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
  beside: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  buttons: {
    justifyContent: 'flex-end',
    marginRight: (SIZE.icon - SIZE.target) / 2,
  },
}));
