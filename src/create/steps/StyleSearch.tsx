/** The style field: the catalogue, narrowed as the user types. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styleName } from '../../library/styleName';
import { ChipGroup } from '../../ui/Chips';
import { Input } from '../../ui/Input';
import { Labelled } from '../../ui/Labelled';
import { choose } from '../draftStore';
import { searchStyles } from '../searchStyles';

export function StyleSearch({ styleId }: { styleId: string }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'create.music' });
  const [query, setQuery] = useState('');
  const found = searchStyles(query);
  const style = styleName(styleId);
  const hidden = !found.some(({ id }) => id === styleId);
  return (
    <Labelled
      label={t('style')}
      hint={
        hidden
          ? t(found.length > 0 ? 'styleKept' : 'noStyle', { style })
          : undefined
      }
    >
      <Input
        role="searchbox"
        label={t('searchStyles')}
        placeholder={t('search')}
        autoCorrect={false}
        autoCapitalize="none"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() =>
          query.trim() && found[0] && choose({ styleId: found[0].id })
        }
      />
      {found.length > 0 && (
        <ChipGroup
          label={t('style')}
          options={found.map(({ id, name }) => ({ value: id, label: name }))}
          value={styleId}
          onChange={id => choose({ styleId: id })}
        />
      )}
    </Labelled>
  );
}
