/** A smart playlist's rules, and how many songs meet them now. */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignalOn } from '../../learning/queries';
import { useServices } from '../../navigation/servicesContext';
import { MOST_PLAYED_SONGS } from '../../storage/listing';
import type { Rules } from '../../storage/records';
import { Labelled } from '../../ui/Labelled';
import { Toggle } from '../../ui/Toggle';
import { LISTS } from '../queries';

type Props = { rules: Rules; onChange(rules: Rules): void };

export function RuleTicks({ rules, onChange }: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'playlists' });
  const { library } = useServices();
  const listensOn = useSignalOn('listen');
  const { data } = useQuery({
    queryKey: [...LISTS, 'meeting', rules],
    queryFn: () => library.listPage(rules, { offset: 0, limit: 1 }),
    placeholderData: keepPreviousData,
  });
  return (
    <Labelled
      label={t('editor.rules')}
      hint={data && t('editor.holds', { count: data.total })}
      error={rules.hearted || rules.mostPlayed ? undefined : t('editor.noRule')}
    >
      <Toggle
        role="checkbox"
        label={t('editor.hearted')}
        value={rules.hearted}
        onChange={hearted => onChange({ ...rules, hearted })}
      />
      <Toggle
        role="checkbox"
        label={t('editor.mostPlayed')}
        hint={
          listensOn
            ? t('editor.mostPlayedHint', { count: MOST_PLAYED_SONGS })
            : t('smart.listensOff')
        }
        value={rules.mostPlayed}
        onChange={mostPlayed => onChange({ ...rules, mostPlayed })}
      />
    </Labelled>
  );
}
