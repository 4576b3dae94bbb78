/** Paste poem: a box for the poem, and then the sections that were found in it. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import type { Stanza } from '../draft';
import { editDraft, useDraft } from '../draftStore';
import { StanzaHeading } from './StanzaHeading';
import { poemOf, stanzasOf, withPoem } from './stanzas';

export function PastedPoem(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.lyrics' });
  const draft = useDraft();
  const stanzas = stanzasOf(draft, 'paste');
  const [editing, setEditing] = useState(stanzas.length === 0);
  const relabel = (at: number, stanza: Stanza): void =>
    editDraft({
      stanzas: {
        ...draft.stanzas,
        paste: stanzas.map((old, index) => (index === at ? stanza : old)),
      },
    });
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
      {stanzas.length > 0 && (
        <Notice kind="info" message={t('found', { count: stanzas.length })} />
      )}
      <View>
        {stanzas.map((stanza, index) => (
          <View key={index} role="group">
            <StanzaHeading
              stanza={stanza}
              number={index + 1}
              onChange={changed => relabel(index, changed)}
            />
            <Text type="writing">{stanza.text}</Text>
          </View>
        ))}
      </View>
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
