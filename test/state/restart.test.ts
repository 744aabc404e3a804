import { EMPTY_POOL } from '@/domain/mana/pool';
import { adjust, nextTurn, toggleDual } from '@/domain/session/game';
import { activeTurns } from '@/domain/session/session';
import { STANDARD } from '@/domain/sets/environment';
import { openStores, type Stores } from '@/state/stores';
import { pool } from '~/test/support/builders';
import { limited, settle, setUpPhone, type Phone } from '~/test/support/phone';

const MID_GAME = {
  pool: pool('WU'),
  duals: ['WU'],
  turns: 1,
  layout: 'grid',
  environment: limited('efc'),
};

let phone: Phone;
let stores: Stores;

beforeEach(async () => {
  phone = await setUpPhone(['efc']);
  stores = await openStores(phone.services);
  stores.game.setState((game) => nextTurn(toggleDual(game, 'WU'), STANDARD, phone.clock.now()));
  stores.settings.setState({ layout: 'grid', environment: limited('efc') });
  await settle();
});

async function afterRestart() {
  const { game, settings } = await openStores(phone.services);
  const { pool, duals, session } = game.getState();
  const { layout, environment } = settings.getState();
  return { pool, duals, turns: activeTurns(session).length, layout, environment };
}

it('keeps the counters, turns, environment and layout', async () => {
  expect(await afterRestart()).toEqual(MID_GAME);
});

describe.each(['{"version":1,"da', '{"version":1,"data":{"pool":"lots"}}'])(
  'when a stored part reads %s',
  (text) => {
    it.each([
      ['holdup.settings', { layout: 'list', environment: STANDARD }],
      ['holdup.counters', { pool: EMPTY_POOL, duals: [] }],
      ['holdup.session', { turns: 0 }],
    ])('only %s starts afresh', async (key, fresh) => {
      phone.values.set(key, text);
      expect(await afterRestart()).toEqual({ ...MID_GAME, ...fresh });
    });
  },
);

it('saves a turn that could not be saved, along with the next change', async () => {
  const setItem = jest
    .spyOn(phone.services.keyValues, 'setItem')
    .mockRejectedValue(new Error('Full'));
  stores.game.setState((game) => nextTurn(game, STANDARD, phone.clock.now()));
  await settle();
  setItem.mockRestore();

  stores.game.setState((game) => adjust(game, 'U', 1));
  await settle();

  expect((await afterRestart()).turns).toBe(2);
});
