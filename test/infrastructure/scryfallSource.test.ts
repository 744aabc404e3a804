import { downloadCards } from '@/domain/sets/cardDownload';
import { draftSet } from '~/test/support/builders';
import { noMatch, startScryfall, status } from '~/test/support/fakeScryfall';

let scryfall: Awaited<ReturnType<typeof startScryfall>>;
beforeEach(async () => {
  scryfall = await startScryfall();
});

const downloadStandard = () => downloadCards(scryfall.source, null);

it('names the app and asks for JSON', async () => {
  await scryfall.source.fetchSets();
  expect(scryfall.requests[0].headers).toMatchObject({
    'user-agent': 'Holdup/1.2.3',
    accept: 'application/json',
  });
});

it('follows the pages, reporting progress after each', async () => {
  const onProgress = jest.fn();
  await downloadCards(scryfall.source, null, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([
    { loaded: 50, total: 100 },
    { loaded: 100, total: 100 },
  ]);
});

it('sends requests a second apart, whoever asks', async () => {
  await Promise.all([downloadStandard(), scryfall.source.fetchSets()]);
  const start = scryfall.requests[0].at;
  expect(scryfall.requests.map(({ at }) => at - start)).toEqual([0, 1000, 2000]);
});

it('searches every printing of a set and its bonus sheets', async () => {
  const bonusSheets = [
    { code: 'bon' },
    { code: 'spg', releasedAt: '2026-06-01' },
    { code: 'mar', numbers: { from: 1, to: 40 } },
  ];
  await downloadCards(scryfall.source, draftSet({ bonusSheets }));
  expect(Object.fromEntries(scryfall.requests[0].url.searchParams)).toEqual({
    q: expect.stringContaining(
      '(e:abc or e:bon or (e:spg date=2026-06-01) or (e:mar cn>=1 cn<=40)) (t:instant or',
    ),
    unique: 'prints',
  });
});

describe('no match', () => {
  it('is an empty pool for a set', async () => {
    scryfall.faults.set(1, noMatch);
    expect(await downloadCards(scryfall.source, draftSet())).toEqual({ cards: [], skipped: 0 });
  });

  it('is a failure for Standard', async () => {
    scryfall.faults.set(1, noMatch);
    await expect(downloadStandard()).rejects.toThrow('noCards');
  });

  it('is a failure on a later page', async () => {
    scryfall.faults.set(2, noMatch);
    await expect(downloadCards(scryfall.source, draftSet())).rejects.toThrow('refused');
  });

  it('is not what a 404 from something other than Scryfall means', async () => {
    scryfall.faults.set(1, status(404));
    await expect(downloadCards(scryfall.source, draftSet())).rejects.toThrow('refused');
  });
});

describe('after a 429', () => {
  async function getLockedOut(retryAfter: number) {
    scryfall.faults.set(1, status(429, { 'Retry-After': retryAfter }));
    const { failure } = await downloadStandard().catch((error) => error);
    scryfall.faults.clear();
    return failure.retryAt - scryfall.clock.now();
  }

  it('waits a minute, though Retry-After says less', async () => {
    expect(await getLockedOut(10)).toBe(60_000);
  });

  it('waits longer if Retry-After says so', async () => {
    expect(await getLockedOut(90)).toBe(90_000);
  });

  it('sends nothing during the wait', async () => {
    scryfall.clock.advance((await getLockedOut(10)) - 1);
    await expect(scryfall.source.fetchSets()).rejects.toThrow('rateLimited');
    expect(scryfall.requests).toHaveLength(1);
  });

  it('downloads again once the wait is over', async () => {
    scryfall.clock.advance(await getLockedOut(10));
    expect((await downloadStandard()).cards).toHaveLength(100);
  });
});
