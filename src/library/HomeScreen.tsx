/** Home: the library, under whatever is still being written or made. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { LineDrawing } from '../motion/LineDrawing';
import type { ScreenProps } from '../navigation/routes';
import { SIZE, SPACE } from '../theme/measures';
import { clockTime } from '../ui/figures';
import { useCramped, usePageStyle } from '../ui/page';
import { Screen } from '../ui/Screen';
import { EmptyState, ErrorState, LoadingState } from '../ui/states';
import { Text } from '../ui/Text';
import { Cover } from './Cover';
import { CreateButton } from './CreateButton';
import { Heart } from './Heart';
import { useOpenJobs, useSongs } from './queries';
import { Row } from './Row';
import { styleName } from './styleName';
import { DraftRow, JobRows } from './Unfinished';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const page = usePageStyle();
  const { data: songs = [] } = useSongs();
  const openCreate = (): void => navigation.navigate('Create');
  return (
    <Screen footer={<CreateButton onOpen={openCreate} />}>
      <FlatList
        data={songs}
        contentContainerStyle={[page, styles.list]}
        ListHeaderComponent={
          <>
            <View style={styles.masthead}>
              <Text type="masthead" role="heading">
                {t('common.appName')}
              </Text>
              {songs.length > 0 && (
                <Text type="caps" tone="secondary">
                  {t('library.count', { count: songs.length })}
                </Text>
              )}
            </View>
            <DraftRow onOpen={openCreate} />
            <JobRows
              onOpen={jobId => navigation.navigate('Generating', { jobId })}
            />
          </>
        }
        ListEmptyComponent={NoSongs}
        renderItem={({ item: song }) => (
          <Row
            picture={<Cover path={song.coverPath} size={SIZE.thumbnail} />}
            title={song.title}
            details={[
              styleName(song.styleId),
              clockTime(song.durationSec),
              ...(song.versionCount > 1
                ? [t('library.versions', { count: song.versionCount })]
                : []),
            ]}
            onPress={() => navigation.navigate('Song', { songId: song.id })}
            action={<Heart song={song} />}
          />
        )}
      />
    </Screen>
  );
}

function NoSongs(): ReactElement | null {
  const { t } = useTranslation();
  const cramped = useCramped();
  const oneIsComing = useOpenJobs().length > 0;
  const { isPending, error, refetch } = useSongs();
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (isPending) {
    return <LoadingState label={t('common.opening')} />;
  }
  return oneIsComing ? null : (
    <EmptyState
      drawing={!cramped && <LineDrawing name="linnet" />}
      message={t('library.empty')}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  masthead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.md,
  },
});
