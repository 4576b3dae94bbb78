/** The photo's place in the Source step: the ways to get one, or the one that the draft has. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../create/draftStore';
import { Row } from '../../library/Row';
import type { ScreenProps } from '../../navigation/routes';
import { SIZE } from '../../theme/measures';
import { Confirm } from '../../ui/Confirm';
import { IconButton } from '../../ui/IconButton';
import { Labelled } from '../../ui/Labelled';
import { offerOf } from '../songPhoto';
import type { SongPhoto } from '../songPhoto';
import { replacePhoto } from './draftPhoto';
import { GetPhoto } from './GetPhoto';
import { PhotoRegion } from './PhotoRegion';
import { settledMood, summaryOf } from './summary';

export function PhotoSource({ photo }: { photo?: SongPhoto }): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'photoStep.source',
  });
  const navigation = useNavigation<ScreenProps<'Create'>['navigation']>();
  const [asking, setAsking] = useState(false);
  const openPhoto = (): void => navigation.navigate('Photo');
  const mood = useDraft(settledMood);
  const summary = photo && summaryOf(photo, mood);
  return (
    <Labelled label={t('label')} hint={photo ? undefined : t('hint')}>
      {photo && summary ? (
        <Row
          picture={<PhotoThumbnail photo={photo} />}
          title={summary.name}
          details={summary.details}
          onPress={openPhoto}
          action={
            <IconButton
              icon="close"
              label={t('remove')}
              onPress={() => setAsking(true)}
            />
          }
        />
      ) : (
        <GetPhoto
          onPicked={() => navigation.isFocused() && openPhoto()}
          onCameraAllowed={() =>
            navigation.isFocused() && navigation.navigate('Camera')
          }
        />
      )}
      <Confirm
        visible={asking}
        title={t('removeQuestion')}
        message={t('removeWarning')}
        confirmLabel={t('confirmRemove')}
        keepLabel={t('keep')}
        onConfirm={() => replacePhoto(undefined)}
        onClose={() => setAsking(false)}
      />
    </Labelled>
  );
}

export function PhotoThumbnail({ photo }: { photo: SongPhoto }): ReactElement {
  return (
    <PhotoRegion
      picture={photo.picture}
      region={offerOf(photo).cover}
      width={SIZE.thumbnail}
    />
  );
}
