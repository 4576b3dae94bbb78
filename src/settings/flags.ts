/** The small choices that outlast a launch. Losing one costs nothing, so a failed save is passed over. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Routes } from '../navigation/routes';
import type { Sort } from '../storage/listing';

export type Flags = {
  songTab: 'lyrics' | 'score';
  staff: 'notation' | 'tablature';
  librarySort: Sort;
  smartPlaylistsOffered: boolean;
  /** Storage offers to compress the songs older than this. */
  compressAfterDays: number;
  /** The screens that were open over Home, from the lowest up. */
  openScreens: { name: string; params?: Partial<Routes['Song']> }[];
};

export const useFlags = create<Flags>()(
  persist(
    (): Flags => ({
      songTab: 'lyrics',
      staff: 'notation',
      librarySort: 'date',
      smartPlaylistsOffered: false,
      compressAfterDays: 90,
      openScreens: [],
    }),
    {
      name: 'flags',
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: name => AsyncStorage.getItem(name),
        removeItem: name => AsyncStorage.removeItem(name),
        setItem: (name, json) =>
          AsyncStorage.setItem(name, json).catch(() => {}),
      })),
    },
  ),
);
