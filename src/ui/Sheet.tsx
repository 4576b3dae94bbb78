/** A titled sheet over the foot of the screen. Tapping outside it, or going back, closes it. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { Button } from './Button';
import { usePageStyle } from './page';
import { Text } from './Text';

type Props = {
  visible: boolean;
  title: string;
  closeLabel?: string;
  onClose(): void;
  children: ReactNode;
};

export function Sheet({
  visible,
  title,
  closeLabel,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const page = usePageStyle();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={styles.outside}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[page, styles.body]}
          >
            <Text type="heading" role="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={[page, styles.foot]}>
            <Button
              look="bare"
              label={closeLabel ?? t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  outside: { flexGrow: 1, minHeight: SPACE.xxl },
  sheet: {
    flexShrink: 1,
    borderTopWidth: STROKE.outline,
    borderColor: palette.ink,
    backgroundColor: palette.paper,
  },
  body: { gap: SPACE.md, paddingVertical: SPACE.lg },
  foot: {
    borderTopWidth: STROKE.hairline,
    borderColor: palette.rule,
    paddingVertical: SPACE.sm,
  },
}));
