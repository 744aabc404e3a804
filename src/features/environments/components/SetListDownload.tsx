import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { DownloadFailure } from '@/features/card-data/components/DownloadFailure';
import { useStores } from '@/state/contexts';
import { environmentStrings } from '@/strings/environments';

/** Fetches the set list, for a phone that has none yet. */
export function SetListDownload(): ReactNode {
  const { mutate: download, error } = useMutation({
    mutationFn: useStores().updater.obtainSetList,
  });
  useEffect(() => download(), [download]);
  return (
    <Panel className="p-3.5">
      {error ? (
        <DownloadFailure error={error} onRetry={() => download()} />
      ) : (
        <Meter label={environmentStrings.loadingSets} fraction={0} />
      )}
    </Panel>
  );
}
