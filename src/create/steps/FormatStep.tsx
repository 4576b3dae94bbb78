/** Format: our guess, which the user may change, and that format's question. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsual } from '../../learning/queries';
import { usualFirst } from '../../learning/usualFirst';
import { MAX_SENTENCE_LENGTH } from '../../music/score/limits';
import { FORMATS } from '../../music/score/proposal';
import { Chips } from '../../ui/Chips';
import { Field } from '../../ui/Field';
import { choose, editDraft } from '../draftStore';
import type { StepProps } from './step';

export function FormatStep({ draft, brief }: StepProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create' });
  const { format } = brief;
  const formats = usualFirst(FORMATS, useUsual('format'));
  return (
    <>
      <Chips
        label={t(draft.chosen.format ? 'format.chosen' : 'format.guessed')}
        hint={t(`formats.${format}.about`)}
        options={formats.map(value => ({
          value,
          label: t(`formats.${value}.name`),
        }))}
        value={format}
        onChange={value => choose({ format: value })}
      />
      <Field
        wraps
        label={t(`formats.${format}.question`)}
        hint={t('format.answerHint')}
        maxLength={MAX_SENTENCE_LENGTH}
        value={brief.answer}
        onChangeText={answer =>
          editDraft({ answers: { ...draft.answers, [format]: answer } })
        }
      />
    </>
  );
}
