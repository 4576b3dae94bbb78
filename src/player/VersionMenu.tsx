/** Moves between the versions of a song. A song with only one shows nothing. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVersions } from '../library/queries';
import type { Song } from '../storage/records';
import { Menu } from '../ui/Select';
import { versionName } from '../workshop/versionName';

type Props = { song: Song; onChange(songId: string): void };

export function VersionMenu({ song, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { data: versions = [] } = useVersions(song.groupId);
  if (versions.length < 2 || !versions.some(({ id }) => id === song.id)) {
    return null;
  }
  return (
    <Menu
      look="heading"
      label={t('versions.label')}
      value={song.id}
      options={versions.map((version, index) => ({
        value: version.id,
        label: versionName(version, index),
      }))}
      onChange={onChange}
    />
  );
}
