/** The Notebook: each line of a song on its melody, following playback. */
import { useCallback, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { PlayButton } from '../player/PlayButton';
import { player, usePlayer } from '../player/playerStore';
import { VersionMenu } from '../player/VersionMenu';
import type { WholeSong } from '../storage/records';
import { useLargeText } from '../theme/type';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Backdrop } from './Backdrop';
import { Bar } from './Bar';
import { LineRow, type LineAction } from './LineRow';
import { melodyLines, type MelodyLine } from './melodyLines';
import { layOutRows } from './rows';
import { useFollowing } from './useFollowing';
import { useWhyNoIdea } from './useIdea';
import { usePaper } from './usePaper';

/** How many windows' worth of lines are kept mounted. */
const WINDOWS_MOUNTED = 5;
/** A narrower bar has no room for the versions, which the song's page also has. */
const VERSION_MENU_WIDTH = 360;

type Props = {
  song: WholeSong;
  onClose(): void;
  onEdit(line: number, withIdea: boolean): void;
  onVersion(songId: string): void;
};

export function Notebook({
  song,
  onClose,
  onEdit,
  onVersion,
}: Props): ReactElement {
  const { t } = useTranslation();
  const paper = usePaper();
  const roomy = !useLargeText() && paper.width >= VERSION_MENU_WIDTH;
  const tileHeight = Math.ceil(useWindowDimensions().height);
  const [tile, setTile] = useState(0);
  const failed = usePlayer(state => state.status === 'failed');
  const whyNoIdea = useWhyNoIdea(song.language);

  const { score, master, durationSec } = song;
  const actions = useMemo<LineAction[]>(
    () => (whyNoIdea ? ['playLine', 'edit'] : ['playLine', 'edit', 'idea']),
    [whyNoIdea],
  );
  const rows = useMemo(() => {
    const labels = actions.map(action => t(`notebook.${action}`));
    return layOutRows(melodyLines(score), paper, labels);
  }, [score, paper, actions, t]);
  const sound = useMemo(
    () => ({ levels: master.waveform, durationSec }),
    [master, durationSec],
  );
  const following = useFollowing(rows, paper);
  const act = useCallback(
    (action: LineAction, line: MelodyLine) =>
      action === 'playLine'
        ? player.playPart(song, line.cueSec, line.stopSec)
        : onEdit(line.index, action === 'idea'),
    [song, onEdit],
  );

  const [{ left, width }] = paper.pages;
  const onFirstPage = { margin: left, width };
  return (
    <Screen
      bar={
        <Bar paper={paper} title={t('notebook.title')} onBack={onClose}>
          {roomy && <VersionMenu song={song} onChange={onVersion} />}
          <PlayButton track={song} look="bare" />
        </Bar>
      }
    >
      {failed && (
        <View style={onFirstPage}>
          <Notice kind="error" message={t('player.failed')} />
        </View>
      )}
      <FlatList
        {...following}
        role="region"
        aria-label={t('notebook.lines')}
        data={rows}
        keyExtractor={row => String(row.line.index)}
        getItemLayout={(_, index) => ({
          index,
          offset: rows[index].top,
          length: rows[index].height,
        })}
        windowSize={WINDOWS_MOUNTED}
        // The backdrop hangs from a header of no height, which must stay attached.
        removeClippedSubviews={false}
        onScroll={({ nativeEvent }) =>
          setTile(Math.round(nativeEvent.contentOffset.y / tileHeight))
        }
        ListHeaderComponent={
          <Backdrop
            rows={rows}
            paper={paper}
            sound={sound}
            tile={tile}
            tileHeight={tileHeight}
          />
        }
        renderItem={({ item }) => (
          <LineRow row={item} paper={paper} actions={actions} onAction={act} />
        )}
        ListFooterComponent={
          <View style={onFirstPage}>
            {whyNoIdea && <Notice kind="info" message={whyNoIdea} />}
          </View>
        }
      />
    </Screen>
  );
}
