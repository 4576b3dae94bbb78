/** "An idea" in the editor. An idea replaces the words in the field, and the user's own are one tap away. */
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n';
import type { WholeSong } from '../storage/records';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SideBySide } from '../ui/SideBySide';
import { Waiting } from '../ui/states';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useIdea, useWhyNoIdea } from './useIdea';

type Props = {
  song: WholeSong;
  line: number;
  askAtOnce: boolean;
  text: string;
  onText(text: string): void;
};

export function Ideas({
  song,
  line,
  askAtOnce,
  text,
  onText,
}: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'notebook' });
  const whyNot = useWhyNoIdea(song.language);
  const [offer, setOffer] = useState<{ idea: string; own: string }>();
  const { mutate, isPending, error } = useIdea(song, line, idea => {
    setOffer({ idea, own: text === offer?.idea ? offer.own : text });
    onText(idea);
  });
  useAnnouncement(offer?.idea);
  useEffect(() => {
    if (askAtOnce) {
      mutate();
    }
  }, [askAtOnce, mutate]);

  if (whyNot) {
    return <Notice kind="info" message={whyNot} />;
  }
  return (
    <>
      <SideBySide>
        <Button
          icon="idea"
          label={t(offer ? 'editor.anotherIdea' : 'idea')}
          disabled={isPending}
          onPress={mutate}
        />
        {offer && (
          <Button
            label={t('editor.undoIdea')}
            onPress={() => {
              onText(offer.own);
              setOffer(undefined);
            }}
          />
        )}
      </SideBySide>
      {isPending && <Waiting label={t('editor.thinking')} />}
      {error && <Notice kind="error" message={describeError(error)} />}
    </>
  );
}
