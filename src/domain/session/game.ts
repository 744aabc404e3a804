import { EMPTY_POOL, MAX_PER_SOURCE, totalMana, type ManaPool } from '@/domain/mana/pool';
import type { Dual, Source } from '@/domain/mana/sources';
import type { Environment } from '@/domain/sets/environment';

import { withTurn, type Session } from './session';

type UndoEntry = { previousPool: ManaPool; previousDuals: Dual[]; previousSession: Session | null };

export type Game = {
  pool: ManaPool;
  /** The dual lands that have a stepper on the Tracker. */
  duals: Dual[];
  session: Session | null;
  undoStack: UndoEntry[];
};

const UNDO_LIMIT = 50;

export const NEW_GAME: Game = { pool: EMPTY_POOL, duals: [], session: null, undoStack: [] };

// A move that changes nothing returns the same game, and leaves nothing to undo.

export function adjust(game: Game, source: Source, step: 1 | -1): Game {
  const count = game.pool[source] + step;
  if (count < 0 || count > MAX_PER_SOURCE) return game;
  return undoably(game, { pool: { ...game.pool, [source]: count } });
}

export function clear(game: Game): Game {
  return totalMana(game.pool) === 0 ? game : undoably(game, { pool: EMPTY_POOL });
}

export function toggleDual(game: Game, dual: Dual): Game {
  const { pool, duals } = game;
  return duals.includes(dual)
    ? undoably(game, {
        pool: { ...pool, [dual]: 0 },
        duals: duals.filter((other) => other !== dual),
      })
    : undoably(game, { pool: { ...pool, [dual]: 1 }, duals: [...duals, dual] });
}

export function nextTurn(game: Game, environment: Environment, now: number): Game {
  return undoably(game, { session: withTurn(game.session, game.pool, environment, now) });
}

export function undo(game: Game): Game {
  const last = game.undoStack.at(-1);
  if (!last) return game;
  return {
    pool: last.previousPool,
    duals: last.previousDuals,
    session: last.previousSession,
    undoStack: game.undoStack.slice(0, -1),
  };
}

export function endSession({ duals, session }: Game): Game {
  return { ...NEW_GAME, duals, session: session && { ...session, state: 'ended' } };
}

function undoably(game: Game, change: Partial<Game>): Game {
  const entry = {
    previousPool: game.pool,
    previousDuals: game.duals,
    previousSession: game.session,
  };
  return { ...game, ...change, undoStack: [...game.undoStack, entry].slice(-UNDO_LIMIT) };
}
