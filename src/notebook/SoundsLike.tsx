/** Picks a word of the line, and takes the spelling that it should be sung from. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Word } from '../music/score/score';
import {
  isSameWord,
  spellingOf,
  type Respelling,
} from '../music/versions/soundsLike';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';

type Props = {
  words: Word[];
  respellings: Respelling[];
  onChange(respellings: Respelling[]): void;
};

export function SoundsLike({
  words,
  respellings,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'notebook.editor' });
  const [picked, setPicked] = useState('');
  const texts = words
    .map(({ text }) => text)
    .filter(
      (text, at, all) => all.findIndex(each => isSameWord(each, text)) === at,
    );
  const word = texts.find(text => isSameWord(text, picked));
  const labelOf = (text: string): string => {
    const spelling = spellingOf(text, respellings).trim();
    return spelling ? t('respelled', { word: text, spelling }) : text;
  };
  return (
    <>
      <Chips
        label={t('soundsLike')}
        hint={word ? undefined : t('soundsLikeHint')}
        options={texts.map(text => ({ value: text, label: labelOf(text) }))}
        value={word}
        onChange={setPicked}
      />
      {word && (
        <Field
          label={t('spelling', { word })}
          hint={t('spellingHint')}
          autoCapitalize="none"
          autoCorrect={false}
          value={spellingOf(word, respellings)}
          onChangeText={spelling =>
            onChange([
              ...respellings.filter(other => !isSameWord(other.word, word)),
              { word, spelling },
            ])
          }
        />
      )}
    </>
  );
}
