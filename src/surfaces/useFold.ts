/** Where a foldable's screen folds. Opening, closing or turning it resizes the window, so that is when to ask. */
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../navigation/servicesContext';
import type { Fold } from '../notebook/spread';
import { foldWithin } from './fold';

export function useFold(): Fold | undefined {
  const { surfaces } = useServices().platform;
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const { data: crease } = useQuery({
    queryKey: ['fold', width, height],
    queryFn: () => surfaces.findFold(),
    staleTime: 0,
  });
  return useMemo(
    () => (crease ? foldWithin(crease, left, width - right) : undefined),
    [crease, left, right, width],
  );
}
