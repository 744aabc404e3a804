import { z } from 'zod';

import { DownloadError } from '@/domain/failure';
import { parseJson } from '@/domain/json';
import type { CardSource } from '@/domain/ports/CardSource';

import { searchPath } from './queries';
import { createRequestQueue, type Answer, type QueueOptions } from './requestQueue';

const SCRYFALL_URL = 'https://api.scryfall.com';
const MAX_PAGES = 40;

const setListSchema = z.object({ data: z.array(z.unknown()) });
const pageSchema = setListSchema.extend({
  total_cards: z.number(),
  has_more: z.boolean(),
  next_page: z.string().nullish(),
});
const noMatchSchema = z.object({ code: z.literal('not_found') });

export function userAgentFor(version: string): string {
  return `Holdup/${version}`;
}

export function createScryfallSource({
  address = SCRYFALL_URL,
  ...options
}: QueueOptions & { address?: string }): CardSource {
  const root = address.replace(/\/+$/, '');
  const request = createRequestQueue(options);

  return {
    async fetchSets(signal) {
      return readBody(await request(`${root}/sets`, signal), setListSchema).data;
    },

    async fetchCards(set, onPage, signal) {
      let url = root + searchPath(set);
      for (let number = 1; number <= MAX_PAGES; number += 1) {
        const answer = await request(url, signal);
        if (number === 1 && isNoMatch(answer)) return;

        const page = readBody(answer, pageSchema);
        onPage({ records: page.data, total: page.total_cards });
        if (!page.has_more) return;
        if (!page.next_page) throw new DownloadError({ reason: 'badAnswer' });
        if (!page.next_page.startsWith(`${root}/`))
          throw new DownloadError({ reason: 'foreignPage' });
        url = page.next_page;
      }
      throw new DownloadError({ reason: 'endlessPages' });
    },
  };
}

/** Scryfall answers a search that finds nothing with a 404 of its own. */
function isNoMatch({ status, text }: Answer): boolean {
  return status === 404 && noMatchSchema.safeParse(parseJson(text)).success;
}

function readBody<T>({ status, headers, text }: Answer, schema: z.ZodType<T>): T {
  if (status !== 200) throw new DownloadError({ reason: 'refused', status });
  if (headers.get('Content-Type')?.includes('text/html'))
    throw new DownloadError({ reason: 'signInPage' });
  const body = schema.safeParse(parseJson(text));
  if (!body.success) throw new DownloadError({ reason: 'badAnswer' }, body.error);
  return body.data;
}
