import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Emblem, EmptyPage } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { threatsBehindPattern, type PatternHint } from '@/domain/session/pattern';
import { ResultList } from '@/features/tracker/components/results/ResultList';
import { Tally } from '@/features/tracker/components/Tally';
import { usePatternHint } from '@/features/tracker/hooks/usePatternHint';
import { useResults } from '@/features/tracker/hooks/useResults';
import { useCards, useTurns } from '@/state/hooks';
import { patternStrings } from '@/strings/pattern';

export function PatternScreen(): ReactNode {
  const hint = usePatternHint();
  return (
    <Page title={patternStrings.title}>
      {hint ? (
        <HeldUpCards hint={hint} />
      ) : (
        <EmptyPage
          picture={<Emblem icon="hint" />}
          title={patternStrings.none}
          help={patternStrings.noneHelp}
        />
      )}
    </Page>
  );
}

function HeldUpCards({ hint }: { hint: PatternHint }): ReactNode {
  const cards = useCards();
  const turns = useTurns();
  const sections = useMemo(() => threatsBehindPattern(cards, turns), [cards, turns]);
  const results = useResults(sections);
  return (
    <ResultList
      results={results}
      header={
        <>
          <View className="mb-1 gap-1 rounded-2xl bg-accent/15 px-4 py-3">
            <Text weight="semibold">{patternStrings.sentence(hint)}</Text>
            <Text size="small" tone="muted">
              {patternStrings.help}
            </Text>
          </View>
          <Tally sections={sections} onChoose={results.scrollToKind} />
        </>
      }
    />
  );
}
