/** Lyrics: read from the photo, proposed by the model, pasted whole, or written a section at a time. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBeingRead } from '../../photo/songPhoto';
import { Notice } from '../../ui/Notice';
import { Segmented } from '../../ui/Segmented';
import { Waiting } from '../../ui/states';
import { editDraft } from '../draftStore';
import { FoundStanzas } from '../lyrics/FoundStanzas';
import { PastedPoem } from '../lyrics/PastedPoem';
import { Proposed } from '../lyrics/Proposed';
import { StanzaEditor } from '../lyrics/StanzaEditor';
import { modesOf } from '../lyrics/stanzas';
import type { StepProps } from './step';

export function LyricsStep({
  draft,
  mode,
  writer,
  errors,
}: StepProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.lyrics' });
  const { availability } = writer;
  if (!availability) {
    return <Waiting label={t('looking')} />;
  }
  if (isBeingRead(draft.photo)) {
    return <Waiting label={t('readingPhoto')} />;
  }
  return (
    <>
      <Segmented
        label={t('mode')}
        options={modesOf(draft, availability === 'available').map(value => ({
          value,
          label: t(`modes.${value}`),
        }))}
        value={mode}
        onChange={value => {
          if (value !== mode) {
            writer.stop();
            editDraft({ mode: value });
          }
        }}
      />
      {availability !== 'available' && mode === 'steps' && (
        <Notice kind="info" message={t(`noModel.${availability}`)} />
      )}
      {draft.hum && <Notice kind="info" message={t('onTune')} />}
      {errors.passages && !writer.error && (
        <Notice kind="error" message={errors.passages} />
      )}
      {mode === 'photo' && <FoundStanzas mode="photo" />}
      {mode === 'propose' && <Proposed writer={writer} />}
      {mode === 'paste' && <PastedPoem />}
      {mode === 'steps' && <StanzaEditor mode="steps" />}
    </>
  );
}
