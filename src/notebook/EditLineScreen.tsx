/** Edit line: opens the song and its language, and hands the saved version back to the Notebook. */
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSong } from '../library/queries';
import { loadPronouncer } from '../music/lyrics/pronouncer';
import type { ScreenProps } from '../navigation/routes';
import { Opening } from '../player/Opening';
import { LineEditor } from './LineEditor';

export function EditLineScreen({
  navigation,
  route,
}: ScreenProps<'EditLine'>): ReactElement {
  const { line, withIdea } = route.params;
  const song = useSong(route.params.songId);
  const language = song.data?.language;
  const pronouncer = useQuery({
    queryKey: ['pronouncer', language],
    queryFn: language ? () => loadPronouncer(language) : skipToken,
  });
  if (!song.data || !pronouncer.data) {
    const { error, refetch } = song.data ? pronouncer : song;
    return (
      <Opening error={error} onRetry={refetch} onBack={navigation.goBack} />
    );
  }
  return (
    <LineEditor
      song={song.data}
      line={line}
      pronouncer={pronouncer.data}
      withIdea={withIdea}
      onBack={navigation.goBack}
      onSaved={songId =>
        navigation.popTo('Song', { songId, notebook: true, line })
      }
    />
  );
}
