/** The lyrics section by section: each can be rewritten, relabelled or removed, and more can be added. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/measures';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { IconButton } from '../../ui/IconButton';
import { Input } from '../../ui/Input';
import type { LyricsMode, Stanza } from '../draft';
import { editDraft, useDraft } from '../draftStore';
import { FitSummary } from './FittedLines';
import { StanzaHeading } from './StanzaHeading';
import { withStanzas } from './stanzas';
import { useTuneFit } from './useTuneFit';

export function StanzaEditor({ mode }: { mode: LyricsMode }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.lyrics' });
  const { stanzas, fits } = useTuneFit(useDraft(), mode);
  const [removing, setRemoving] = useState<number>();
  const [added, setAdded] = useState<number>();
  const chorus = stanzas
    .filter(({ kind, text }) => kind === 'chorus' && text.trim())
    .at(-1);

  const save = (next: Stanza[]): void =>
    editDraft(draft => withStanzas(draft, mode, next));
  const change = (at: number, stanza: Stanza): void =>
    save(stanzas.map((old, index) => (index === at ? stanza : old)));
  const remove = (at: number | undefined): void =>
    save(stanzas.filter((_, index) => index !== at));
  const add = (): void => {
    setAdded(stanzas.length);
    save([
      ...stanzas,
      {
        kind: stanzas.at(-1)?.kind === 'verse' && !chorus ? 'chorus' : 'verse',
        text: '',
      },
    ]);
  };

  return (
    <View style={styles.editor}>
      {stanzas.map((stanza, index) => (
        <View key={index}>
          <StanzaHeading
            stanza={stanza}
            number={index + 1}
            onChange={changed => change(index, changed)}
            action={
              stanzas.length > 1 && (
                <IconButton
                  icon="close"
                  label={t('remove', { number: index + 1 })}
                  onPress={() =>
                    stanza.text.trim() ? setRemoving(index) : remove(index)
                  }
                />
              )
            }
          />
          <Input
            multiline
            type="writing"
            autoFocus={index === added && !stanza.text}
            label={t('words', { number: index + 1 })}
            placeholder={t('wordsPlaceholder')}
            value={stanza.text}
            onChangeText={text => change(index, { ...stanza, text })}
          />
          {fits && <FitSummary fit={fits[index]} />}
        </View>
      ))}
      <View style={styles.actions}>
        <Button icon="add" label={t('add')} onPress={add} />
        {chorus && (
          <Button
            icon="again"
            label={t('repeatChorus')}
            onPress={() => save([...stanzas, chorus])}
          />
        )}
      </View>
      <Confirm
        visible={removing !== undefined}
        title={t('removeQuestion')}
        message={t('removeWarning')}
        confirmLabel={t('confirmRemove')}
        keepLabel={t('keepSection')}
        onConfirm={() => remove(removing)}
        onClose={() => setRemoving(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACE.sm },
  actions: { gap: SPACE.sm, paddingTop: SPACE.md },
});
