import { createStore, type StoreApi } from 'zustand';

import type { Services } from '@/domain/ports/Services';
import type { Game } from '@/domain/session/game';

import { openGameStore } from './gameStore';
import { openLibrary, type Library } from './library/library';
import { createUpdater, type Updater } from './library/updater';
import { createSaver, type Saver } from './saver';
import { openSettingsStore, type Settings } from './settingsStore';

export type Stores = {
  settings: StoreApi<Settings>;
  game: StoreApi<Game>;
  connection: StoreApi<{ online: boolean }>;
  /** By address, so that a card that moves across the grid does not blink back to text. */
  loadedPictures: StoreApi<Partial<Record<string, boolean>>>;
  saver: Saver;
  library: Library;
  updater: Updater;
};

/**
 * Reads all that the first screen needs, without the network. A garbled value starts afresh, but
 * storage that will not answer rejects: starting afresh would overwrite what may still be whole.
 */
export async function openStores(services: Services): Promise<Stores> {
  const saver = createSaver(services.keyValues);
  const [settings, game, library] = await Promise.all([
    openSettingsStore(services.keyValues, saver),
    openGameStore(services.keyValues, saver),
    openLibrary(services),
  ]);
  await library.open(settings.getState().environment);

  const connection = createStore(() => ({ online: true }));
  services.network.watch((online) => connection.setState({ online }));
  const updater = createUpdater(library, {
    ...services,
    isOnline: () => connection.getState().online,
  });
  const loadedPictures = createStore(() => ({}));
  return { settings, game, connection, loadedPictures, saver, library, updater };
}
