import type { ReactNode } from 'react';

import { Meter } from '@/components/Meter';
import type { Environment } from '@/domain/sets/environment';
import { useEnvironmentName } from '@/features/card-data/hooks/useEnvironmentName';
import { useProgressOf } from '@/state/hooks';
import { cardDataStrings } from '@/strings/cardData';

const NOT_STARTED = { loaded: 0, total: 0 };

export function DownloadProgress({ environment }: { environment: Environment }): ReactNode {
  const name = useEnvironmentName(environment);
  const progress = useProgressOf(environment) ?? NOT_STARTED;
  return (
    <Meter
      label={cardDataStrings.downloading(name)}
      detail={cardDataStrings.progress(progress)}
      fraction={progress.loaded / (progress.total || 1)}
    />
  );
}
