/** Takes over Android's back button or gesture while the screen is in front. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export function useSystemBack(onBack: () => void): void {
  const focused = useIsFocused();
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (focused && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          handle();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [focused]);
}
