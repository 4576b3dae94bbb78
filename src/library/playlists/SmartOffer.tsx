/** Offers the smart playlists on Home, until it is answered either way. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSignalOn } from '../../learning/queries';
import { useFlags } from '../../settings/flags';
import { SPACE, STROKE } from '../../theme/measures';
import { themedStyles } from '../../theme/palette';
import { Button } from '../../ui/Button';
import { SideBySide } from '../../ui/SideBySide';
import { Text } from '../../ui/Text';
import { Failure } from '../Failure';
import { useLibraryChange } from '../queries';
import { SUGGESTED, switchSuggested } from './suggested';

export function withdrawOffer(): void {
  useFlags.setState({ smartPlaylistsOffered: true });
}

export function SmartOffer(): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'playlists.smart' });
  const styles = useStyles();
  const answered = useFlags(flags => flags.smartPlaylistsOffered);
  const listensOn = useSignalOn('listen');
  const adding = useLibraryChange(async ({ playlists }) => {
    for (const suggested of SUGGESTED) {
      await switchSuggested(playlists, suggested, true);
    }
    withdrawOffer();
  });
  if (answered || !listensOn) {
    return null;
  }
  return (
    <View style={styles.offer}>
      <Text type="caps" role="heading">
        {t('offer')}
      </Text>
      <Text type="note" tone="secondary">
        {t('offerDetail')}
      </Text>
      <Failure error={adding.error} />
      <SideBySide>
        <Button label={t('accept')} onPress={adding.mutate} />
        <Button look="bare" label={t('decline')} onPress={withdrawOffer} />
      </SideBySide>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  offer: {
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
  },
}));
