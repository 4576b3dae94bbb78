/** The one draft. It is saved as it changes, so neither leaving Create nor a restart loses it. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { newSeed } from '../music/random';
import { emptyDraft } from './draft';
import type { Draft } from './draft';

/** Goes up, with a `migrate` beside it, when a saved draft no longer fits `Draft`. */
const VERSION = 1;

/** True while the latest change could not be saved, as on a full disk. */
export const useUnsaved = create(() => false);

export const useDraft = create<Draft>()(
  persist(() => emptyDraft(newSeed()), {
    name: 'draft',
    version: VERSION,
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: name => AsyncStorage.getItem(name),
      removeItem: name => AsyncStorage.removeItem(name),
      setItem: (name, json) =>
        AsyncStorage.setItem(name, json).then(
          () => useUnsaved.setState(false),
          () => useUnsaved.setState(true),
        ),
    })),
  }),
);

export async function loadDraft(): Promise<void> {
  await useDraft.persist.rehydrate();
}

export function editDraft(
  edit: Partial<Draft> | ((draft: Draft) => Partial<Draft>),
): void {
  useDraft.setState(edit);
}

export function choose(choices: Draft['chosen']): void {
  editDraft(({ chosen }) => ({ chosen: { ...chosen, ...choices } }));
}

export function typeInto(field: keyof Draft['typed'], text: string): void {
  editDraft(({ typed }) => ({ typed: { ...typed, [field]: text } }));
}

export function replaceDraft(draft: Draft): void {
  useDraft.setState(draft, true);
}

export function discardDraft(): void {
  replaceDraft(emptyDraft(newSeed()));
}
