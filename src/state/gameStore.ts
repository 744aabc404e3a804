import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { MAX_PER_SOURCE } from '@/domain/mana/pool';
import { DUALS, SOURCES } from '@/domain/mana/sources';
import type { KeyValueStore } from '@/domain/ports/Storage';
import { NEW_GAME, type Game } from '@/domain/session/game';
import { environmentSchema } from '@/domain/sets/environment';

import type { Saver } from './saver';
import { storedFormat } from './storedFormat';

const poolSchema = z.record(z.enum(SOURCES), z.int().min(0).max(MAX_PER_SOURCE));

// Two keys, so that a tap on a counter rewrites no turns, and one cannot take the other with it.
const COUNTERS_KEY = 'holdup.counters';
const countersFormat = storedFormat(
  1,
  z.object({ pool: poolSchema, duals: z.array(z.enum(DUALS)) }),
);

const SESSION_KEY = 'holdup.session';
const sessionSchema = z.object({
  id: z.string(),
  startedAt: z.iso.datetime(),
  environment: environmentSchema,
  state: z.enum(['active', 'ended']),
  turns: z.array(
    z.object({ turnNumber: z.int(), pool: poolSchema, committedAt: z.iso.datetime() }),
  ),
});
const sessionFormat = storedFormat(1, sessionSchema.nullable());

export async function openGameStore(
  keyValues: KeyValueStore,
  saver: Saver,
): Promise<StoreApi<Game>> {
  const counters = countersFormat.decode(await keyValues.getItem(COUNTERS_KEY));
  const session = sessionFormat.decode(await keyValues.getItem(SESSION_KEY));
  const store = createStore<Game>(() => ({ ...NEW_GAME, ...counters, session }));

  store.subscribe((game, before) => {
    saver.save(COUNTERS_KEY, countersFormat.encode({ pool: game.pool, duals: game.duals }));
    if (game.session !== before.session)
      saver.save(SESSION_KEY, sessionFormat.encode(game.session));
  });
  return store;
}
