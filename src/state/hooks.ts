import { useStore } from 'zustand';

import type { Card } from '@/domain/cards/card';
import type { Game } from '@/domain/session/game';
import { activeTurns, type TurnSnapshot } from '@/domain/session/session';
import type { Progress } from '@/domain/sets/cardDownload';
import { keyOf, type Environment } from '@/domain/sets/environment';

import { useStores } from './contexts';
import type { LibraryState } from './library/library';
import type { Activity } from './library/updater';
import type { Settings } from './settingsStore';

const NO_CARDS: Card[] = [];

export function useSettings<T>(select: (settings: Settings) => T): T {
  return useStore(useStores().settings, select);
}

export function useGame<T>(select: (game: Game) => T): T {
  return useStore(useStores().game, select);
}

export function useLibrary<T>(select: (library: LibraryState) => T): T {
  return useStore(useStores().library.store, select);
}

export function useActivity<T>(select: (activity: Activity) => T): T {
  return useStore(useStores().updater.activity, select);
}

/** Null unless this environment's cards are on their way. */
export function useProgressOf(environment: Environment): Progress | null {
  return useActivity(({ download }) =>
    download && keyOf(download.environment) === keyOf(environment) ? download : null,
  );
}

export function useIsOnline(): boolean {
  return useStore(useStores().connection, ({ online }) => online);
}

export function useSaveFailed(): boolean {
  return useStore(useStores().saver.status, ({ failed }) => failed);
}

export function useEnvironment(): Environment {
  return useSettings(({ environment }) => environment);
}

/** The cards of the environment in use. */
export function useCards(): Card[] {
  const key = keyOf(useEnvironment());
  return useLibrary(({ opened }) => opened[key] ?? NO_CARDS);
}

export function useTurns(): TurnSnapshot[] {
  return useGame(({ session }) => activeTurns(session));
}
