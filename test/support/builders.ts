import { importRecord } from '@/domain/cards/importRecord';
import type { DraftSet } from '@/domain/sets/draftSet';
import { parsePool } from '~/scripts/lib/parsePool';

export { parseCost as cost } from '@/domain/mana/cost';

/** One source a word: `pool('W WU flex')`. */
export const pool = parsePool;

let serial = 0;

export function face(
  mana_cost: string,
  type_line: string,
  oracle_text: string,
  name = `Card ${(serial += 1)}`,
) {
  return { name, mana_cost, type_line, oracle_text };
}

/** A Scryfall record: a Standard-legal instant, unless the fields say otherwise. */
export function record(fields: object = {}) {
  return {
    ...face('{U}', 'Instant', 'Draw a card.'),
    id: `record-${serial}`,
    keywords: [],
    rarity: 'common',
    set: 'abc',
    legalities: { standard: 'legal' },
    ...fields,
  };
}

export function records(count: number) {
  return Array.from({ length: count }, () => record());
}

/** Like Scryfall's, it has no rules text at the top level. */
export function twoFaced(layout: string, ...card_faces: object[]) {
  return { layout, card_faces, mana_cost: undefined, oracle_text: undefined };
}

export function printing(fields: object = {}) {
  return importRecord(record(fields))!;
}

export function cardsOf(fields: object) {
  return printing(fields).cards;
}

export function instant(manaCost: string, text = 'Draw a card.', fields: object = {}) {
  return cardsOf({ ...face(manaCost, 'Instant', text), ...fields })[0];
}

export function turns(...pools: string[]) {
  return pools.map((mana, index) => ({
    turnNumber: index + 1,
    pool: pool(mana),
    committedAt: '2027-01-07T19:00:00.000Z',
  }));
}

export function setRecord(fields: object = {}) {
  return {
    code: 'abc',
    name: 'A Set',
    set_type: 'expansion',
    released_at: '2026-06-01',
    card_count: 300,
    ...fields,
  };
}

export function draftSet(fields: Partial<DraftSet> = {}): DraftSet {
  return {
    code: 'abc',
    name: 'A Set',
    setType: 'expansion',
    releasedAt: '2026-06-01',
    bonusSheets: [],
    ...fields,
  };
}
