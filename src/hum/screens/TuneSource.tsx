/** The tune's place in the Source step: the ways to bring one, or the one that the draft has. */
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CoverSource } from '../../covers/screens/CoverSource';
import { kindOf, type DraftTune, type TuneKind } from '../../create/draft';
import { editDraft } from '../../create/draftStore';
import { describeError } from '../../i18n';
import { BlankCover, Row } from '../../library/Row';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../navigation/servicesContext';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { IconButton } from '../../ui/IconButton';
import { Labelled } from '../../ui/Labelled';
import { Notice } from '../../ui/Notice';
import { NoMicrophone } from './NoMicrophone';
import { detailsOf, nameOf } from './summary';

const WAYS = {
  hum: { route: 'Hum', icon: 'microphone' },
  import: { route: 'Import', icon: 'file' },
  capture: { route: 'Capture', icon: 'wave' },
} as const;

export function TuneSource({ kept }: { kept?: DraftTune }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Create'>['navigation']>();
  function open(kind: TuneKind): void {
    if (navigation.isFocused()) {
      navigation.navigate(WAYS[kind].route);
    }
  }
  return kept ? (
    <Labelled label={t(kept.original ? 'covers.label' : 'hum.source.label')}>
      <KeptTune kept={kept} onOpen={() => open(kindOf(kept))} />
    </Labelled>
  ) : (
    <>
      <Labelled label={t('hum.source.label')} hint={t('hum.source.hint')}>
        <GetTune onAllowed={() => open('hum')} />
      </Labelled>
      <CoverSource onOpen={open} />
    </>
  );
}

function GetTune({ onAllowed }: { onAllowed(): void }): ReactElement {
  const { t } = useTranslation();
  const { recorder } = useServices().platform;
  const { mutate, data, error, isPending } = useMutation({
    onMutate: () => Keyboard.dismiss(),
    mutationFn: () => recorder.requestAccess(),
    onSuccess: access => access === 'granted' && onAllowed(),
  });
  return (
    <>
      <Button
        icon="microphone"
        label={t('hum.title')}
        disabled={isPending}
        onPress={mutate}
      />
      {error && <Notice kind="error" message={describeError(error)} />}
      {data && data !== 'granted' && <NoMicrophone access={data} />}
    </>
  );
}

function KeptTune({
  kept,
  onOpen,
}: {
  kept: DraftTune;
  onOpen(): void;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'hum.source' });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        picture={<BlankCover icon={WAYS[kindOf(kept)].icon} />}
        title={nameOf(kept)}
        details={detailsOf(kept.tune)}
        onPress={onOpen}
        action={
          <IconButton
            icon="close"
            label={t('remove')}
            onPress={() => setAsking(true)}
          />
        }
      />
      <Confirm
        visible={asking}
        title={t('removeQuestion')}
        message={t(
          kindOf(kept) === 'import' ? 'removeImport' : 'removeWarning',
        )}
        confirmLabel={t('confirmRemove')}
        keepLabel={t('keep')}
        onConfirm={() => editDraft({ hum: undefined })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
