/** Narrowing the list by heart, tag and format: the sheet that sets the filters, and the line that names them. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FORMATS } from '../../music/score/proposal';
import type { Filters } from '../../storage/listing';
import { SIZE } from '../../theme/measures';
import { IconButton } from '../../ui/IconButton';
import { Labelled } from '../../ui/Labelled';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { useTags } from '../queries';
import { browse, NO_FILTERS } from './browsing';

function toggled<T>(items: T[], item: T, on: boolean): T[] {
  return on ? [...items, item] : items.filter(other => other !== item);
}

type Props = { filters: Filters; total: number; onClose(): void };

export function FilterSheet({ filters, total, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags();
  const { hearted, formats, tagIds } = filters;
  const updateFilters = (changes: Partial<Filters>): void =>
    browse({ filters: { ...filters, ...changes } });
  return (
    <Sheet
      visible
      title={t('library.filters.label')}
      closeLabel={t('library.filters.show', { count: total })}
      onClose={onClose}
    >
      <Toggle
        role="checkbox"
        label={t('library.filters.hearted')}
        value={hearted}
        onChange={on => updateFilters({ hearted: on })}
      />
      <Labelled
        label={t('library.filters.tags')}
        hint={tags.length === 0 ? t('library.filters.noTags') : undefined}
      >
        <View>
          {tags.map(({ id, name }) => (
            <Toggle
              key={id}
              role="checkbox"
              label={name}
              value={tagIds.includes(id)}
              onChange={on =>
                updateFilters({ tagIds: toggled(tagIds, id, on) })
              }
            />
          ))}
        </View>
      </Labelled>
      <Labelled label={t('library.filters.formats')}>
        <View>
          {FORMATS.map(format => (
            <Toggle
              key={format}
              role="checkbox"
              label={t(`create.formats.${format}.name`)}
              value={formats.includes(format)}
              onChange={on =>
                updateFilters({ formats: toggled(formats, format, on) })
              }
            />
          ))}
        </View>
      </Labelled>
    </Sheet>
  );
}

export function FilterSummary({ filters }: { filters: Filters }): ReactElement {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags();
  const names = [
    ...(filters.hearted ? [t('library.filters.hearted')] : []),
    ...tags
      .filter(({ id }) => filters.tagIds.includes(id))
      .map(tag => tag.name),
    ...filters.formats.map(format => t(`create.formats.${format}.name`)),
  ];
  return (
    <View style={styles.summary}>
      <Text style={styles.names}>{names.join(' · ')}</Text>
      <IconButton
        icon="close"
        label={t('library.filters.clear')}
        onPress={() => browse({ filters: NO_FILTERS })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: (SIZE.icon - SIZE.target) / 2,
  },
  names: { flex: 1 },
});
