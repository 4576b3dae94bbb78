/** The box that searches the library as it is typed in. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../search/search';
import { CORNER, SIZE, SPACE, STROKE } from '../../theme/measures';
import { themedStyles, usePalette } from '../../theme/palette';
import { TYPE, useLargeText } from '../../theme/type';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';

type Props = { query: string; onChange(query: string): void };

export function SearchBar({ query, onChange }: Props): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'library.search' });
  const styles = useStyles();
  const palette = usePalette();
  const largeText = useLargeText();
  return (
    <View>
      <TextInput
        role="searchbox"
        aria-label={t('label')}
        value={query}
        onChangeText={onChange}
        placeholder={t(largeText ? 'label' : 'placeholder')}
        placeholderTextColor={palette.tertiary}
        cursorColor={palette.ink}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={TYPE.body.maxScale}
        style={[TYPE.body.style, styles.box]}
      />
      <View style={[styles.end, styles.glass]}>
        <Icon name="search" tone="secondary" />
      </View>
      {query !== '' && (
        <View style={[styles.end, styles.clear]}>
          <IconButton
            icon="close"
            label={t('clear')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    minHeight: SIZE.target,
    paddingHorizontal: SIZE.target,
    paddingVertical: SPACE.sm,
    borderWidth: STROKE.outline,
    borderRadius: CORNER,
    borderColor: palette.tertiary,
    color: palette.ink,
    outlineColor: palette.ink,
  },
  end: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  glass: { left: 0, pointerEvents: 'none' },
  clear: { right: 0 },
}));
