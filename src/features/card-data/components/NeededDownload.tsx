import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { useStores } from '@/state/contexts';
import { useEnvironment, useIsOnline } from '@/state/hooks';
import { cardDataStrings } from '@/strings/cardData';

import { DownloadFailure } from './DownloadFailure';
import { DownloadProgress } from './DownloadProgress';

/** Downloads the environment in use without being asked, and again when the connection changes. */
export function NeededDownload(): ReactNode {
  const environment = useEnvironment();
  const isOnline = useIsOnline();
  const { mutate: download, error } = useMutation({ mutationFn: useStores().updater.obtain });

  useEffect(() => download(environment), [download, environment, isOnline]);

  if (!error) return <DownloadProgress environment={environment} />;
  return (
    <DownloadFailure
      error={error}
      offlineText={cardDataStrings.connectOnce}
      onRetry={() => download(environment)}
    />
  );
}
