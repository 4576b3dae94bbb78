/** Paste poem: a box for the poem, and then the sections that were found in it. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { editDraft, useDraft } from '../draftStore';
import { FoundStanzas } from './FoundStanzas';
import { poemOf, stanzasOf, withPoem } from './stanzas';

export function PastedPoem(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.lyrics' });
  const draft = useDraft();
  const stanzas = stanzasOf(draft, 'paste');
  const [editing, setEditing] = useState(stanzas.length === 0);
  return (
    <>
      {editing && (
        <Field
          multiline
          type="writing"
          label={t('poem')}
          placeholder={t('poemPlaceholder')}
          value={poemOf(draft)}
          onChangeText={poem => editDraft(withPoem(draft, poem))}
        />
      )}
      <FoundStanzas mode="paste" />
      {!editing && (
        <Button
          icon="pencil"
          label={t('editPoem')}
          onPress={() => setEditing(true)}
        />
      )}
    </>
  );
}
