import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '@/domain/ports/Storage';

export type Saver = {
  save(key: string, text: string): void;
  status: StoreApi<{ failed: boolean }>;
};

/** Saves in the background. What could not be saved is tried again with the next change. */
export function createSaver(keyValues: KeyValueStore): Saver {
  const status = createStore(() => ({ failed: false }));
  const unsaved = new Map<string, string>();
  const oneAtATime = pLimit(1);

  async function flush(): Promise<void> {
    try {
      for (const [key, text] of [...unsaved]) {
        await keyValues.setItem(key, text);
        if (unsaved.get(key) === text) unsaved.delete(key);
      }
      status.setState({ failed: false });
    } catch {
      status.setState({ failed: true });
    }
  }

  return {
    status,
    save(key, text) {
      unsaved.set(key, text);
      void oneAtATime(flush);
    },
  };
}
