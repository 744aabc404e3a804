import type { FileStore, KeyValueStore, StoredFile } from '@/domain/ports/Storage';

// Storage that lasts as long as the process, for the tests and the benchmark.

export function memoryKeyValues(values = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

export function memoryFiles(texts = new Map<string, string>()): FileStore {
  const describe = (name: string): StoredFile => ({
    name,
    bytes: Buffer.byteLength(texts.get(name) ?? ''),
  });
  return {
    list: async () => [...texts.keys()].map(describe),
    read: async (name) => texts.get(name) ?? Promise.reject(new Error(`No file is named ${name}.`)),
    async write(name, text) {
      texts.set(name, text);
      return describe(name);
    },
    remove: async (name) => void texts.delete(name),
  };
}
