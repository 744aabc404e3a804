import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { List } from '@/components/List';
import { PanelRow } from '@/components/Panel';
import type { Threat } from '@/domain/threats/sections';
import { CardDetailSheet } from '@/features/card-detail/components/CardDetailSheet';
import type { Results } from '@/features/tracker/hooks/useResults';
import type { ResultItem } from '@/features/tracker/services/resultItems';

import { FoldButton } from './FoldButton';
import { SectionHeading } from './SectionHeading';
import { ThreatRow } from './ThreatRow';
import { TileRow } from './TileRow';

type Props = {
  results: Results;
  header: ReactElement;
  footer?: ReactElement | null;
  minHeight?: number;
};

/** The sections, and Card Detail for whichever card is tapped. */
export function ResultList(props: Props): ReactNode {
  const [opened, setOpened] = useState<Threat | null>(null);
  return (
    <>
      <Items {...props} onOpen={setOpened} />
      {opened && <CardDetailSheet {...opened} onClose={() => setOpened(null)} />}
    </>
  );
}

const Items = memo(function Items({
  results,
  header,
  footer,
  minHeight,
  onOpen,
}: Props & { onOpen: (threat: Threat) => void }): ReactNode {
  const { items, listRef, toggleFold } = results;

  function renderItem({ item, index }: ListRenderItemInfo<ResultItem>): ReactElement {
    if (item.type === 'title') return <SectionHeading kind={item.kind} count={item.count} />;
    if (item.type === 'tiles') return <TileRow threats={item.threats} onOpen={onOpen} />;
    return (
      <>
        <PanelRow isFirst={!isInPanel(items[index - 1])} isLast={!isInPanel(items[index + 1])}>
          {item.type === 'row' ? (
            <ThreatRow {...item.threat} onOpen={onOpen} />
          ) : (
            <FoldButton fold={item} onToggle={toggleFold} />
          )}
        </PanelRow>
        {items[index + 1]?.type === 'tiles' && <View className="h-2" />}
      </>
    );
  }

  return (
    <List
      ref={listRef}
      data={items}
      renderItem={renderItem}
      getItemType={typeOf}
      keyExtractor={cellKey}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      minHeight={minHeight}
    />
  );
});

function typeOf(item: ResultItem): string {
  return item.type;
}

/** A row that is still listed after a tap keeps its cell, and is not drawn again. */
function cellKey(item: ResultItem, index: number): string {
  return item.type === 'row'
    ? `${item.threat.way.kind}:${item.threat.card.id}`
    : `${item.type}:${index}`;
}

function isInPanel(item: ResultItem | undefined): boolean {
  return item !== undefined && item.type !== 'title' && item.type !== 'tiles';
}
