import { useMemo } from 'react';

import { findPattern, groupBySignature, type PatternHint } from '@/domain/session/pattern';
import { useCards, useTurns } from '@/state/hooks';

export function usePatternHint(): PatternHint | null {
  const cards = useCards();
  const turns = useTurns();
  const groups = useMemo(() => groupBySignature(cards), [cards]);
  return useMemo(() => findPattern(groups, turns), [groups, turns]);
}
