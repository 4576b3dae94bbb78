/** Propose: the model's lyrics, as they arrive and once they are whole. */
import { useLayoutEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Labelled } from '../../ui/Labelled';
import { Notice } from '../../ui/Notice';
import { Waiting } from '../../ui/states';
import type { Stanza } from '../draft';
import { editDraft, useDraft } from '../draftStore';
import { StanzaLines } from './FittedLines';
import { awaitsProposal, toStanzas } from './stanzas';
import { useTuneFit, type StanzaFit } from './useTuneFit';
import type { Writer } from './useWriter';

export function Proposed({ writer }: { writer: Writer }): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft();
  const fitted = useTuneFit(draft, 'propose');
  const { start } = writer;
  useLayoutEffect(() => {
    if (awaitsProposal(useDraft.getState())) {
      start();
    }
  }, [start]);
  if (writer.arriving) {
    return <Arriving writer={writer} />;
  }
  return (
    <>
      <ProposeButton writer={writer} />
      {!draft.proposed && (
        <Button
          icon="pencil"
          label={t('create.lyrics.writeMyself')}
          onPress={() => {
            writer.stop();
            editDraft({ mode: 'steps' });
          }}
        />
      )}
      <Stanzas {...fitted} />
    </>
  );
}

export function Arriving({ writer }: { writer: Writer }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Waiting label={t('create.lyrics.writing')} />
      <Stanzas stanzas={toStanzas(writer.arriving ?? [])} />
    </>
  );
}

/** Asks the model again, after a question if that would replace the user's edits. */
export function ProposeButton({ writer }: { writer: Writer }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.lyrics' });
  const proposed = useDraft(draft => draft.proposed);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {writer.error && <Notice kind="error" message={writer.error} />}
      <Button
        icon="again"
        label={t(proposed ? 'anotherAngle' : 'proposeLyrics')}
        onPress={proposed?.edited ? () => setAsking(true) : writer.start}
      />
      <Confirm
        visible={asking}
        title={t('replaceQuestion')}
        message={t('replaceWarning')}
        confirmLabel={t('confirmReplace')}
        keepLabel={t('keepEdits')}
        onConfirm={writer.start}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

function Stanzas({
  stanzas,
  fits,
}: {
  stanzas: Stanza[];
  fits?: StanzaFit[];
}): ReactElement[] {
  const { t } = useTranslation();
  return stanzas.map(({ kind, text }, index) => (
    <Labelled key={index} label={t(`common.sections.${kind}`)}>
      <StanzaLines text={text} fit={fits?.[index]} />
    </Labelled>
  ));
}
