import { isKnownCost } from '@/domain/mana/cost';
import { addCosts, reduceCost, withoutGeneric } from '@/domain/mana/costArithmetic';
import { cost } from '~/test/support/builders';

describe('a cost', () => {
  it('is sorted into its kinds of symbol', () => {
    expect(cost('{X}{2}{W}{W}{C}{G/U}{B/P}')).toMatchObject({
      hasX: true,
      generic: 2,
      W: 2,
      C: 1,
      hybrid: ['G/U'],
      phyrexian: ['B/P'],
    });
  });

  it.each([
    ['{X}{U}', 1],
    ['{10}{G}', 11],
    ['{2/W}{2/B}', 4],
    ['{1}{B/P}{B/P}', 3],
  ])('of %s has mana value %i', (text, manaValue) => {
    expect(cost(text).manaValue).toBe(manaValue);
  });

  it.each(['{Q}', '{1}{HW}', '1U', '{U'])('of %s is not known', (text) => {
    expect(isKnownCost(text)).toBe(false);
  });
});

describe('cost arithmetic', () => {
  it('writes a sum as a card would print it', () => {
    expect(addCosts(cost('{1}{U}'), cost('{X}{2}{U}')).text).toBe('{X}{3}{U}{U}');
  });

  it('does not take a generic reduction off coloured symbols', () => {
    expect(reduceCost(cost('{1}{G}'), cost('{3}')).text).toBe('{G}');
  });

  it('ignores a reduction in a colour that the cost lacks', () => {
    expect(reduceCost(cost('{1}{G}'), cost('{U}')).text).toBe('{1}{G}');
  });

  it('writes a cost of nothing as {0}', () => {
    expect(withoutGeneric(cost('{7}')).text).toBe('{0}');
  });
});
