/** A pack's state, as screens watch it. */
import { useStore } from 'zustand';
import { useServices } from '../../navigation/servicesContext';
import type { PackId } from '../manifest';
import type { Pack } from '../packs';

export function usePack(id: PackId): Pack {
  return useStore(useServices().packs.store, packs => packs[id]);
}
