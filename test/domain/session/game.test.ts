import { EMPTY_POOL } from '@/domain/mana/pool';
import {
  adjust,
  clear,
  endSession,
  NEW_GAME,
  nextTurn,
  toggleDual,
  undo,
  type Game,
} from '@/domain/session/game';
import { activeTurns, castableIds } from '@/domain/session/session';
import { STANDARD } from '@/domain/sets/environment';
import { instant, pool, turns } from '~/test/support/builders';

const NOW = Date.parse('2027-01-07T19:00:00Z');

const withMana = (mana: string): Game => ({ ...NEW_GAME, pool: pool(mana) });
const pass = (game: Game) => nextTurn(game, STANDARD, NOW);
const repeat = (times: number, move: (game: Game) => Game, game: Game): Game =>
  times === 0 ? game : repeat(times - 1, move, move(game));

describe('a tap that changes nothing leaves nothing to undo', () => {
  it('− at 0', () => {
    expect(adjust(NEW_GAME, 'U', -1)).toBe(NEW_GAME);
  });

  it('+ at 20', () => {
    const game = withMana('U '.repeat(20));
    expect(adjust(game, 'U', 1)).toBe(game);
  });

  it('Clear at zero', () => {
    expect(clear(NEW_GAME)).toBe(NEW_GAME);
  });
});

describe('Undo', () => {
  it('goes back 50 changes and no further', () => {
    const game = repeat(60, undo, repeat(60, pass, NEW_GAME));
    expect(activeTurns(game.session)).toHaveLength(10);
  });

  it('brings back what Clear took', () => {
    expect(undo(clear(withMana('U WU'))).pool).toEqual(pool('U WU'));
  });

  it('takes back the session that the first Next Turn began', () => {
    expect(undo(pass(NEW_GAME)).session).toBeNull();
  });

  it('brings back a dual land that was turned off', () => {
    const withDual = toggleDual(NEW_GAME, 'WU');
    expect(undo(toggleDual(withDual, 'WU'))).toEqual(withDual);
  });
});

describe('a dual land', () => {
  const withDual = toggleDual(NEW_GAME, 'WU');

  it('starts at one', () => {
    expect(withDual).toMatchObject({ duals: ['WU'], pool: pool('WU') });
  });

  it('leaves the pool when it is turned off', () => {
    expect(toggleDual(withDual, 'WU')).toMatchObject({ duals: [], pool: EMPTY_POOL });
  });

  it.each([
    ['Clear', clear],
    ['End Session', endSession],
  ])('keeps its stepper, at zero, after %s', (_, move) => {
    expect(move(withDual)).toMatchObject({ duals: ['WU'], pool: EMPTY_POOL });
  });
});

describe('Next Turn', () => {
  it('stores the turn’s number, pool and time', () => {
    expect(pass(pass(withMana('U'))).session?.turns).toEqual(turns('U', 'U'));
  });

  it('keeps the counters', () => {
    expect(pass(withMana('U')).pool).toEqual(pool('U'));
  });

  it('remembers being tapped out', () => {
    expect(pass(NEW_GAME).session?.turns).toEqual(turns(''));
  });

  it('starts a new session after one has ended', () => {
    expect(pass(endSession(pass(withMana('U')))).session).toMatchObject({
      state: 'active',
      turns: turns(''),
    });
  });
});

it('ends a session with no mana and nothing to undo', () => {
  expect(endSession(pass(withMana('U')))).toMatchObject({
    session: { state: 'ended' },
    pool: EMPTY_POOL,
    undoStack: [],
  });
});

it('scores a turn by its sure ways alone', () => {
  const cards = [instant('{U}'), instant('{3}{U}', 'Convoke\nDraw a card.')];
  expect(castableIds(turns('U')[0], cards)).toEqual([cards[0].id]);
});
