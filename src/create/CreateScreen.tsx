/** Create: one lasting frame, through which the steps pass. Leaving it keeps the draft. */
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FadeIn } from '../motion/FadeIn';
import { LineDrawing } from '../motion/LineDrawing';
import type { ScreenProps } from '../navigation/routes';
import { useSystemBack } from '../navigation/useSystemBack';
import { isBeingRead } from '../photo/songPhoto';
import { SPACE } from '../theme/measures';
import { Button } from '../ui/Button';
import { Heading } from '../ui/Heading';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { useCramped } from '../ui/page';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { SideBySide } from '../ui/SideBySide';
import { TopBar } from '../ui/TopBar';
import { useKeyboardOpen } from '../ui/useKeyboardOpen';
import { deriveBrief } from './draft';
import { useDraft, useUnsaved } from './draftStore';
import { modeOf } from './lyrics/stanzas';
import { useWriter } from './lyrics/useWriter';
import type { Writer } from './lyrics/useWriter';
import { useSuitedQuality } from './music/useQualities';
import { STEPS } from './steps/steps';
import { useFlow } from './useFlow';
import type { Flow } from './useFlow';

export function CreateScreen({
  navigation,
}: ScreenProps<'Create'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create' });
  const draft = useDraft();
  const brief = useMemo(() => deriveBrief(draft), [draft]);
  const writer = useWriter(brief.language);
  const mode = modeOf(draft, writer.availability === 'available');
  const flow = useFlow(
    draft,
    mode,
    job =>
      navigation.isFocused() &&
      navigation.replace('Generating', { jobId: job.id }),
  );
  const unsaved = useUnsaved();
  const cramped = useCramped();
  const typing = useKeyboardOpen();
  const { name, drawing, Body } = STEPS[flow.index];
  const { refusal } = flow;
  const place = { step: flow.index + 1, steps: STEPS.length };

  function back(): void {
    writer.stop();
    if (flow.index > 0) {
      flow.back();
    } else {
      navigation.goBack();
    }
  }
  useSystemBack(back);
  useSuitedQuality();

  return (
    <Screen
      bar={
        <TopBar
          onBack={back}
          title={t('place', place)}
          spokenTitle={t('spokenPlace', place)}
          action={
            flow.index > 0 && (
              <IconButton
                icon="close"
                label={t('leave')}
                onPress={navigation.goBack}
              />
            )
          }
        />
      }
      footer={<Actions flow={flow} writer={writer} />}
    >
      <ScrollBody pageKey={name} errorKey={refusal ?? writer.error ?? null}>
        {!cramped && !typing && <LineDrawing name={drawing} />}
        <FadeIn key={name} style={styles.step}>
          <Heading above={t(`${name}.name`)} title={t(`${name}.title`)} />
          {unsaved && <Notice kind="error" message={t('unsaved')} />}
          {refusal?.failure && (
            <Notice kind="error" message={refusal.failure} />
          )}
          <Body
            draft={draft}
            brief={brief}
            mode={mode}
            writer={writer}
            errors={refusal?.errors ?? {}}
          />
        </FadeIn>
      </ScrollBody>
    </Screen>
  );
}

function Actions({
  flow,
  writer,
}: {
  flow: Flow;
  writer: Writer;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create' });
  const { name } = STEPS[flow.index];
  const reading = useDraft(({ photo }) => isBeingRead(photo));
  const waiting = flow.starting || (name === 'lyrics' && reading);
  if (writer.arriving) {
    return <Button label={t('stop')} onPress={writer.stop} />;
  }
  return (
    <SideBySide>
      {name !== 'proposal' && (
        <Button label={t('next')} disabled={waiting} onPress={flow.next} />
      )}
      {(name === 'lyrics' || name === 'proposal') && (
        <Button
          look="filled"
          label={t(name === 'lyrics' ? 'singNow' : 'generate')}
          disabled={waiting || !writer.availability}
          onPress={flow.generate}
        />
      )}
    </SideBySide>
  );
}

const styles = StyleSheet.create({ step: { gap: SPACE.lg } });
