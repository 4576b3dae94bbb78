/** Source: what the user brings. One box takes a sentence or a whole poem, and a photo or a tune can join it or stand alone. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TuneSource } from '../../hum/screens/TuneSource';
import { PhotoSource } from '../../photo/screens/PhotoSource';
import { Field } from '../../ui/Field';
import { isPoem } from '../draft';
import { editDraft } from '../draftStore';
import { withText } from '../lyrics/stanzas';
import type { StepProps } from './step';

export function SourceStep({ draft, errors }: StepProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.source' });
  return (
    <>
      <Field
        multiline
        type={isPoem(draft.text) ? 'writing' : 'lyrics'}
        label={t('label')}
        placeholder={t('placeholder')}
        hint={t(isPoem(draft.text) ? 'poemHint' : 'hint')}
        error={errors.text}
        value={draft.text}
        onChangeText={text => editDraft(withText(draft, text))}
      />
      <PhotoSource photo={draft.photo} />
      <TuneSource kept={draft.hum} />
    </>
  );
}
