import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '@/domain/ports/Storage';
import { environmentSchema, STANDARD } from '@/domain/sets/environment';

import type { Saver } from './saver';
import { storedFormat } from './storedFormat';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  layout: z.enum(['list', 'grid']),
  environment: environmentSchema,
  noticeAccepted: z.boolean(),
  adsRemoved: z.boolean(),
  supportPurchased: z.boolean(),
  analyticsOptOut: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

const KEY = 'holdup.settings';
const format = storedFormat(1, settingsSchema);

const DEFAULTS: Settings = {
  theme: 'system',
  layout: 'list',
  environment: STANDARD,
  noticeAccepted: false,
  adsRemoved: false,
  supportPurchased: false,
  analyticsOptOut: false,
};

export async function openSettingsStore(
  keyValues: KeyValueStore,
  saver: Saver,
): Promise<StoreApi<Settings>> {
  const stored = format.decode(await keyValues.getItem(KEY));
  const store = createStore<Settings>(() => stored ?? DEFAULTS);
  store.subscribe((settings) => saver.save(KEY, format.encode(settings)));
  return store;
}
