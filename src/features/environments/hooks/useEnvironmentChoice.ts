import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { leavePage } from '@/components/leavePage';
import { keyOf, type Environment } from '@/domain/sets/environment';
import { useStores } from '@/state/contexts';

/** How a tap on a row is going: under way, failed, or null for a row that was not the last tapped. */
export type Attempt = 'pending' | Error | null;

type EnvironmentChoice = {
  choose: (environment: Environment) => void;
  attemptAt: (environment: Environment) => Attempt;
};

/**
 * Chooses an environment once its cards are in. If the player leaves or taps another row first,
 * the download finishes and the choice is dropped.
 */
export function useEnvironmentChoice(): EnvironmentChoice {
  const { settings, updater } = useStores();
  const {
    mutate,
    variables: tapped,
    isPending,
    error,
  } = useMutation({ mutationFn: updater.obtain });

  const choose = useCallback(
    (environment: Environment) =>
      mutate(environment, {
        onSuccess() {
          settings.setState({ environment });
          leavePage();
        },
      }),
    [mutate, settings],
  );

  function attemptAt(environment: Environment): Attempt {
    if (!tapped || keyOf(tapped) !== keyOf(environment)) return null;
    return isPending ? 'pending' : error;
  }

  return { choose, attemptAt };
}
