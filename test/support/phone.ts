import { DownloadError, type Failure } from '@/domain/failure';
import type { Services } from '@/domain/ports/Services';
import { STANDARD, type Environment } from '@/domain/sets/environment';
import { openStores } from '@/state/stores';
import { sampleSource } from '~/dev/samples/sampleSource';
import { createFakeBilling } from '~/dev/standIns/fakeBilling';
import { memoryFiles, memoryKeyValues } from '~/scripts/lib/memoryStorage';

export const HOUR = 60 * 60 * 1000;

export function limited(setCode: string): Environment {
  return { kind: 'limited', setCode };
}

/** Time passes only when something sleeps, or a test moves it on. */
export function fakeClock() {
  let time = Date.now();
  const advance = (milliseconds: number) => void (time += milliseconds);
  return { now: () => time, sleep: async (milliseconds: number) => advance(milliseconds), advance };
}

/** A phone with the sample cards in reach. What it stores outlasts any one launch. */
export function newPhone(overrides: Partial<Services> = {}) {
  const values = new Map<string, string>();
  const files = new Map<string, string>();
  const clock = fakeClock();
  const listeners = new Set<(online: boolean) => void>();
  let isOnline = true;
  const storeDecides = jest.fn().mockResolvedValue('succeed');
  const cardSource = {
    fetchSets: jest.fn(sampleSource.fetchSets),
    fetchCards: jest.fn(sampleSource.fetchCards),
  };
  const letSleep = jest.fn();

  const services: Services = {
    version: '1.2.3',
    cardSource,
    keyValues: memoryKeyValues(values),
    files: memoryFiles(files),
    clock,
    network: {
      watch(listener) {
        listeners.add(listener);
        listener(isOnline);
      },
    },
    haptics: { light: jest.fn(), soft: jest.fn() },
    display: { keepAwake: jest.fn(() => letSleep) },
    pictures: { headers: { 'User-Agent': 'Holdup/1.2.3' }, prefetch: jest.fn() },
    billing: createFakeBilling(memoryKeyValues(), storeDecides),
    ads: { showBanner: jest.fn(() => null) },
    ...overrides,
  };

  return {
    services,
    values,
    files,
    clock,
    cardSource,
    storeDecides,
    letSleep,
    setOnline(online: boolean) {
      isOnline = online;
      listeners.forEach((listener) => listener(online));
    },
    failNextDownload(failure: Failure) {
      cardSource.fetchCards.mockRejectedValueOnce(new DownloadError(failure));
    },
    /** Stops the next download after its first page, until the returned function is called. */
    holdNextDownload() {
      let release = () => {};
      const released = new Promise<void>((resolve) => (release = resolve));
      cardSource.fetchCards.mockImplementationOnce(async (set, onPage, signal) => {
        const pages: Parameters<typeof onPage>[0][] = [];
        await sampleSource.fetchCards(set, (page) => pages.push(page));
        onPage(pages[0]);
        signal?.addEventListener('abort', release);
        await released;
        if (signal?.aborted) throw new DownloadError({ reason: 'unreachable' });
        pages.slice(1).forEach(onPage);
      });
      return release;
    },
    uninstall() {
      values.clear();
      files.clear();
    },
  };
}

export type Phone = ReturnType<typeof newPhone>;

/** A phone that is past First Launch, with Standard, the set list and these sets downloaded. */
export async function setUpPhone(setCodes: string[] = [], overrides: Partial<Services> = {}) {
  const phone = newPhone(overrides);
  const { settings, updater } = await openStores(phone.services);
  settings.setState({ noticeAccepted: true });
  await updater.obtainSetList();
  for (const environment of [STANDARD, ...setCodes.map(limited)]) await updater.obtain(environment);
  phone.cardSource.fetchSets.mockClear();
  phone.cardSource.fetchCards.mockClear();
  return phone;
}

/** Lets background saves finish. */
export function settle() {
  return new Promise((resolve) => setImmediate(resolve));
}
