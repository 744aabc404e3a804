import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/domain/ports/Storage';

function folder(): Directory {
  const directory = new Directory(Paths.document, 'cards');
  directory.create({ idempotent: true });
  return directory;
}

export const cardFiles: FileStore = {
  list: async () =>
    folder()
      .list()
      .map(({ name, size }) => ({ name, bytes: size ?? 0 })),
  read: async (name) => new File(folder(), name).text(),
  async write(name, text) {
    const file = new File(folder(), name);
    file.write(text);
    return { name, bytes: file.size };
  },
  remove: async (name) => new File(folder(), name).delete(),
};
