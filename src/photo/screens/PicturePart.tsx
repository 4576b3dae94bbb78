/** What the photo shows: its cover, its subject and its mood. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { deriveBrief } from '../../create/draft';
import { choose, useDraft } from '../../create/draftStore';
import { styleName } from '../../library/styleName';
import { MAX_SENTENCE_LENGTH } from '../../music/score/limits';
import { MOODS } from '../../music/score/proposal';
import { MOOD_MANNERS } from '../../music/styles/moods';
import { SPACE } from '../../theme/measures';
import { ChipGroup, Chips } from '../../ui/Chips';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Waiting } from '../../ui/states';
import { isBeingRead } from '../songPhoto';
import type { PhotoOffer, SongPhoto } from '../songPhoto';
import { CoverEditor } from './CoverEditor';
import { editPhoto } from './draftPhoto';
import { settledMood } from './summary';
import { Unread } from './Unread';

type Props = { photo: SongPhoto; offer: PhotoOffer };

const setSubject = (subject: string): void => editPhoto({ subject });

export function PicturePart({ photo, offer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CoverEditor picture={photo.picture} cover={offer.cover} />
      {!photo.proposes && (
        <Notice kind="info" message={t('photoStep.mood.noModel')} />
      )}
      <Subject photo={photo} offer={offer} />
      <MoodChoice />
    </>
  );
}

function Subject({ photo, offer }: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'photoStep' });
  const { subjects = [], failed } = photo.scene ?? {};
  const reading = isBeingRead(photo);
  const nothing = !reading && !failed && !offer.lyrics && subjects.length === 0;
  const others = subjects.filter(subject => subject !== offer.subject);
  return (
    <View style={styles.subject}>
      <Field
        wraps
        type="writing"
        label={t('subject.label')}
        placeholder={t('subject.placeholder')}
        hint={offer.lyrics ? t('subject.notNeeded') : undefined}
        autoCapitalize="none"
        maxLength={MAX_SENTENCE_LENGTH}
        value={offer.subject}
        onChangeText={setSubject}
      />
      {others.length > 0 && (
        <ChipGroup
          label={t('subject.others')}
          options={others.map(value => ({ value, label: value }))}
          value={undefined}
          onChange={setSubject}
        />
      )}
      {reading && <Waiting label={t('reading')} />}
      {nothing && <Notice kind="info" message={t('subject.nothing')} />}
      {failed && <Unread half="scene" />}
    </View>
  );
}

function MoodChoice(): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft();
  const mood = settledMood(draft);
  return (
    <Chips
      label={t('photoStep.mood.label')}
      hint={
        mood &&
        t('photoStep.mood.sound', {
          style: styleName(deriveBrief(draft).styleId),
          mode: t(`photoStep.mood.modes.${MOOD_MANNERS[mood].mode}`),
        })
      }
      options={MOODS.map(value => ({
        value,
        label: t(`common.moods.${value}`),
      }))}
      value={mood}
      onChange={value => choose({ mood: value })}
    />
  );
}

const styles = StyleSheet.create({ subject: { gap: SPACE.sm } });
