/** The live count of syllables against notes, and what it means for the melody. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n';
import { countSyllables } from '../music/lyrics/rhyme';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import type { Trial } from './trial';

type Props = { trial: Trial; notes: number };

export function Fit({ trial: { words, problem }, notes }: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'notebook' });
  const syllables = countSyllables(words);
  const count = t('editor.count', {
    syllables: t('syllables', { count: syllables }),
    notes: t('notes', { count: notes }),
  });
  const uneven = syllables > notes ? 'split' : 'slurred';
  useAnnouncement(count);
  return (
    <>
      <Text type="mono">{count}</Text>
      {problem ? (
        <Notice kind="error" message={describeError(problem)} />
      ) : (
        <Text type="note" tone="secondary">
          {t(`editor.fit.${syllables === notes ? 'same' : uneven}`)}
        </Text>
      )}
    </>
  );
}
