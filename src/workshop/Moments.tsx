/** The moments that a song can be redone from: wherever it is playing, and the start of each line. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { withVoice } from '../music/score/instrumental';
import { redoMoments } from '../music/versions/redo';
import { usePlayer } from '../player/playerStore';
import type { WholeSong } from '../storage/records';
import { SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { FACE, useLargeText } from '../theme/type';
import { clockTime } from '../ui/figures';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { song: WholeSong; onChoose(sec: number): void };

export function Moments({ song, onChoose }: Props): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'versions.redoFrom',
  });
  const styles = useStyles();
  const largeText = useLargeText();
  const nowSec = usePlayer(({ track, positionSec }) =>
    track?.id === song.id ? Math.floor(positionSec) : 0,
  );
  const lines = redoMoments(withVoice(song.score));
  const now = { sec: nowSec, text: t('playhead') };
  const moments =
    nowSec > 0 && nowSec <= lines.at(-1)!.sec ? [now, ...lines] : lines;
  return (
    <View>
      {moments.map(moment => (
        <Touchable
          key={moment === now ? 'now' : moment.sec}
          label={t('choice', {
            moment: clockTime(moment.sec),
            line: moment.text,
          })}
          onPress={() => onChoose(moment.sec)}
          style={[styles.moment, !largeText && styles.row]}
        >
          <Text type="mono" tone="secondary">
            {clockTime(moment.sec)}
          </Text>
          <Text style={[styles.words, moment === now && styles.now]}>
            {moment.text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  moment: {
    paddingVertical: SPACE.sm,
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flexShrink: 1 },
  now: { fontFamily: FACE.bold },
}));
