/** The writing on the photo: where it is, its title and language, and each line to tick or fix. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { editDraft, useDraft } from '../../create/draftStore';
import { MAX_TITLE_LENGTH } from '../../music/score/limits';
import { LANGUAGES } from '../../music/score/proposal';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Field } from '../../ui/Field';
import { Labelled } from '../../ui/Labelled';
import { Notice } from '../../ui/Notice';
import { Select } from '../../ui/Select';
import { Waiting } from '../../ui/states';
import { Text } from '../../ui/Text';
import type { PhotoOffer, SongPhoto } from '../songPhoto';
import { editPhoto } from './draftPhoto';
import { LineRow } from './LineRow';
import { OutlinedLines } from './OutlinedLines';
import { Unread } from './Unread';

export function WordsPart({
  photo,
  offer,
}: {
  photo: SongPhoto;
  offer: PhotoOffer;
}): ReactElement {
  const { t } = useTranslation();
  const { typed, stanzas } = useDraft();
  if (!photo.page) {
    return <Waiting label={t('photoStep.words.looking')} />;
  }
  if (photo.page.failed) {
    return <Unread half="page" />;
  }
  if (offer.lines.length === 0) {
    return <Notice kind="info" message={t('photoStep.words.none')} />;
  }
  return (
    <>
      <OutlinedLines picture={photo.picture} lines={offer.lines} />
      {photo.page.title !== undefined && (
        <Field
          wraps
          type="heading"
          label={t('photoStep.words.title')}
          placeholder={t('photoStep.words.titlePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
          value={typed.title || offer.title}
          onChangeText={title => {
            editDraft({ typed: { ...typed, title: undefined } });
            editPhoto({ title });
          }}
        />
      )}
      {stanzas.photo ? <Rewritten /> : <Lines {...offer} />}
      <Select
        label={t('photoStep.words.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
        value={offer.language}
        onChange={language => editPhoto({ language })}
      />
    </>
  );
}

function Lines({ lines }: PhotoOffer): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'photoStep.words' });
  return (
    <Labelled label={t('label')}>
      <Text type="note" tone="secondary">
        {t(lines.some(line => line.kept) ? 'hint' : 'noneKept')}
      </Text>
      <View>
        {lines.map((line, index) => (
          <LineRow
            key={index}
            line={line}
            number={index + 1}
            startsStanza={line.stanza !== lines[index - 1]?.stanza}
            onChange={changed =>
              editPhoto({
                lines: lines.map(old => (old === line ? changed : old)),
              })
            }
          />
        ))}
      </View>
    </Labelled>
  );
}

/** Stands in for the lines once they have been edited further on, so that neither edit silently undoes the other. */
function Rewritten(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'photoStep.words' });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Notice kind="info" message={t('rewritten')} />
      <Button
        icon="again"
        label={t('restore')}
        onPress={() => setAsking(true)}
      />
      <Confirm
        visible={asking}
        title={t('restoreQuestion')}
        message={t('restoreWarning')}
        confirmLabel={t('confirmRestore')}
        keepLabel={t('keepEdits')}
        onConfirm={() =>
          editDraft(({ stanzas }) => ({
            stanzas: { ...stanzas, photo: undefined },
          }))
        }
        onClose={() => setAsking(false)}
      />
    </>
  );
}
