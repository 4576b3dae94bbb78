/** The singer field: everyone who sings the song's language. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AudibleChoices } from '../../audition/AudibleChoices';
import { singerExcerpt } from '../../audition/excerpts';
import { voicesFor } from '../../music/singer/voices';
import { findStyle } from '../../music/styles/catalogue';
import { Labelled } from '../../ui/Labelled';
import type { Brief } from '../../writing/brief';
import { singerFor } from '../../writing/fromLyrics';
import { choose } from '../draftStore';

export function SingerPicker({ brief }: { brief: Brief }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.music' });
  const style = findStyle(brief.styleId);
  return (
    <Labelled label={t('singer')}>
      <AudibleChoices
        label={t('singer')}
        options={voicesFor(brief.language).map(voice => ({
          value: voice.id,
          label: t(`registers.${voice.register}`, { name: voice.name }),
          excerpt: singerExcerpt(voice),
        }))}
        value={style && singerFor(brief, style).id}
        onChange={voiceId => choose({ voiceId })}
      />
    </Labelled>
  );
}
