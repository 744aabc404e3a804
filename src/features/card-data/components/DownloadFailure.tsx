import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { failureOf } from '@/domain/failure';
import { useSecondsUntil } from '@/features/card-data/hooks/useSecondsUntil';
import { cardDataStrings } from '@/strings/cardData';
import { describeFailure } from '@/strings/failures';

type Props = { error: Error; onRetry: () => void; offlineText?: string };

/** The cause in words, and Retry, which counts down any wait that Scryfall has asked for. */
export function DownloadFailure({ error, onRetry, offlineText }: Props): ReactNode {
  const failure = failureOf(error);
  const isOffline = failure.reason === 'offline';
  const wait = useSecondsUntil(failure.reason === 'rateLimited' ? failure.retryAt : 0);
  return (
    <Notice
      icon={isOffline ? 'offline' : 'problem'}
      text={isOffline && offlineText ? offlineText : describeFailure(failure)}
    >
      <Button
        look="tonal"
        label={wait > 0 ? cardDataStrings.retryIn(wait) : cardDataStrings.retry}
        disabled={wait > 0}
        onPress={onRetry}
      />
    </Notice>
  );
}
