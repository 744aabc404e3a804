import type { Dual, Source } from '@/domain/mana/sources';
import { adjust, clear, nextTurn, toggleDual, undo, type Game } from '@/domain/session/game';
import { useServices, useStores } from '@/state/contexts';

type Moves = {
  add(source: Source): void;
  remove(source: Source): void;
  toggleDual(dual: Dual): void;
  undo(): void;
  clear(): void;
  nextTurn(): void;
};

/** The player's moves. Each is felt: lightly if it changed the game, softly if it could not. */
export function useMoves(): Moves {
  const { game, settings } = useStores();
  const { haptics, clock } = useServices();

  function play(move: (current: Game) => Game): void {
    const before = game.getState();
    game.setState(move);
    if (game.getState() === before) haptics.soft();
    else haptics.light();
  }

  return {
    add: (source) => play((current) => adjust(current, source, 1)),
    remove: (source) => play((current) => adjust(current, source, -1)),
    toggleDual: (dual) => play((current) => toggleDual(current, dual)),
    undo: () => play(undo),
    clear: () => play(clear),
    nextTurn: () =>
      play((current) => nextTurn(current, settings.getState().environment, clock.now())),
  };
}
