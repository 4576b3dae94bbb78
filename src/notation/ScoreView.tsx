/** The Score tab of a song: notation or tablature, and the export of whichever is shown. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportButton } from '../exports/screens/ExportButton';
import { useFlags } from '../settings/flags';
import type { WholeSong } from '../storage/records';
import { SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { useLargeText } from '../theme/type';
import { ChipGroup } from '../ui/Chips';
import { usePageStyle } from '../ui/page';
import type { Choice } from '../ui/RadioGroup';
import { ScrollBody } from '../ui/ScrollBody';
import { Menu } from '../ui/Select';
import { ErrorState, LoadingState } from '../ui/states';
import { STAVES, type Staff } from './staff';
import { Systems } from './Systems';
import { useScroll } from './useScroll';

export function ScoreView({ song }: { song: WholeSong }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pageStyle = usePageStyle();
  const staff = useFlags(flags => flags.staff);
  const {
    data: scroll,
    dataUpdatedAt,
    error,
    refetch,
  } = useScroll(song, staff);
  const largeText = useLargeText();
  const choice: Choice<Staff> = {
    label: t('notation.shownAs'),
    options: STAVES.map(value => ({
      value,
      label: t(`notation.staves.${value}`),
    })),
    value: staff,
    onChange: value => useFlags.setState({ staff: value }),
  };
  return (
    <View style={styles.fill}>
      <View style={[pageStyle, styles.toolbar]}>
        <View style={styles.fill}>
          {largeText ? (
            <Menu {...choice} look="heading" />
          ) : (
            <ChipGroup {...choice} />
          )}
        </View>
        <ExportButton song={song} score={staff} />
      </View>
      {scroll ? (
        <Systems key={dataUpdatedAt} song={song} scroll={scroll} />
      ) : (
        <ScrollBody>
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <LoadingState label={t('notation.engraving')} />
          )}
        </ScrollBody>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  fill: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    gap: SPACE.sm,
    borderBottomWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
}));
