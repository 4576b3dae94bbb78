/** Keeps the screen on while anything that asks for it is at work. */
import { useEffect } from 'react';
import { useServices } from '../navigation/servicesContext';

let askers = 0;

export function useKeepAwake(active: boolean): void {
  const { surfaces } = useServices().platform;
  useEffect(() => {
    if (active) {
      surfaces.keepAwake(++askers > 0);
      return () => surfaces.keepAwake(--askers > 0);
    }
  }, [active, surfaces]);
}
