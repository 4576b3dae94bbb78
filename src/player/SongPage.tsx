/** A song's page: its tools, the cover, the lyrics or the score as they are sung, and the controls. */
import { useCallback, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExportButton } from '../exports/screens/ExportButton';
import { isInstrumental } from '../music/score/instrumental';
import { ScoreView } from '../notation/ScoreView';
import { useFlags } from '../settings/flags';
import type { WholeSong } from '../storage/records';
import { Notice } from '../ui/Notice';
import { useCramped, usePageStyle } from '../ui/page';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Tool } from '../ui/Tool';
import { TopBar } from '../ui/TopBar';
import { VersionButtons } from '../workshop/VersionButtons';
import { Lyrics } from './Lyrics';
import { lyricSheet } from './lyricSheet';
import type { SheetLine } from './lyricSheet';
import { player, usePlayer } from './playerStore';
import { SongHeader } from './SongHeader';
import { Transport } from './Transport';

const TABS = ['lyrics', 'score'] as const;

type Props = {
  song: WholeSong;
  onBack(): void;
  onNotebook(): void;
  onVersion(songId: string): void;
};

export function SongPage({
  song,
  onBack,
  onNotebook,
  onVersion,
}: Props): ReactElement {
  const { t } = useTranslation();
  const page = usePageStyle();
  const cramped = useCramped();
  const tab = useFlags(flags => flags.songTab);
  const failed = usePlayer(state => state.status === 'failed');
  const sheet = useMemo(() => lyricSheet(song.score), [song.score]);
  const playFromLine = useCallback(
    (line: SheetLine) => {
      player.play(song);
      player.seek(line.cueSec);
    },
    [song],
  );

  const tools = (
    <View key={song.id} style={styles.tools}>
      {!isInstrumental(song.score) && (
        <Tool
          icon="notebook"
          label={t('notebook.title')}
          onPress={onNotebook}
        />
      )}
      <VersionButtons song={song} />
      <ExportButton song={song} />
    </View>
  );
  const header = <SongHeader song={song} onVersion={onVersion} />;
  return (
    <Screen
      bar={<TopBar onBack={onBack} action={tools} />}
      footer={<Transport song={song} sheet={sheet} />}
    >
      <View style={page}>
        {!cramped && header}
        <Segmented
          compact
          label={t('player.view')}
          options={TABS.map(value => ({ value, label: t(`player.${value}`) }))}
          value={tab}
          onChange={songTab => useFlags.setState({ songTab })}
        />
        {failed && (
          <Notice
            kind="error"
            message={t(cramped ? 'player.failedBriefly' : 'player.failed')}
          />
        )}
      </View>
      {tab === 'score' ? (
        <ScoreView key={song.id} song={song} />
      ) : (
        <Lyrics
          key={song.id}
          sheet={sheet}
          header={cramped && header}
          onPressLine={playFromLine}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row' } });
