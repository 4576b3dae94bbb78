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
import { player, usePlayer } from './playerStore';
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
  const jumpTo = (cue: typeof nextCue): void =>
    player.seek(
      cue(sheet, usePlayer.getState().positionSec) ?? song.durationSec,
    );
  return (
    <>
      <Waveform levels={song.master.waveform} durationSec={song.durationSec} />
      <View>
        <View aria-hidden style={styles.times}>
          <Text type="mono" tone="secondary">
            {elapsed}
          </Text>
          <Text type="mono" tone="secondary">
            {clockTime(song.durationSec)}
          </Text>
        </View>
        <View style={styles.buttons}>
          <View style={styles.side} />
          <IconButton
            icon="previous"
            label={t('player.previousLine')}
            onPress={() => jumpTo(previousCue)}
          />
          <PlayButton track={song} look="filled" />
          <IconButton
            icon="next"
            label={t('player.nextLine')}
            onPress={() => jumpTo(nextCue)}
          />
          <View style={styles.side}>
            <Heart song={song} />
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -SPACE.sm,
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  // The heart's icon stands on the page's margin.
  side: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginRight: (SIZE.icon - SIZE.target) / 2,
  },
});
