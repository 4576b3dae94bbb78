/** The sections that were found in a pasted or photographed poem. Each one's kind can be changed. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../ui/Notice';
import type { Stanza } from '../draft';
import { editDraft, useDraft } from '../draftStore';
import { StanzaLines } from './FittedLines';
import { StanzaHeading } from './StanzaHeading';
import { useTuneFit } from './useTuneFit';

export function FoundStanzas({
  mode,
}: {
  mode: 'paste' | 'photo';
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.lyrics' });
  const draft = useDraft();
  const { stanzas, fits } = useTuneFit(draft, mode);
  const relabel = (at: number, stanza: Stanza): void =>
    editDraft({
      stanzas: {
        ...draft.stanzas,
        [mode]: stanzas.map((old, index) => (index === at ? stanza : old)),
      },
    });
  return (
    <>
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
            <StanzaLines text={stanza.text} fit={fits?.[index]} />
          </View>
        ))}
      </View>
    </>
  );
}
