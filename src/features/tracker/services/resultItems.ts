import type { Kind } from '@/domain/cards/card';
import { inChunksOf } from '@/domain/chunks';
import { isEmpty, type Section, type Threat } from '@/domain/threats/sections';

type FoldId = `${Kind}:${'showAll' | 'alsoPossible'}`;

/** The folds that the player has opened or closed. */
export type Folds = Partial<Record<FoldId, boolean>>;

export type Fold = {
  type: 'showAll' | 'alsoPossible';
  id: FoldId;
  kind: Kind;
  count: number;
  isOpen: boolean;
};

/** One line of the results list. */
export type ResultItem =
  | { type: 'title'; kind: Kind; count: number }
  | { type: 'row'; threat: Threat }
  | { type: 'tiles'; threats: Threat[] }
  | Fold;

type Presentation = {
  /** How many tiles go across, or null for rows. */
  columns: number | null;
  folds: Folds;
  alsoPossibleStartsOpen: boolean;
};

const CARDS_BEFORE_FOLD = 8;

export function toResultItems(sections: Section[], presentation: Presentation): ResultItem[] {
  return sections
    .filter((section) => !isEmpty(section))
    .flatMap((section) => sectionItems(section, presentation));
}

function sectionItems(
  { kind, castable, alsoPossible }: Section,
  { columns, folds, alsoPossibleStartsOpen }: Presentation,
): ResultItem[] {
  function fold(type: Fold['type'], count: number, startsOpen: boolean): Fold {
    const id: FoldId = `${kind}:${type}`;
    return { type, id, kind, count, isOpen: folds[id] ?? startsOpen };
  }
  const all = fold('showAll', castable.length, false);
  const also = fold('alsoPossible', alsoPossible.length, alsoPossibleStartsOpen);

  const items: ResultItem[] = [{ type: 'title', kind, count: castable.length }];
  items.push(...cardItems(all.isOpen ? castable : castable.slice(0, CARDS_BEFORE_FOLD), columns));
  if (all.count > CARDS_BEFORE_FOLD) items.push(all);
  if (also.count > 0) items.push(also);
  if (also.isOpen) items.push(...cardItems(alsoPossible, columns));
  return items;
}

function cardItems(threats: Threat[], columns: number | null): ResultItem[] {
  if (columns === null) return threats.map((threat) => ({ type: 'row', threat }));
  return inChunksOf(columns, threats).map((row) => ({ type: 'tiles', threats: row }));
}
