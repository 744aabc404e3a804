import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import { DownloadError, failureOf } from '@/domain/failure';
import type { Services } from '@/domain/ports/Services';
import { downloadCards, type Progress } from '@/domain/sets/cardDownload';
import { environmentOf, type Environment } from '@/domain/sets/environment';
import { importSets } from '@/domain/sets/importSets';

import type { SavedFile } from './formats';
import type { Library } from './library';
import { allShelves, setOf, shelfOf } from './selectors';

/** The cards that are on their way. `total` is 0 until the first page has come. */
export type Activity = { download: (Progress & { environment: Environment }) | null };

/** Runs every download, one at a time. */
export type Updater = {
  activity: StoreApi<Activity>;
  /** Opens an environment, downloading it first if it is not on the phone. */
  obtain(environment: Environment): Promise<void>;
  obtainSetList(): Promise<void>;
  updateEverything(): Promise<void>;
  /** Refreshes the set list and one environment if they are over a day old. Never rejects. */
  refreshQuietly(environment: Environment): Promise<void>;
};

type Collaborators = Pick<Services, 'cardSource' | 'clock' | 'pictures'> & {
  isOnline: () => boolean;
};

/** These say nothing about the other environments, which are still worth updating. */
const FAULTS_OF_ONE_POOL = ['noCards', 'corrupt'];
const DAY_MS = 24 * 60 * 60 * 1000;

export function createUpdater(
  library: Library,
  { cardSource, clock, pictures, isOnline }: Collaborators,
): Updater {
  const activity = createStore<Activity>(() => ({ download: null }));
  const stored = library.store.getState;
  const oneAtATime = pLimit(1);
  let quietWork = new AbortController();

  /** What the player asked for never waits behind a quiet refresh on a poor connection. */
  async function forPlayer(job: () => Promise<void>): Promise<void> {
    if (!isOnline()) throw new DownloadError({ reason: 'offline' });
    quietWork.abort();
    quietWork = new AbortController();
    await oneAtATime(job);
  }

  async function updateSetList(signal?: AbortSignal): Promise<void> {
    await library.saveSets(importSets(await cardSource.fetchSets(signal)));
  }

  async function updateCards(environment: Environment, signal?: AbortSignal): Promise<void> {
    if (environment.kind === 'limited' && !setOf(stored(), environment))
      await updateSetList(signal);
    const set = setOf(stored(), environment);
    if (environment.kind === 'limited' && !set) throw new DownloadError({ reason: 'noCards' });

    const onProgress = (progress: Progress): void =>
      activity.setState({ download: { environment, ...progress } });
    try {
      onProgress({ loaded: 0, total: 0 });
      const download = await downloadCards(cardSource, set, { onProgress, signal });
      // A set gains cards but never loses them all, so this answer is a fault at the other end.
      if (download.cards.length === 0 && shelfOf(stored(), environment)?.cardCount) {
        throw new DownloadError({ reason: 'noCards' });
      }
      await library.saveCards(set, download);
      if (set) pictures.prefetch(download.cards.flatMap(({ imageUrl }) => imageUrl ?? []));
    } finally {
      activity.setState({ download: null });
    }
  }

  async function updateEverything(): Promise<void> {
    await updateSetList();
    const setbacks: unknown[] = [];
    for (const { set } of allShelves(stored())) {
      await updateCards(environmentOf(set)).catch((error) => {
        if (!FAULTS_OF_ONE_POOL.includes(failureOf(error).reason)) throw error;
        setbacks.push(error);
      });
    }
    if (setbacks.length > 0) throw setbacks[0];
  }

  function isStale(file: SavedFile | null | undefined): boolean {
    return !file || Math.abs(clock.now() - file.savedAt) > DAY_MS;
  }

  return {
    activity,

    async obtain(environment) {
      if (await library.open(environment)) return;
      await forPlayer(async () => {
        if (!shelfOf(stored(), environment)) await updateCards(environment);
      });
    },

    obtainSetList: () =>
      forPlayer(async () => {
        if (!stored().index.setList) await updateSetList();
      }),

    updateEverything: () => forPlayer(updateEverything),

    async refreshQuietly(environment) {
      const { signal } = quietWork;
      await Promise.allSettled([
        oneAtATime(async () => {
          if (!signal.aborted && isStale(stored().index.setList)) await updateSetList(signal);
        }),
        oneAtATime(async () => {
          const shelf = shelfOf(stored(), environment);
          if (!signal.aborted && shelf && isStale(shelf.file))
            await updateCards(environment, signal);
        }),
      ]);
    },
  };
}
