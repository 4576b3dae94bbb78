/** The song's length in seconds. Left empty, it is fitted to the words. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LENGTHS } from '../../music/score/limits';
import { Field } from '../../ui/Field';
import { Labelled } from '../../ui/Labelled';
import { Text } from '../../ui/Text';
import { typeInto } from '../draftStore';
import type { StepProps } from './step';

type Props = Pick<StepProps, 'draft' | 'brief' | 'errors'> & {
  fittedSec?: number;
};

export function LengthField({
  draft,
  brief,
  errors,
  fittedSec,
}: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.length' });
  const { min, max } = LENGTHS[brief.format];
  if (min === max) {
    return (
      <Labelled label={t('label')} error={errors.durationSec}>
        <Text>{t('fixed', { seconds: min })}</Text>
      </Labelled>
    );
  }
  return (
    <Field
      label={t('label')}
      placeholder={fittedSec ? String(fittedSec) : t('fitted')}
      hint={t('hint', { min, max })}
      error={errors.durationSec}
      inputMode="numeric"
      value={draft.typed.durationSec ?? String(brief.durationSec ?? '')}
      onChangeText={text => typeInto('durationSec', text)}
    />
  );
}
