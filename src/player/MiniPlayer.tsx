/** The loaded song and its controls, at the foot of a list. It opens the Song screen. */
import { useNavigation } from '@react-navigation/native';
import type { NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Cover } from '../library/Cover';
import { Heart } from '../library/Heart';
import { styleName } from '../library/styleName';
import type { Routes } from '../navigation/routes';
import { SIZE, SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { usePageStyle } from '../ui/page';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PlayButton } from './PlayButton';
import { hasNext, player, usePlayer } from './playerStore';
import type { Track } from './playerStore';

const COVER = 40;
/** The title needs a window this wide to stand beside the controls, and more as text grows. */
const ONE_ROW_WIDTH = 360;
const TITLE_WIDTH = 100;

export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'player' });
  const styles = useStyles();
  const page = usePageStyle();
  const navigation = useNavigation<NavigationProp<Routes>>();
  const { width, fontScale } = useWindowDimensions();
  const oneRow = width >= ONE_ROW_WIDTH + (fontScale - 1) * TITLE_WIDTH;
  const track = usePlayer(state => state.track);
  const failed = usePlayer(state => state.status === 'failed');
  const more = usePlayer(hasNext);
  if (!track) {
    return null;
  }
  return (
    <View role="region" aria-label={t('mini')}>
      <Played track={track} />
      <View style={[page, styles.frame]}>
        <View style={oneRow && styles.row}>
          <Touchable
            label={t('open', { title: track.title })}
            onPress={() =>
              navigation.navigate('Song', { songId: track.id, quiet: true })
            }
            style={[styles.row, styles.song, oneRow && styles.fill]}
          >
            <Cover path={track.coverPath} size={COVER} />
            <View style={styles.fill}>
              <Text numberOfLines={1} maxFontSizeMultiplier={2}>
                {track.title}
              </Text>
              {oneRow && (
                <Text type="note" tone="secondary" numberOfLines={1}>
                  {styleName(track.styleId)}
                </Text>
              )}
            </View>
          </Touchable>
          <View style={[styles.row, styles.controls]}>
            <IconButton
              icon="previous"
              label={t('previousSong')}
              onPress={player.previous}
            />
            <PlayButton track={track} look="bare" />
            <Touchable
              label={t('nextSong')}
              disabled={!more}
              onPress={player.next}
              style={styles.centred}
            >
              <Icon name="next" tone={more ? 'ink' : 'tertiary'} />
            </Touchable>
            <Heart key={track.id} song={track} />
          </View>
        </View>
        {failed && <Notice kind="error" message={t('failedBriefly')} />}
      </View>
    </View>
  );
}

/** The mini player's top rule, inked in as the song plays. */
function Played({ track }: { track: Track }): ReactElement {
  const styles = useStyles();
  const second = usePlayer(state => Math.floor(state.positionSec));
  const scaleX = second / track.durationSec;
  return (
    <View style={styles.rule}>
      <View style={[styles.ink, { transform: [{ scaleX }] }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  rule: { height: STROKE.bold, backgroundColor: palette.rule },
  ink: { flex: 1, transformOrigin: 'left', backgroundColor: palette.ink },
  frame: { paddingVertical: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  song: { gap: SPACE.sm },
  // The last icon stands on the page's margin.
  controls: {
    justifyContent: 'space-between',
    marginRight: (SIZE.icon - SIZE.target) / 2,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
}));
