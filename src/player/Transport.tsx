/** The waveform, the times, the play controls and the heart. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Heart } from '../library/Heart';
import type { WholeSong } from '../storage/records';
import { SIZE, SPACE } from '../theme/measures';
import { clockTime } from '../ui/figures';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { nextCue, previousCue } from './lyricSheet';
import type { SheetLine } from './lyricSheet';
import { PlayButton } from './PlayButton';
import { hasNext, player, usePlayer } from './playerStore';
import { Waveform } from './Waveform';

export function Transport({
  song,
  sheet,
}: {
  song: WholeSong;
  sheet: SheetLine[];
}): ReactElement {
  const { t } = useTranslation();
  const elapsed = usePlayer(state => clockTime(state.positionSec));
  const hasNextSong = usePlayer(hasNext);
  const seekToCue = (findCue: typeof nextCue): void =>
    player.seek(
      findCue(sheet, usePlayer.getState().positionSec) ?? song.durationSec,
    );
  return (
    <View>
      <View style={styles.timeline}>
        <View style={styles.waveform}>
          <Waveform
            levels={song.master.waveform}
            durationSec={song.durationSec}
          />
          <View aria-hidden style={styles.row}>
            <Text type="caps" tone="secondary">
              {elapsed}
            </Text>
            <Text type="caps" tone="secondary">
              {clockTime(song.durationSec)}
            </Text>
          </View>
        </View>
        <Heart key={song.id} song={song} />
      </View>
      <View style={[styles.row, styles.buttons]}>
        <IconButton
          icon="previous"
          label={t('player.previousSong')}
          onPress={player.previous}
        />
        <IconButton
          icon="left"
          label={t('player.previousLine')}
          disabled={sheet.length === 0}
          onPress={() => seekToCue(previousCue)}
        />
        <PlayButton track={song} look="filled" />
        <IconButton
          icon="forward"
          label={t('player.nextLine')}
          disabled={sheet.length === 0}
          onPress={() => seekToCue(nextCue)}
        />
        <IconButton
          icon="next"
          label={t('player.nextSong')}
          disabled={!hasNextSong}
          onPress={player.next}
        />
      </View>
    </View>
  );
}

/** Aligns an icon, rather than its larger touch target, with the page margin. */
const ICON_MARGIN = (SIZE.icon - SIZE.target) / 2;

const styles = StyleSheet.create({
  timeline: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.xs,
    marginRight: ICON_MARGIN,
  },
  waveform: { flex: 1, gap: SPACE.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  buttons: { marginHorizontal: ICON_MARGIN, marginTop: SPACE.xs },
});
