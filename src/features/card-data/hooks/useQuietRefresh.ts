import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from '@/state/contexts';
import { useEnvironment, useIsOnline, useLibrary } from '@/state/hooks';
import { hasCardData } from '@/state/library/selectors';

/** Looks after the card data when the app comes to the front or online, or a set is chosen. */
export function useQuietRefresh(): void {
  const { updater } = useStores();
  const environment = useEnvironment();
  const isOnline = useIsOnline();
  const hasData = useLibrary(hasCardData);

  useEffect(() => {
    if (!isOnline || !hasData) return undefined;
    void updater.refreshQuietly(environment);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void updater.refreshQuietly(environment);
    });
    return () => subscription.remove();
  }, [updater, environment, isOnline, hasData]);
}
