/** The tune's place in the Source step: the way to hum one, or the one that the draft has. */
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { editDraft } from '../../create/draftStore';
import { describeError } from '../../i18n';
import { BlankCover, Row } from '../../library/Row';
import type { Tune } from '../../music/score/tune';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../navigation/servicesContext';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { IconButton } from '../../ui/IconButton';
import { Labelled } from '../../ui/Labelled';
import { Notice } from '../../ui/Notice';
import { NoMicrophone } from './NoMicrophone';
import { detailsOf } from './summary';

export function HumSource({ tune }: { tune?: Tune }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'hum.source' });
  const navigation = useNavigation<ScreenProps<'Create'>['navigation']>();
  function open(): void {
    if (navigation.isFocused()) {
      navigation.navigate('Hum');
    }
  }
  return (
    <Labelled label={t('label')} hint={tune ? undefined : t('hint')}>
      {tune ? (
        <KeptTune tune={tune} onOpen={open} />
      ) : (
        <GetTune onAllowed={open} />
      )}
    </Labelled>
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
  tune,
  onOpen,
}: {
  tune: Tune;
  onOpen(): void;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'hum.source' });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        picture={<BlankCover icon="microphone" />}
        title={t('name')}
        details={detailsOf(tune)}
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
        message={t('removeWarning')}
        confirmLabel={t('confirmRemove')}
        keepLabel={t('keep')}
        onConfirm={() => editDraft({ hum: undefined })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
