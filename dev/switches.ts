import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const SWITCH_POSITIONS = {
  downloads: ['normal', 'slow', 'failing', 'busy', 'empty', 'offline'],
  purchases: ['succeed', 'cancel', 'fail', 'no store'],
} as const;

export type Switches = {
  [Name in keyof typeof SWITCH_POSITIONS]: (typeof SWITCH_POSITIONS)[Name][number];
};

/** What the dev panel has set. It outlasts a reload, so that a cold start can be offline. */
export const switches = createStore(
  persist((): Switches => ({ downloads: 'normal', purchases: 'succeed' }), {
    name: 'dev.switches',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
