/** Music: style, mood, language, singer, length and quality, each already set to a guess. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Auditions } from '../../audition/Auditions';
import { useUsual } from '../../learning/queries';
import { usualFirst } from '../../learning/usualFirst';
import { LANGUAGES, MOODS } from '../../music/score/proposal';
import { Chips } from '../../ui/Chips';
import { choose, editDraft } from '../draftStore';
import { SingerPicker } from '../music/SingerPicker';
import { StylePicker } from '../music/StylePicker';
import { useQualities } from '../music/useQualities';
import { LengthField } from './LengthField';
import type { StepProps } from './step';

export function MusicStep({ draft, brief, errors }: StepProps): ReactElement {
  const { t } = useTranslation();
  const moods = usualFirst(MOODS, useUsual('mood'));
  const qualities = useQualities();
  return (
    <Auditions>
      <StylePicker brief={brief} />
      <Chips
        label={t('create.music.mood')}
        options={moods.map(value => ({
          value,
          label: t(`common.moods.${value}`),
        }))}
        value={brief.mood}
        onChange={mood => choose({ mood })}
      />
      <Chips
        label={t('create.music.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
        value={brief.language}
        onChange={language =>
          language !== brief.language &&
          choose({ language, voiceId: undefined })
        }
      />
      <SingerPicker brief={brief} />
      <LengthField draft={draft} brief={brief} errors={errors} />
      <Chips
        label={t('create.music.quality')}
        hint={t(`create.qualities.${draft.quality}.about`)}
        options={qualities.map(value => ({
          value,
          label: t(`create.qualities.${value}.name`),
        }))}
        value={draft.quality}
        onChange={quality => editDraft({ quality })}
      />
    </Auditions>
  );
}
