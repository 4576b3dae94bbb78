/** Turns a number that arrives in jumps into one that glides. */
import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { FOLLOW } from './timing';

export function useEased(target: number): SharedValue<number> {
  const eased = useSharedValue(target);
  useEffect(() => {
    eased.value = withTiming(target, FOLLOW);
  }, [eased, target]);
  return eased;
}
