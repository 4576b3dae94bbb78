/** Photo: what the draft's photo gives the song. It opens at once, and fills in as the photo is read. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDraft } from '../../create/draftStore';
import { FadeIn } from '../../motion/FadeIn';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme/measures';
import { useLargeText } from '../../theme/type';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { Segmented } from '../../ui/Segmented';
import { Sheet } from '../../ui/Sheet';
import { SideBySide } from '../../ui/SideBySide';
import { Text } from '../../ui/Text';
import { TopBar } from '../../ui/TopBar';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { isBeingRead, offerOf } from '../songPhoto';
import type { SongPhoto } from '../songPhoto';
import { GetPhoto } from './GetPhoto';
import { PicturePart } from './PicturePart';
import { countLines, summaryOf } from './summary';
import { WordsPart } from './WordsPart';

type Part = 'picture' | 'words';

export function PhotoScreen({
  navigation,
}: ScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'photoStep' });
  const photo = useDraft(draft => draft.photo);
  const [retaking, setRetaking] = useState(false);
  // Stacked in the footer, two buttons would leave little of the page.
  const largeText = useLargeText();
  const retake = {
    label: t('retake.action'),
    onPress: () => setRetaking(true),
  };
  const close = (): void => setRetaking(false);
  return (
    <Screen
      bar={
        <TopBar
          onBack={navigation.goBack}
          title={t('title')}
          action={largeText && <IconButton icon="camera" {...retake} />}
        />
      }
      footer={
        <SideBySide>
          {!largeText && <Button {...retake} />}
          <Button look="filled" label={t('use')} onPress={navigation.goBack} />
        </SideBySide>
      }
    >
      {photo && <Parts key={photo.picture.path} photo={photo} />}
      <Sheet
        visible={retaking}
        title={t('retake.question')}
        closeLabel={t('retake.keep')}
        onClose={close}
      >
        <Text tone="secondary">{t('retake.warning')}</Text>
        <GetPhoto
          onPicked={close}
          onCameraAllowed={() => {
            close();
            navigation.navigate('Camera');
          }}
        />
      </Sheet>
    </Screen>
  );
}

function Parts({ photo }: { photo: SongPhoto }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'photoStep.parts' });
  const offer = offerOf(photo);
  const count = countLines(offer);
  // Verse turns the page by itself when it is found, but never under the user's hand.
  const [held, setHeld] = useState<Part>();
  const hasVerse = photo.page?.lines.some(line => line.kept);
  const part = held ?? (hasVerse ? 'words' : 'picture');
  const hold = (): void => setHeld(part);
  const Body = part === 'words' ? WordsPart : PicturePart;

  const { name, details } = summaryOf({ ...photo, edits: {} });
  useAnnouncement(
    isBeingRead(photo) ? undefined : [name, ...details].join(', '),
  );

  return (
    <ScrollBody pageKey={part}>
      <Segmented<Part>
        label={t('label')}
        options={[
          { value: 'picture', label: t('picture') },
          { value: 'words', label: count ? t('lines', { count }) : t('words') },
        ]}
        value={part}
        onChange={setHeld}
      />
      <View onTouchStart={hold} onPointerDown={hold} onFocus={hold}>
        <FadeIn key={part} style={styles.part}>
          <Body photo={photo} offer={offer} />
        </FadeIn>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ part: { gap: SPACE.lg } });
