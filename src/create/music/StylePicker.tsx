/** The style field: suggestions until the user searches, and the whole catalogue in a sheet. */
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AudibleChoices,
  type AudibleOption,
} from '../../audition/AudibleChoices';
import { styleExcerpt } from '../../audition/excerpts';
import { useUsual } from '../../learning/queries';
import { styleName } from '../../library/styleName';
import { STYLES } from '../../music/styles/catalogue';
import type { Style } from '../../music/styles/style';
import { Button } from '../../ui/Button';
import { Input } from '../../ui/Input';
import { Labelled } from '../../ui/Labelled';
import { Sheet } from '../../ui/Sheet';
import type { Brief } from '../../writing/brief';
import { choose } from '../draftStore';
import { namedFamilies, suggestStyles } from './findStyles';
import { MAX_QUERY_LENGTH, searchStyles } from './searchStyles';

export function StylePicker({ brief }: { brief: Brief }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [browsing, setBrowsing] = useState(false);
  const usual = useUsual('style');
  const searching = query.trim() !== '';
  const shown = searching
    ? searchStyles(query, usual)
    : suggestStyles(brief, usual);
  const kept = t(
    shown.length > 0 ? 'create.music.styleKept' : 'create.music.noStyle',
    { style: styleName(brief.styleId) },
  );
  const allStyles = t('audition.allStyles', { total: STYLES.length });
  const optionsOf = (styles: readonly Style[]): AudibleOption[] =>
    styles.map(({ id, name, about }) => ({
      value: id,
      label: name,
      about: usual.includes(id) ? t('create.music.usual', { about }) : about,
      excerpt: styleExcerpt(id, brief),
    }));
  return (
    <Labelled
      label={t('create.music.style')}
      hint={shown.some(({ id }) => id === brief.styleId) ? undefined : kept}
    >
      <Input
        role="searchbox"
        label={t('create.music.searchStyles')}
        placeholder={t('create.music.search')}
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() =>
          searching && shown[0] && choose({ styleId: shown[0].id })
        }
      />
      {shown.length > 0 && (
        <AudibleChoices
          label={t('create.music.style')}
          options={optionsOf(shown)}
          value={brief.styleId}
          onChange={styleId => choose({ styleId })}
        />
      )}
      <Button label={allStyles} onPress={() => setBrowsing(true)} />
      <Sheet
        visible={browsing}
        title={allStyles}
        onClose={() => setBrowsing(false)}
      >
        {namedFamilies().map(({ name, styles }) => (
          <Labelled key={name} label={name}>
            <AudibleChoices
              label={name}
              options={optionsOf(styles)}
              value={brief.styleId}
              onChange={styleId => {
                choose({ styleId });
                setQuery('');
                setBrowsing(false);
              }}
            />
          </Labelled>
        ))}
      </Sheet>
    </Labelled>
  );
}
