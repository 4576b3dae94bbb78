/** Proposal: the whole song on one page, all of it editable. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEMPO } from '../../music/score/limits';
import { STYLES } from '../../music/styles/catalogue';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Select } from '../../ui/Select';
import { SideBySide } from '../../ui/SideBySide';
import { ErrorState, Waiting } from '../../ui/states';
import { hasErrors } from '../checks';
import { choose, typeInto } from '../draftStore';
import { Arriving, ProposeButton } from '../lyrics/Proposed';
import { StanzaEditor } from '../lyrics/StanzaEditor';
import { useProposal } from '../useProposal';
import { LengthField } from './LengthField';
import type { StepProps } from './step';

export function ProposalStep({
  draft,
  brief,
  mode,
  writer,
  errors: refusals,
}: StepProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create' });
  const { data, error, refetch } = useProposal(draft, mode);
  const { typed } = draft;
  // Nothing is marked wrong until Generate has refused it. From then on, the marks follow the edits.
  const [refused, setRefused] = useState(false);
  if (hasErrors(refusals) && !refused) {
    setRefused(true);
  }
  if (writer.arriving) {
    return <Arriving writer={writer} />;
  }
  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Waiting label={t('proposal.fitting')} />
    );
  }
  const { proposal, faults } = data;
  const errors = refused && !hasErrors(refusals) ? faults : refusals;
  return (
    <>
      <Field
        wraps
        type="heading"
        label={t('proposal.songTitle')}
        error={errors.title}
        placeholder={proposal.title}
        value={typed.title ?? proposal.title}
        onChangeText={text => typeInto('title', text)}
      />
      <Select
        label={t('music.style')}
        options={STYLES.map(({ id, name }) => ({ value: id, label: name }))}
        value={brief.styleId}
        onChange={styleId => choose({ styleId })}
      />
      <SideBySide>
        <Field
          label={t('proposal.key')}
          hint={t('proposal.keyHint')}
          error={errors.key}
          autoCorrect={false}
          placeholder={proposal.key}
          value={typed.key ?? proposal.key}
          onChangeText={text => typeInto('key', text)}
        />
        <Field
          label={t('proposal.tempo')}
          hint={t('proposal.tempoHint', TEMPO)}
          error={errors.tempo}
          inputMode="numeric"
          placeholder={String(proposal.tempo || '')}
          value={typed.tempo ?? String(proposal.tempo)}
          onChangeText={text => typeInto('tempo', text)}
        />
      </SideBySide>
      <LengthField
        draft={draft}
        brief={brief}
        errors={errors}
        fittedSec={proposal.durationSec}
      />
      {mode === 'propose' && <ProposeButton writer={writer} />}
      {errors.passages && <Notice kind="error" message={errors.passages} />}
      <StanzaEditor mode={mode} />
    </>
  );
}
