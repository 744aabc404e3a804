import type { IncomingMessage, ServerResponse } from 'node:http';

import { createScryfallSource } from '@/infrastructure/scryfall/scryfallSource';
import { serve, type LocalServer } from '~/scripts/lib/serve';

import { records, setRecord } from './builders';
import { fakeClock } from './phone';

type Page = { data: unknown[]; total_cards: number; has_more: boolean; next_page: string };

/** Answers a request in place of the healthy page. */
export type Fault = (response: ServerResponse, page: Page) => void;

const PAGE_COUNT = 2;
const PAGE_SIZE = 50;

export const status =
  (code: number, headers = {}): Fault =>
  (response) =>
    response.writeHead(code, headers).end('{}');

export const altered =
  (change: (page: Page) => object): Fault =>
  (response, page) =>
    response.end(JSON.stringify({ ...page, ...change(page) }));

/** Each broken record is one percent of the whole download. */
export const broken = (count: number) =>
  altered(({ data }) => ({ data: data.fill({ name: null }, 0, count) }));

export const noMatch: Fault = (response) => response.writeHead(404).end('{"code":"not_found"}');

const running: LocalServer[] = [];
afterEach(() => running.splice(0).forEach((server) => server.close()));

/** A Scryfall on this machine with two pages of 50 cards, and the real client pointed at it. */
export async function startScryfall(timeoutMs?: number) {
  const clock = fakeClock();
  const requests: { url: URL; headers: IncomingMessage['headers']; at: number }[] = [];
  const faults = new Map<number, Fault>();

  const server = await serve((request, response) => {
    const url = new URL(request.url!, server.address);
    requests.push({ url, headers: request.headers, at: clock.now() });
    if (url.pathname === '/sets') return void response.end(JSON.stringify({ data: [setRecord()] }));

    const number = Number(url.searchParams.get('page') ?? 1);
    const answer = faults.get(number) ?? altered(() => ({}));
    answer(response, {
      data: records(PAGE_SIZE),
      total_cards: PAGE_COUNT * PAGE_SIZE,
      has_more: number < PAGE_COUNT,
      next_page: `${server.address}/cards/search?page=${PAGE_COUNT}`,
    });
  });
  running.push(server);

  const { address } = server;
  const source = createScryfallSource({
    address,
    clock,
    userAgent: 'Holdup/1.2.3',
    timeoutMs,
  });
  return { address, source, clock, requests, faults };
}
