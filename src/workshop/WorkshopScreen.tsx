/** Workshop: the same melody with another style, tempo or lyrics, or with no voice. */
import type { ReactElement } from 'react';
import { useSong } from '../library/queries';
import type { ScreenProps } from '../navigation/routes';
import { Opening } from '../player/Opening';
import { Workbench } from './Workbench';

export function WorkshopScreen({
  navigation,
  route,
}: ScreenProps<'Workshop'>): ReactElement {
  const { data: song, error, refetch } = useSong(route.params.songId);
  return song ? (
    <Workbench song={song} onBack={navigation.goBack} />
  ) : (
    <Opening error={error} onRetry={refetch} onBack={navigation.goBack} />
  );
}
