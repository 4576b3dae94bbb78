/** What a run of compression did, and what it could not do. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n';
import { sizeInWords } from '../../storage/space';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { Outcome } from '../compressor';

export function Result({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'storage' });
  const {
    compressed,
    freedBytes,
    failures: [first, ...others],
  } = outcome;
  const done =
    compressed > 0 || !first
      ? t('done', { count: compressed, size: sizeInWords(freedBytes) })
      : undefined;
  useAnnouncement(done);
  return (
    <>
      {done && <Notice kind="info" message={done} />}
      {first && (
        <Notice
          kind="error"
          message={t('failed', {
            title: first.title,
            cause: describeError(first.error),
            count: others.length,
          })}
        />
      )}
    </>
  );
}
