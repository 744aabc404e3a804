import { openStores, type Stores } from '@/state/stores';
import { newPhone } from '~/test/support/phone';

// What version 1 wrote, spelled out so that no change to a schema can stop it opening unnoticed.

// prettier-ignore
const pool = {
  W: 0, U: 2, B: 0, R: 0, G: 0, C: 0, flex: 0,
  WU: 1, UB: 0, BR: 0, RG: 0, GW: 0, WB: 0, UR: 0, BG: 0, RW: 0, GU: 0,
};
const environment = { kind: 'limited', setCode: 'abc' };
const settings = {
  theme: 'dark',
  layout: 'grid',
  environment,
  noticeAccepted: true,
  adsRemoved: true,
  supportPurchased: true,
  analyticsOptOut: true,
};
const session = {
  id: 'session-1',
  startedAt: '2027-01-07T19:00:00.000Z',
  environment,
  state: 'active',
  turns: [{ turnNumber: 1, pool, committedAt: '2027-01-07T19:00:00.000Z' }],
};
const set = {
  code: 'abc',
  name: 'A Set',
  setType: 'expansion',
  releasedAt: '2026-06-01',
  bonusSheets: [{ code: 'spg', releasedAt: '2026-06-01' }],
};
const card = {
  id: 'r:0',
  recordId: 'r',
  name: 'Deny',
  manaCost: '{1}{U}',
  manaValue: 2,
  cost: '{1}{U}',
  typeLine: 'Instant',
  oracleText: 'Kicker {2}\nCounter target spell.',
  stats: null,
  keywords: ['Kicker'],
  colors: ['U'],
  rarity: 'common',
  setCode: 'abc',
  setName: 'A Set',
  isBonus: false,
  standardLegal: true,
  isInstantSpeed: true,
  kind: 'counterspell',
  imageUrl: null,
  ways: [{ cost: '{1}{U}', kind: 'counterspell', condition: null, gist: 'Counter target spell.' }],
  extraCosts: [{ label: 'Kicker {2}', total: '{3}{U}' }],
  otherFaces: [],
};

let stores: Stores;

beforeAll(async () => {
  const { values, files, services } = newPhone();
  const version1 = (data: object) => JSON.stringify({ version: 1, data });
  function file(name: string, data: object) {
    files.set(name, version1(data));
    return { name, bytes: version1(data).length, savedAt: 1 };
  }
  const shelf = { file: file('set-abc.2.json', [card]), set, cardCount: 1, skipped: 0 };
  const index = { revision: 2, setList: file('sets.1.json', [set]), shelves: { 'set-abc': shelf } };

  values.set('holdup.settings', version1(settings));
  values.set('holdup.counters', version1({ pool, duals: ['WU'] }));
  values.set('holdup.session', version1(session));
  values.set('holdup.cardIndex', version1(index));
  stores = await openStores(services);
});

it('opens the settings', () => {
  expect(stores.settings.getState()).toMatchObject(settings);
});

it('opens the game', () => {
  expect(stores.game.getState()).toMatchObject({ pool, duals: ['WU'], session });
});

it('opens the set list', () => {
  expect(stores.library.store.getState().sets).toMatchObject([set]);
});

it('opens the cards', () => {
  expect(stores.library.store.getState().opened['set-abc']).toMatchObject([
    { name: 'Deny', ways: [{ cost: { generic: 1, U: 1 } }] },
  ]);
});
