import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Emblem, EmptyPage } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Page } from '@/components/Page';
import { PanelRow } from '@/components/Panel';
import { Text } from '@/components/Text';
import type { Session } from '@/domain/session/session';
import { useEnvironmentName } from '@/features/card-data/hooks/useEnvironmentName';
import { EndSession } from '@/features/history/components/EndSession';
import { TurnRow } from '@/features/history/components/TurnRow';
import { HintBanner } from '@/features/tracker/components/HintBanner';
import { usePatternHint } from '@/features/tracker/hooks/usePatternHint';
import { useServices } from '@/state/contexts';
import { useEnvironment, useGame } from '@/state/hooks';
import { formatMoment } from '@/strings/dates';
import { historyStrings } from '@/strings/history';

export function HistoryScreen(): ReactNode {
  const session = useGame((game) => game.session);
  return (
    <Page title={historyStrings.title}>
      {session?.state === 'active' ? (
        <>
          <Turns session={session} />
          <EndSession turnCount={session.turns.length} />
        </>
      ) : (
        <EmptyPage
          picture={<Emblem icon="history" />}
          title={historyStrings.empty}
          help={historyStrings.emptyHelp}
        />
      )}
    </Page>
  );
}

function Turns({ session: { turns, startedAt } }: { session: Session }): ReactNode {
  const { clock } = useServices();
  const environmentName = useEnvironmentName(useEnvironment());
  const hint = usePatternHint();
  const newestFirst = useMemo(() => [...turns].reverse(), [turns]);

  const header = (
    <>
      <HintBanner hint={hint} />
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1 pb-2 pt-3">
        <Text role="heading" weight="bold" className="shrink">
          {historyStrings.summary(environmentName, turns.length)}
        </Text>
        <Text size="small" tone="muted" className="shrink">
          {historyStrings.started(formatMoment(Date.parse(startedAt), clock.now()))}
        </Text>
      </View>
    </>
  );

  return (
    <List
      data={newestFirst}
      ListHeaderComponent={header}
      renderItem={({ item: turn, index }) => (
        <PanelRow isFirst={index === 0} isLast={index === turns.length - 1}>
          <TurnRow turn={turn} heldUp={hint?.turns.includes(turn) ? hint.costSignature : null} />
        </PanelRow>
      )}
    />
  );
}
