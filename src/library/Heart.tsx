/** Likes a song, and says so if that could not be saved. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n';
import type { Song } from '../storage/records';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { useSetHearted } from './queries';

export function Heart({ song }: { song: Song }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables, error, reset } = useSetHearted(song.id);
  const hearted = isPending ? variables : song.hearted;
  return (
    <>
      <IconButton
        icon="heart"
        solid={hearted}
        label={t(hearted ? 'library.unlike' : 'library.like', {
          title: song.title,
        })}
        onPress={() => mutate(!hearted)}
      />
      {error && (
        <Sheet visible title={t('library.heartFailed')} onClose={reset}>
          <Notice kind="error" message={describeError(error)} />
        </Sheet>
      )}
    </>
  );
}
