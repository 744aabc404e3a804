import { isSure, type Card } from '@/domain/cards/card';
import { affordableWith } from '@/domain/mana/payment';
import type { ManaPool } from '@/domain/mana/pool';
import type { Environment } from '@/domain/sets/environment';

export type TurnSnapshot = { turnNumber: number; pool: ManaPool; committedAt: string };

export type Session = {
  id: string;
  startedAt: string;
  environment: Environment;
  state: 'active' | 'ended';
  turns: TurnSnapshot[];
};

const NO_TURNS: TurnSnapshot[] = [];

export function activeTurns(session: Session | null): TurnSnapshot[] {
  return session?.state === 'active' ? session.turns : NO_TURNS;
}

/** Only an active session takes a snapshot, so the first turn of a game starts a new one. */
export function withTurn(
  session: Session | null,
  pool: ManaPool,
  environment: Environment,
  now: number,
): Session {
  const time = new Date(now).toISOString();
  const active: Session =
    session?.state === 'active'
      ? session
      : { id: `session-${now}`, startedAt: time, environment, state: 'active', turns: [] };
  const turn = { turnNumber: active.turns.length + 1, pool, committedAt: time };
  return { ...active, environment, turns: [...active.turns, turn] };
}

/** Worked out, not stored, so that turns outlive a data update or a change of environment. */
export function castableIds(turn: TurnSnapshot, cards: Card[]): string[] {
  const isAffordable = affordableWith(turn.pool);
  return cards
    .filter((card) => card.ways.some((way) => isSure(way) && isAffordable(way.cost)))
    .map((card) => card.id);
}
