import { isPreview } from '@/domain/sets/draftSet';
import { importSets } from '@/domain/sets/importSets';
import { draftSet, setRecord } from '~/test/support/builders';

const codesOf = (...records: object[]) =>
  importSets(records.map(setRecord)).map(({ code }) => code);
const sheetsOf = (...records: object[]) => importSets(records.map(setRecord))[0].bonusSheets;

describe('the sets on offer', () => {
  it('run newest first, with undated ones last', () => {
    expect(
      codesOf(
        { code: 'und', released_at: undefined },
        { code: 'old', released_at: '2020-01-01' },
        { code: 'new' },
      ),
    ).toEqual(['new', 'old', 'und']);
  });

  it.each([
    ['a Commander product', { set_type: 'commander' }],
    ['a child set', { parent_set_code: 'abc' }],
    ['a set with no cards', { card_count: 0 }],
    ['Jumpstart', { code: 'jmp' }],
  ])('leave out %s', (_, fields) => {
    expect(codesOf({}, { code: 'xyz', ...fields })).toEqual(['abc']);
  });

  it('leave out a code that would be read as a search or a path', () => {
    const good = Array(30).fill({});
    expect(codesOf(...good, { code: 'x) or (../y' })).toHaveLength(30);
  });

  it('are rejected when there are none', () => {
    expect(() => importSets([])).toThrow('badAnswer');
  });

  it('are rejected when too many records are broken', () => {
    expect(() => codesOf({}, { name: null })).toThrow('corrupt');
  });
});

describe('bonus sheets', () => {
  const child = { code: 'bon', parent_set_code: 'abc', set_type: 'masterpiece' };

  it('include a masterpiece child set', () => {
    expect(sheetsOf({}, child)).toContainEqual({ code: 'bon' });
  });

  it.each([{ digital: true }, { set_type: 'promo' }])('leave out a child that is %j', (fields) => {
    expect(sheetsOf({}, { ...child, ...fields })).not.toContainEqual({ code: 'bon' });
  });

  it('include the Special Guests released with the set', () => {
    expect(sheetsOf({ released_at: '2024-04-19' })).toContainEqual({
      code: 'spg',
      releasedAt: '2024-04-19',
    });
  });

  it('include a set’s part of a sheet that nothing links to it', () => {
    expect(sheetsOf({ code: 'msh' })).toContainEqual({
      code: 'mar',
      numbers: { from: 41, to: 100 },
    });
  });
});

it.each([
  ['2027-02-04', true],
  ['2027-02-05', false],
])('on %s, a set released on 2027-02-05 is a preview: %s', (today, expected) => {
  expect(isPreview(draftSet({ releasedAt: '2027-02-05' }), Date.parse(today))).toBe(expected);
});
