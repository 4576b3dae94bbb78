/** Asks what to delete: the song, or one or all of its versions. */
import { useState } from 'react';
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
import { useTimeoutElapsed } from '../useTimeoutElapsed';

/** These buttons appear where the menu's Delete was, so they wait out a double tap. */
const DOUBLE_TAP_MS = 400;

type Props = { song: Song; onDeleted(): void };

export function Deleting({ song, onDeleted }: Props): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'library.deleting',
  });
  const { data: versions, error } = useVersions(song.groupId);
  const [selectedId, setSelectedId] = useState(song.id);
  const ready = useTimeoutElapsed(DOUBLE_TAP_MS);
  const deletion = useLibraryChange(({ platform }, ids: string[]) =>
    deleteSongs(platform, ids),
  );
  if (!versions) {
    return <Failure error={error} />;
  }

  const hasVersions = versions.length > 1;
  const renderButton = (label: string, ids: string[]): ReactElement => (
    <Button
      label={label}
      disabled={!ready || deletion.isPending}
      onPress={() => deletion.mutate(ids, { onSuccess: onDeleted })}
    />
  );
  return (
    <>
      <Text tone="secondary">
        {t(hasVersions ? 'groupWarning' : 'warning')}
      </Text>
      {hasVersions && (
        <Chips
          label={t('which')}
          options={versions.map((version, index) => ({
            value: version.id,
            label: versionName(version, index),
          }))}
          value={selectedId}
          onChange={setSelectedId}
        />
      )}
      <Failure error={deletion.error} />
      {renderButton(t(hasVersions ? 'version' : 'song'), [selectedId])}
      {hasVersions &&
        renderButton(
          t('group'),
          versions.map(({ id }) => id),
        )}
    </>
  );
}
