import { findPattern, groupBySignature, threatsBehindPattern } from '@/domain/session/pattern';
import { signatureOf } from '@/domain/session/signature';
import { patternStrings } from '@/strings/pattern';
import { cost, instant, turns } from '~/test/support/builders';

function hint(costs: string[], pools: string[]) {
  return findPattern(groupBySignature(costs.map((text) => instant(text))), turns(...pools));
}

const thrice = (mana: string) => [mana, mana, mana];

describe('a signature', () => {
  it.each([
    ['{1}{U}{U}', '1UU'],
    ['{2}{U/B}', '2(U/B)'],
    ['{X}{R}{R}', 'RR'],
  ])('of %s is %s', (text, signature) => {
    expect(signatureOf(cost(text))).toBe(signature);
  });

  it.each(['{U}', '{X}{U}', '{3}', '{1}{C}', '{2/W}{2/B}', '{1}{B}{B/P}'])(
    'is not given to %s',
    (text) => {
      expect(signatureOf(cost(text))).toBeNull();
    },
  );
});

describe('a hint', () => {
  it('needs three snapshots', () => {
    expect(hint(['{1}{U}'], ['U U', 'U U'])).toBeNull();
  });

  it('speaks of three turns when there are only three', () => {
    expect(patternStrings.sentence(hint(['{1}{U}'], thrice('U U'))!)).toBe(
      'Could cast 1U on 3 of the last 3 turns.',
    );
  });

  it('looks no further back than four turns', () => {
    expect(hint(['{1}{U}'], [...thrice('U U'), '', ''])).toBeNull();
  });

  it('knows the turns behind it', () => {
    expect(
      hint(['{1}{U}'], ['U U', '', 'U U', 'U U'])?.turns.map((turn) => turn.turnNumber),
    ).toEqual([1, 3, 4]);
  });

  it('counts dual lands', () => {
    expect(hint(['{U}{U}'], thrice('WU UB'))?.costSignature).toBe('UU');
  });

  it('ignores conditional ways', () => {
    const groups = groupBySignature([instant('{5}{U}', 'Draw a card.\nForetell {1}{U}')]);
    expect(findPattern(groups, turns(...thrice('U U')))).toBeNull();
  });

  it('names the most dangerous of its cards first', () => {
    const cards = [
      instant('{1}{U}'),
      instant('{1}{U}', 'Tap target creature.', { name: 'Chill' }),
      instant('{1}{U}', 'Counter target spell.', { name: 'Deny' }),
    ];
    const found = findPattern(groupBySignature(cards), turns(...thrice('U U')));
    expect(patternStrings.cards(found!)).toBe('Deny, Chill and 1 more');
  });
});

describe('among several costs, the hint prefers', () => {
  it('the highest mana value', () => {
    expect(hint(['{1}{U}', '{2}{U}'], [...thrice('U U U'), 'U U'])?.costSignature).toBe('2U');
  });

  it('then one whose colours do not lean on Flexible', () => {
    expect(hint(['{2}{W}{W}', '{3}{G}'], thrice('G G flex flex'))?.costSignature).toBe('3G');
  });

  it('then more single-colour symbols', () => {
    expect(hint(['{2}{W}', '{1}{G}{G}'], [...thrice('W G G'), 'W W W'])?.costSignature).toBe('1GG');
  });

  it('then more turns', () => {
    expect(hint(['{1}{W}', '{1}{G}'], [...thrice('W G'), 'G G'])?.costSignature).toBe('1G');
  });

  it('then WUBRG order', () => {
    expect(hint(['{1}{B}', '{1}{U}'], thrice('U B'))?.costSignature).toBe('1U');
  });
});

it('lists every card whose cost was open on three of the turns', () => {
  const cards = [instant('{1}{U}'), instant('{U}'), instant('{2}{U}')];
  const rows = threatsBehindPattern(cards, turns('U U U', 'U U U', 'U U', '')).flatMap(
    ({ castable }) => castable,
  );
  expect(rows.map(({ card }) => card.manaCost)).toEqual(['{1}{U}', '{U}']);
});
