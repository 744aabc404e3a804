import { DownloadError } from '@/domain/failure';
import type { CardPage, CardSource } from '@/domain/ports/CardSource';
import type { Clock, Network } from '@/domain/ports/Device';

import { switches } from '../switches';

const SLOW_PAGE_MS = 2500;
const BUSY_MS = 6000;

/** The network, which is also offline while the dev panel says so. */
export function switchedNetwork(network: Network): Network {
  return {
    watch(listener) {
      let isConnected = true;
      const report = (): void =>
        listener(isConnected && switches.getState().downloads !== 'offline');
      switches.subscribe(report);
      network.watch((online) => {
        isConnected = online;
        report();
      });
    },
  };
}

/** A card source that is slow, fails or finds nothing while the dev panel says so. */
export function switchedSource(source: CardSource, clock: Clock): CardSource {
  async function obeySwitch(signal?: AbortSignal): Promise<void> {
    if (switches.getState().downloads === 'slow') await clock.sleep(SLOW_PAGE_MS);
    const { downloads } = switches.getState();
    if (downloads === 'failing') throw new DownloadError({ reason: 'refused', status: 500 });
    if (downloads === 'busy')
      throw new DownloadError({ reason: 'rateLimited', retryAt: clock.now() + BUSY_MS });
    if (downloads === 'offline' || signal?.aborted)
      throw new DownloadError({ reason: 'unreachable' });
  }

  return {
    async fetchSets(signal) {
      await obeySwitch(signal);
      return source.fetchSets(signal);
    },

    async fetchCards(set, onPage, signal) {
      await obeySwitch(signal);
      if (switches.getState().downloads === 'empty') return;
      if (switches.getState().downloads !== 'slow') return source.fetchCards(set, onPage, signal);

      const pages: CardPage[] = [];
      await source.fetchCards(set, (page) => pages.push(page), signal);
      for (const page of pages) {
        onPage(page);
        await obeySwitch(signal);
      }
    },
  };
}
