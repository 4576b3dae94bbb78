/** Tells when the window is turned. A window that is simply wide, as on a desk, has not been. */
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

export function useTurning(onTurn: (toLandscape: boolean) => void): void {
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  const before = useRef(landscape);
  const turned = useEffectEvent(onTurn);
  useEffect(() => {
    if (landscape !== before.current) {
      before.current = landscape;
      turned(landscape);
    }
  }, [landscape]);
}
