import { readFileSync } from 'node:fs';

import { inChunksOf } from '@/domain/chunks';

import { serve, type LocalServer } from './serve';

/** About as many as Scryfall has on offer. */
const SETS = Array.from({ length: 180 }, (_, number) => ({
  code: `s${number}`,
  name: `Draft set ${number}`,
  set_type: 'expansion',
  released_at: '2026-01-01',
  card_count: 1,
}));

/** Just enough of Scryfall for the screen benchmark: these records, a set list and one picture. */
export function serveRecords(records: unknown[], port: number): Promise<LocalServer> {
  const origin = `http://127.0.0.1:${port}`;
  const picture = readFileSync('src/assets/logo.png');
  // Large pages, since ten times Standard would pass the client's limit of 40.
  const pages = inChunksOf(1000, records);

  return serve((request, response) => {
    const url = new URL(request.url ?? '/', origin);
    response
      .setHeader('Access-Control-Allow-Origin', '*')
      .setHeader('Access-Control-Allow-Headers', '*');
    if (url.pathname === '/sets') return response.end(JSON.stringify({ data: SETS }));
    if (url.pathname !== '/cards/search')
      return response.setHeader('Cache-Control', 'max-age=3600').end(picture);

    const page = Number(url.searchParams.get('page'));
    const body = {
      data: pages[page],
      total_cards: records.length,
      has_more: page + 1 < pages.length,
      next_page: `${origin}/cards/search?page=${page + 1}`,
    };
    return response.end(JSON.stringify(body).replaceAll('https://cards.scryfall.io', origin));
  }, port);
}
