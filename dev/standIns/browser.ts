import { del, entries, get, set } from 'idb-keyval';

import type { Network } from '@/domain/ports/Device';
import type { Services } from '@/domain/ports/Services';
import type { FileStore } from '@/domain/ports/Storage';

const files: FileStore = {
  list: async () =>
    (await entries<string, Uint8Array>()).map(([name, content]) => ({
      name,
      bytes: content.length,
    })),
  read: async (name) => new TextDecoder().decode(await get<Uint8Array>(name)),
  async write(name, text) {
    const content = new TextEncoder().encode(text);
    await set(name, content);
    return { name, bytes: content.length };
  },
  remove: (name) => del(name),
};

const network: Network = {
  watch(listener) {
    const report = (): void => listener(navigator.onLine);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
  },
};

const nothing = (): void => {};

export const browserStandIns = {
  files,
  network,
  haptics: { light: nothing, soft: nothing },
  display: { keepAwake: () => nothing },
  // A browser sends its own User-Agent and keeps its own cache.
  pictures: { prefetch: nothing },
} satisfies Partial<Services>;
