/** The frame of every screen: a bar, a body and a fixed footer, clear of the system's bars and the keyboard. */
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE, STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { usePageStyle } from './page';

type Props = { bar?: ReactNode; footer?: ReactNode; children: ReactNode };

export function Screen({ bar, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const page = usePageStyle();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {bar}
        <View style={styles.fill}>{children}</View>
        {footer && (
          <View style={styles.footer}>
            <View style={[page, styles.actions]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.paper },
  fill: { flex: 1 },
  footer: { borderTopWidth: STROKE.hairline, borderColor: palette.rule },
  actions: { gap: SPACE.sm, paddingVertical: SPACE.md },
}));
