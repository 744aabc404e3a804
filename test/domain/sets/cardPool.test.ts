import { draftPool, standardPool } from '@/domain/sets/cardPool';
import { draftSet, printing } from '~/test/support/builders';

const set = draftSet({
  bonusSheets: [
    { code: 'bon' },
    { code: 'spg', releasedAt: '2026-06-01' },
    { code: 'mar', numbers: { from: 1, to: 40 } },
  ],
});
const poolOf = (...records: object[]) => draftPool(records.map(printing), set);
const NOT_LEGAL = { legalities: { standard: 'not_legal' } };

describe('Standard', () => {
  it('drops a card that is not legal, whatever the search sent', () => {
    expect(standardPool([printing(NOT_LEGAL)])).toEqual([]);
  });

  it('holds a card once', () => {
    expect(
      standardPool([printing({ oracle_id: 'same' }), printing({ oracle_id: 'same' })]),
    ).toHaveLength(1);
  });
});

describe('a draft pool', () => {
  it('takes no notice of legality', () => {
    expect(poolOf(NOT_LEGAL)).toMatchObject([{ isBonus: false }]);
  });

  it.each([
    { set: 'bon' },
    { set: 'spg', released_at: '2026-06-01' },
    { set: 'mar', collector_number: '40' },
  ])('marks %j as a bonus card', (fields) => {
    expect(poolOf(fields)).toMatchObject([{ isBonus: true }]);
  });

  it.each([
    { set: 'xyz' },
    { set: 'spg', released_at: '2025-01-01' },
    { set: 'mar', collector_number: '41' },
  ])('leaves out %j', (fields) => {
    expect(poolOf(fields)).toEqual([]);
  });

  it('prefers the main set’s printing to a bonus sheet’s', () => {
    const cards = poolOf(
      { oracle_id: 'same', set: 'bon', collector_number: '1' },
      { oracle_id: 'same', collector_number: '200' },
    );
    expect(cards).toMatchObject([{ setCode: 'abc' }]);
  });

  it('prefers the lowest collector number, by its digits', () => {
    const printings = ['300', '49a', 'U5'].map((number) => ({
      id: number,
      oracle_id: 'same',
      collector_number: number,
    }));
    expect(poolOf(...printings)).toMatchObject([{ recordId: 'U5' }]);
  });

  it('drops starter-deck cards once a third of the set is flagged for boosters', () => {
    expect(poolOf({ booster: true }, {}, {})).toHaveLength(1);
  });

  it('keeps every card while fewer are flagged', () => {
    expect(poolOf({ booster: true }, {}, {}, {})).toHaveLength(4);
  });

  it('keeps a bonus card that has no booster flag', () => {
    expect(poolOf({ booster: true }, { set: 'bon', booster: false })).toHaveLength(2);
  });
});
