/** Offers the Quality pack again to a song that was made with it. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PackOffer } from '../packs/screens/PackOffer';
import { usePack } from '../packs/screens/usePack';
import type { Song } from '../storage/records';
import { Notice } from '../ui/Notice';

export function MissingPack({ song }: { song: Song }): ReactElement | null {
  const { t } = useTranslation();
  const { state } = usePack('quality');
  return song.quality === 'quality' && state !== 'installed' ? (
    <>
      <Notice kind="info" message={t('versions.lacksPack')} />
      <PackOffer id="quality" />
    </>
  ) : null;
}
