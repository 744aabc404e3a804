import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Kind } from '@/domain/cards/card';
import { keyOf } from '@/domain/sets/environment';
import type { Section } from '@/domain/threats/sections';
import {
  toResultItems,
  type Fold,
  type Folds,
  type ResultItem,
} from '@/features/tracker/services/resultItems';
import { tileColumns } from '@/features/tracker/services/trackerLayout';
import { useEnvironment, useSettings } from '@/state/hooks';

export type Results = {
  items: ResultItem[];
  listRef: RefObject<FlashListRef<ResultItem> | null>;
  toggleFold: (fold: Fold) => void;
  scrollToKind: (kind: Kind) => void;
};

/** Sections as list items, in the player's layout and with the folds as they left them. */
export function useResults(sections: Section[]): Results {
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const animated = !useReducedMotion();
  const window = useWindowDimensions();
  const columns = useSettings(({ layout }) => layout) === 'grid' ? tileColumns(window) : null;
  const environment = useEnvironment();
  const [foldsByEnvironment, setFolds] = useState<Partial<Record<string, Folds>>>({});

  const items = useMemo(
    () =>
      toResultItems(sections, {
        columns,
        folds: foldsByEnvironment[keyOf(environment)] ?? {},
        alsoPossibleStartsOpen: environment.kind === 'limited',
      }),
    [sections, columns, foldsByEnvironment, environment],
  );

  function scrollToKind(kind: Kind): void {
    const index = items.findIndex((item) => item.type === 'title' && item.kind === kind);
    void listRef.current?.scrollToIndex({ index, animated });
  }

  function toggleFold({ id, type, kind, isOpen }: Fold): void {
    const key = keyOf(environment);
    setFolds((all) => ({ ...all, [key]: { ...all[key], [id]: !isOpen } }));
    // "Show fewer" is at the foot of a long list, and would strand the player sections away.
    if (type === 'showAll' && isOpen) scrollToKind(kind);
  }

  return { items, listRef, toggleFold, scrollToKind };
}
