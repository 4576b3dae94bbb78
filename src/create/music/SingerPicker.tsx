/** The singer field: everyone who sings the song's language. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AudibleChoices } from '../../audition/AudibleChoices';
import { singerExcerpt } from '../../audition/excerpts';
import { useUsual } from '../../learning/queries';
import { usualFirst } from '../../learning/usualFirst';
import { voicesFor } from '../../music/singer/voices';
import { findStyle } from '../../music/styles/catalogue';
import { Labelled } from '../../ui/Labelled';
import type { Brief } from '../../writing/brief';
import { singerFor } from '../../writing/fromLyrics';
import { choose } from '../draftStore';

export function SingerPicker({ brief }: { brief: Brief }): ReactElement {
  const { t } = useTranslation();
  const style = findStyle(brief.styleId);
  const voices = usualFirst(
    voicesFor(brief.language),
    useUsual('singer'),
    ({ id }) => id,
  );
  return (
    <Labelled label={t('create.music.singer')}>
      <AudibleChoices
        label={t('create.music.singer')}
        options={voices.map(voice => ({
          value: voice.id,
          label: t(`create.music.registers.${voice.register}`, {
            name: voice.name,
          }),
          about: voice.soft ? t('audition.softSinger') : undefined,
          excerpt: singerExcerpt(voice),
        }))}
        value={style && singerFor(brief, style).id}
        onChange={voiceId => choose({ voiceId })}
      />
    </Labelled>
  );
}
