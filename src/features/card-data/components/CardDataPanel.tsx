import { useMutation, useMutationState } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Meter } from '@/components/Meter';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { SettingRow } from '@/components/SettingRow';
import { useServices, useStores } from '@/state/contexts';
import { useActivity, useEnvironment, useLibrary } from '@/state/hooks';
import { summarise } from '@/state/library/selectors';
import { cardDataStrings } from '@/strings/cardData';
import { formatMoment } from '@/strings/dates';

import { DownloadFailure } from './DownloadFailure';
import { DownloadProgress } from './DownloadProgress';

const mutationKey = ['updateEverything'];

export function CardDataPanel(): ReactNode {
  const { clock } = useServices();
  const { lastDataUpdate, hasStandard, setCount, bytes, skipped } = summarise(
    useLibrary((library) => library),
    useEnvironment(),
  );
  const { mutate: update, isSuccess } = useMutation({
    mutationKey,
    mutationFn: useStores().updater.updateEverything,
  });
  // An update carries on when the player leaves, so it may be running or failed when they return.
  const latest = useMutationState({ filters: { mutationKey } }).at(-1);
  const isUpdating = latest?.status === 'pending';
  const error = latest?.error;

  return (
    <Panel>
      <SettingRow
        title={
          lastDataUpdate
            ? cardDataStrings.lastUpdate(formatMoment(lastDataUpdate, clock.now()))
            : cardDataStrings.incomplete
        }
        help={cardDataStrings.stored(hasStandard, setCount, bytes)}
      >
        {!error && (
          <Button
            look="tonal"
            label={cardDataStrings.updateNow}
            disabled={isUpdating}
            onPress={() => update()}
          />
        )}
      </SettingRow>
      {(isUpdating || error || isSuccess || skipped > 0) && (
        <View className="gap-2 border-t border-line px-4 py-3">
          {isUpdating && <UpdateProgress />}
          {error && <DownloadFailure error={error} onRetry={() => update()} />}
          {isSuccess && <Notice icon="chosen" text={cardDataStrings.updated} />}
          {skipped > 0 && <Notice icon="note" text={cardDataStrings.skipped(skipped)} />}
        </View>
      )}
    </Panel>
  );
}

function UpdateProgress(): ReactNode {
  const environment = useActivity(({ download }) => download?.environment);
  if (environment) return <DownloadProgress environment={environment} />;
  return <Meter label={cardDataStrings.checkingSets} fraction={0} />;
}
