import { createStore, type StoreApi } from 'zustand';

import type { Card } from '@/domain/cards/card';
import type { CardDownload } from '@/domain/sets/cardDownload';
import type { DraftSet } from '@/domain/sets/draftSet';
import { environmentOf, keyOf, type Environment } from '@/domain/sets/environment';

import { readFile, readIndex, saveFile, type Disk } from './archive';
import { cardsFormat, setListFormat, type LibraryIndex } from './formats';
import { shelfOf } from './selectors';

export type LibraryState = {
  index: LibraryIndex;
  sets: DraftSet[];
  /** The cards in memory, by environment key. */
  opened: Partial<Record<string, Card[]>>;
};

/** The card data on this phone. */
export type Library = {
  store: StoreApi<LibraryState>;
  /** Brings an environment's cards into memory. False means that they need downloading. */
  open(environment: Environment): Promise<boolean>;
  /** Saves must not overlap. The updater runs them one at a time. */
  saveCards(set: DraftSet | null, download: CardDownload): Promise<void>;
  saveSets(sets: DraftSet[]): Promise<void>;
};

export async function openLibrary(disk: Disk): Promise<Library> {
  const stored = await readIndex(disk);
  const storedSets = stored.setList && setListFormat.decode(await readFile(disk, stored.setList));
  const store = createStore<LibraryState>(() => ({
    index: storedSets ? stored : { ...stored, setList: null },
    sets: storedSets ?? [],
    opened: {},
  }));

  async function open(environment: Environment): Promise<boolean> {
    const key = keyOf(environment);
    const shelf = shelfOf(store.getState(), environment);
    if (!shelf) return false;
    if (store.getState().opened[key]) return true;

    const cards = cardsFormat.decode(await readFile(disk, shelf.file));
    const { index, opened } = store.getState();
    // An update may have replaced the file while it was being read.
    if (opened[key]) return true;
    if (cards) {
      store.setState({ opened: { ...opened, [key]: cards } });
    } else {
      const { [key]: damaged, ...shelves } = index.shelves;
      store.setState({ index: { ...index, shelves } });
    }
    return cards !== null;
  }

  async function saveCards(set: DraftSet | null, { cards, skipped }: CardDownload): Promise<void> {
    const key = keyOf(environmentOf(set));
    const before = store.getState().index;
    const content = { label: key, text: cardsFormat.encode(cards) };
    const index = await saveFile(disk, before, content, (file) => ({
      shelves: { ...before.shelves, [key]: { file, set, cardCount: cards.length, skipped } },
    }));
    store.setState(({ opened }) => ({ index, opened: { ...opened, [key]: cards } }));
  }

  async function saveSets(sets: DraftSet[]): Promise<void> {
    const content = { label: 'sets', text: setListFormat.encode(sets) };
    const index = await saveFile(disk, store.getState().index, content, (setList) => ({ setList }));
    store.setState({ index, sets });
  }

  return { store, open, saveCards, saveSets };
}
