import { adjust } from '@/domain/session/game';
import { STANDARD } from '@/domain/sets/environment';
import { summarise } from '@/state/library/selectors';
import { openStores, type Stores } from '@/state/stores';
import {
  altered,
  broken,
  noMatch,
  startScryfall,
  status,
  type Fault,
} from '~/test/support/fakeScryfall';
import { limited, HOUR, settle, setUpPhone } from '~/test/support/phone';

const FAULTS: [string, string, Fault][] = [
  ['a dropped connection', 'unreachable', (response) => response.destroy()],
  ['no answer', 'timeout', () => {}],
  ['an answer that never ends', 'timeout', (response) => response.write('{"data":[')],
  ['half a body', 'badAnswer', (response) => response.end('{"data":[{"name":')],
  [
    'a Wi-Fi sign-in page',
    'signInPage',
    (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Sign in</h1>'),
  ],
  ['a 500', 'refused', status(500)],
  ['a 429', 'rateLimited', status(429)],
  ['6% corrupt records', 'corrupt', broken(6)],
  [
    'a next page on another host',
    'foreignPage',
    altered(() => ({ has_more: true, next_page: 'https://elsewhere.invalid/cards' })),
  ],
  ['more pages but no address', 'badAnswer', altered(() => ({ has_more: true, next_page: null }))],
];

async function midGame(setCodes: string[] = [], timeoutMs?: number) {
  const scryfall = await startScryfall(timeoutMs);
  const phone = await setUpPhone(setCodes, { cardSource: scryfall.source });
  const stores = await openStores(phone.services);
  stores.game.setState((game) => adjust(game, 'U', 1));
  await settle();
  return { scryfall, phone, ...stores };
}

function cardsAndPool({ library, game }: Stores) {
  return { cards: library.store.getState().opened, pool: game.getState().pool };
}

describe.each([1, 2])('on page %i of an update', (page) => {
  describe.each(FAULTS)('%s', (_, reason, fault) => {
    const timeoutMs = reason === 'timeout' ? 500 : undefined;

    it(`fails as "${reason}"`, async () => {
      const { scryfall, updater } = await midGame([], timeoutMs);
      scryfall.faults.set(page, fault);
      await expect(updater.updateEverything()).rejects.toMatchObject({ failure: { reason } });
    });

    it('leaves the cards and the game as they were', async () => {
      const { scryfall, phone, ...stores } = await midGame([], timeoutMs);
      const before = cardsAndPool(stores);
      scryfall.faults.set(page, fault);
      await Promise.allSettled([stores.updater.updateEverything()]);
      expect([stores, await openStores(phone.services)].map(cardsAndPool)).toEqual([
        before,
        before,
      ]);
    });
  });

  it('4% corrupt records are skipped and counted', async () => {
    const { scryfall, library, updater } = await midGame();
    scryfall.faults.set(page, broken(4));
    await updater.updateEverything();
    expect(library.store.getState().opened.standard).toHaveLength(96);
    expect(summarise(library.store.getState(), STANDARD).skipped).toBe(4);
  });

  it('records with only the new image keys keep their pictures', async () => {
    const { scryfall, library, updater } = await midGame();
    const image_uris = { grid: 'grid.webp', jpeg: 'card.jpg' };
    scryfall.faults.set(
      page,
      altered(({ data }) => ({ data: data.map((record) => ({ ...record!, image_uris })) })),
    );
    await updater.updateEverything();
    expect(
      library.store.getState().opened.standard?.filter(({ imageUrl }) => imageUrl),
    ).toHaveLength(50);
  });
});

it('rejects a download that ends well short of its total', async () => {
  const { scryfall, updater } = await midGame();
  scryfall.faults.set(
    1,
    altered(() => ({ has_more: false })),
  );
  await expect(updater.updateEverything()).rejects.toThrow('corrupt');
});

it('stops paging that never ends at 40 pages', async () => {
  const { source, faults, requests } = await startScryfall();
  faults.set(
    2,
    altered(() => ({ has_more: true })),
  );
  await expect(source.fetchCards(null, () => {})).rejects.toThrow('endlessPages');
  expect(requests).toHaveLength(40);
});

it('does not replace a set’s cards with none', async () => {
  const { scryfall, phone, library, updater } = await midGame(['abc']);
  scryfall.faults.set(1, noMatch);
  phone.clock.advance(25 * HOUR);
  await updater.refreshQuietly(limited('abc'));
  expect(library.store.getState().index.shelves['set-abc'].cardCount).toBe(100);
});
