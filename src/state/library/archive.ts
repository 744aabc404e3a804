import { DownloadError } from '@/domain/failure';
import type { Services } from '@/domain/ports/Services';

import { indexFormat, type LibraryIndex, type SavedFile } from './formats';

export type Disk = Pick<Services, 'files' | 'keyValues' | 'clock'>;

const INDEX_KEY = 'holdup.cardIndex';
const EMPTY_INDEX: LibraryIndex = { revision: 0, setList: null, shelves: {} };

/** The stored index, less the entries whose file is missing or cut short. */
export async function readIndex(disk: Disk): Promise<LibraryIndex> {
  const stored = indexFormat.decode(await disk.keyValues.getItem(INDEX_KEY));
  if (!stored) return EMPTY_INDEX;

  const onDisk = await disk.files.list();
  const isWhole = (file: SavedFile): boolean =>
    onDisk.some(({ name, bytes }) => name === file.name && bytes === file.bytes);
  const index = {
    revision: stored.revision,
    setList: stored.setList && isWhole(stored.setList) ? stored.setList : null,
    shelves: Object.fromEntries(
      Object.entries(stored.shelves).filter(([, { file }]) => isWhole(file)),
    ),
  };
  await removeLeftovers(disk, index);
  return index;
}

/**
 * Neither platform can replace a file in one step. So the text goes under a new name and the index
 * is then switched to it: a kill at any moment leaves the old data or the new.
 */
export async function saveFile(
  disk: Disk,
  index: LibraryIndex,
  { label, text }: { label: string; text: string },
  entriesFor: (file: SavedFile) => Partial<LibraryIndex>,
): Promise<LibraryIndex> {
  let current = index;
  try {
    const revision = index.revision + 1;
    const file = await disk.files.write(`${label}.${revision}.json`, text);
    const next = { ...index, revision, ...entriesFor({ ...file, savedAt: disk.clock.now() }) };
    await disk.keyValues.setItem(INDEX_KEY, indexFormat.encode(next));
    current = next;
    return next;
  } catch (error) {
    throw new DownloadError({ reason: 'storage' }, error);
  } finally {
    await removeLeftovers(disk, current);
  }
}

/** Null for a file that cannot be read, which is then as good as missing. */
export function readFile({ files }: Disk, { name }: SavedFile): Promise<string | null> {
  return files.read(name).catch(() => null);
}

export function filesIn({ setList, shelves }: LibraryIndex): SavedFile[] {
  const cardFiles = Object.values(shelves).map(({ file }) => file);
  return setList ? [setList, ...cardFiles] : cardFiles;
}

async function removeLeftovers({ files }: Disk, index: LibraryIndex): Promise<void> {
  const inUse = filesIn(index).map(({ name }) => name);
  try {
    for (const { name } of await files.list()) {
      if (!inUse.includes(name)) await files.remove(name);
    }
  } catch {
    // A leftover does no harm, and the next launch or save tries again.
  }
}
