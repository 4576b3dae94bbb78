/** Asks what to delete: the song, or one or all of its versions. */
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteSongs } from '../../storage/deletion';
import type { Song } from '../../storage/records';
import { Button } from '../../ui/Button';
import { Chips } from '../../ui/Chips';
import { Text } from '../../ui/Text';
import { versionName } from '../../workshop/versionName';
import { Failure } from '../Failure';
import { useLibraryChange, useVersions } from '../queries';

/** These buttons appear where the menu's Delete was, so they wait out a double tap. */
const DOUBLE_TAP_MS = 400;

type Props = { song: Song; onDeleted(): void };

export function Deleting({ song, onDeleted }: Props): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'library.deleting',
  });
  const { data: versions, error } = useVersions(song.groupId);
  const [chosen, setChosen] = useState(song.id);
  const [ready, setReady] = useState(false);
  const deletion = useLibraryChange(({ platform }, ids: string[]) =>
    deleteSongs(platform, ids),
  );
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!versions) {
    return <Failure error={error} />;
  }

  const several = versions.length > 1;
  const button = (label: string, ids: string[]): ReactElement => (
    <Button
      label={label}
      disabled={!ready || deletion.isPending}
      onPress={() => deletion.mutate(ids, { onSuccess: onDeleted })}
    />
  );
  return (
    <>
      <Text tone="secondary">{t(several ? 'groupWarning' : 'warning')}</Text>
      {several && (
        <Chips
          label={t('which')}
          options={versions.map((version, index) => ({
            value: version.id,
            label: versionName(version, index),
          }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <Failure error={deletion.error} />
      {button(t(several ? 'version' : 'song'), [chosen])}
      {several &&
        button(
          t('group'),
          versions.map(({ id }) => id),
        )}
    </>
  );
}
