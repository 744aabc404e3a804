import { cardsOf, face, twoFaced } from '~/test/support/builders';

function ways(fields: object) {
  return cardsOf(fields).flatMap((card) =>
    card.ways.map(({ cost, kind, condition }) => ({ cost: cost.text, kind, condition })),
  );
}

/** The conditional ways of an instant that costs {4}{U}{U}. */
function conditionalWays(wording: string) {
  return ways(face('{4}{U}{U}', 'Instant', `${wording}\nDraw a card.`)).filter(
    ({ condition }) => condition,
  );
}

describe('sure ways', () => {
  it.each([
    'Kicker {3}',
    'This spell costs {2} more to cast if it targets a Dragon.',
    'As an additional cost to cast this spell, discard a card or pay {1}.',
  ])('cost what is printed, despite: %s', (wording) => {
    expect(ways(face('{B}', 'Instant', `${wording}\nDestroy target creature.`))).toEqual([
      { cost: '{B}', kind: 'removal', condition: null },
    ]);
  });

  it('are one for each Spree mode, and none for the bare cost', () => {
    expect(
      ways(face('{U}', 'Instant', 'Spree\n+ {2} — Draw a card.\n+ {1}{U} — Counter target spell.')),
    ).toEqual([
      { cost: '{1}{U}{U}', kind: 'counterspell', condition: null },
      { cost: '{2}{U}', kind: 'other', condition: null },
    ]);
  });

  it('judge a Tiered mode on the text that the modes share', () => {
    const text =
      'Tiered\nTarget creature has the chosen base power and toughness.\n• Beast — {1} — 3/2.';
    expect(ways(face('{B}', 'Instant', text))).toEqual([
      { cost: '{1}{B}', kind: 'trick', condition: null },
    ]);
  });

  it.each([
    ['You may cast this spell as though it had flash.', '{1}{W}'],
    ['You may cast this spell as though it had flash if you pay {2} more to cast it.', '{3}{W}'],
  ])('include: %s', (wording, cost) => {
    expect(ways(face('{1}{W}', 'Sorcery', `${wording}\nScry 1.`))).toMatchObject([
      { cost, condition: null },
    ]);
  });
});

describe('a flash permanent’s own ability', () => {
  it('costs the card and the ability together', () => {
    expect(
      ways(
        face('{2}{U}', 'Creature', 'Flash\n{1}{U}, Sacrifice this creature: Counter target spell.'),
      ),
    ).toEqual([
      { cost: '{3}{U}{U}', kind: 'counterspell', condition: null },
      { cost: '{2}{U}', kind: 'flashThreat', condition: null },
    ]);
  });

  it.each([
    '{T}: Destroy target creature.',
    '{1}: Destroy target creature. Activate only as a sorcery.',
  ])('is no threat if it must wait: %s', (ability) => {
    expect(ways(face('{B}', 'Creature', `Flash\n${ability}`))).toMatchObject([
      { kind: 'flashThreat' },
    ]);
  });
});

it.each([
  'Cycling {U}\nWhen you cycle this card, counter target spell.',
  'Channel — {U}, Discard this card: Counter target spell.',
])('keeps a flash creature’s ability from hand out of its sure way: %s', (text) => {
  expect(ways(face('{2}{U}', 'Creature', `Flash\n${text}`))).toEqual([
    { cost: '{2}{U}', kind: 'flashThreat', condition: null },
    { cost: '{U}', kind: 'counterspell', condition: expect.any(String) },
  ]);
});

describe('an instant’s conditional way', () => {
  // prettier-ignore
  it.each([
    ['This spell costs {3} less to cast if you control a Giant.', '{1}{U}{U}'],
    ['During your turn, this spell costs {2}{U} less to cast.', '{2}{U}'],
    ['This spell costs {1} less to cast if it is day and {1} less to cast if it rains.', '{2}{U}{U}'],
    ['Domain — This spell costs {1} less to cast for each basic land type.', '{U}{U}'],
    ['This spell costs {X} less to cast, where X is your devotion to blue.', '{U}{U}'],
    ['Affinity for artifacts', '{U}{U}'],
    ['Delve', '{U}{U}'],
    ['Improvise', '{U}{U}'],
    ['Convoke', '{0}'],
    ["You may exile a blue card from your hand rather than pay this spell's mana cost.", '{0}'],
    ["If you attacked this turn, you may pay {U} rather than pay this spell's mana cost.", '{U}'],
    ['If you control a commander, you may cast this spell without paying its mana cost.', '{0}'],
    ['Evoke—Exile a blue card from your hand.', '{0}'],
    ...['Flashback', 'Foretell', 'Mayhem', 'Web-slinging', 'Surge', 'Spectacle', 'Mutate', 'Emerge']
      .map((keyword) => [`${keyword} {1}{U}`, '{1}{U}']),
  ])('from "%s" costs %s', (wording, cost) => {
    expect(conditionalWays(wording)).toMatchObject([{ cost }]);
  });

  it('is left out if it saves nothing', () => {
    expect(ways(face('{X}{U}', 'Instant', 'Delve\nDraw X cards.'))).toHaveLength(1);
  });
});

describe('a condition is worded from across the table', () => {
  it.each([
    [
      'This spell costs {1} less to cast if you control a Wizard.',
      'Costs {1} less if they control a Wizard',
    ],
    [
      'This spell costs {1} less to cast if a creature is attacking you.',
      'Costs {1} less if a creature is attacking them',
    ],
    [
      'This spell costs {1} less to cast if an opponent controls a Dragon.',
      'Costs {1} less if you control a Dragon',
    ],
    [
      "If an opponent searched their library, you may pay {0} rather than pay this spell's mana cost.",
      'If you searched your library',
    ],
    [
      "If it's not your turn, you may discard a card rather than pay this spell's mana cost.",
      "If it's not their turn and they discard a card",
    ],
    [
      "This spell costs {1} less to cast for each card in your opponents' graveyards.",
      'Costs {1} less for each card in your graveyards',
    ],
    [
      'Flashback—{1}{U}, Pay 3 life.',
      'Flashback, if it is in their graveyard. They must pay 3 life',
    ],
  ])('%s', (wording, condition) => {
    expect(conditionalWays(wording)).toMatchObject([{ condition }]);
  });
});

describe('a creature without Flash', () => {
  const creatureWays = (text: string) => ways(face('{4}{G}', 'Creature', text));

  it.each([
    ['Ninjutsu {1}{G}', '{1}{G}', 'flashThreat'],
    ['Sneak {1}{G}', '{1}{G}', 'flashThreat'],
    ['Madness {G}', '{G}', 'flashThreat'],
    ['As long as you control a Desert, this creature has flash.', '{4}{G}', 'flashThreat'],
    [
      'If you control an Elf, you may cast this spell as though it had flash.',
      '{4}{G}',
      'flashThreat',
    ],
    ['Bloodrush — {G}, Discard this card: Target creature gets +2/+2.', '{G}', 'trick'],
    ['Discard this card: Exile target card from a graveyard.', '{0}', 'other'],
  ])('with "%s" has one conditional way, for %s', (text, cost, kind) => {
    expect(creatureWays(text)).toEqual([{ cost, kind, condition: expect.any(String) }]);
  });

  it.each([
    'Cycling {2}',
    'Evoke {G}',
    'Convoke',
    '{G}, Discard this card: Tap target creature. Activate only as a sorcery.',
  ])('with "%s" has none', (text) => {
    expect(creatureWays(text)).toEqual([]);
  });

  it('keeps its own reductions when a condition gives it flash', () => {
    const text = 'This creature has flash as long as it is night.\nDelve';
    expect(creatureWays(text).map(({ cost }) => cost)).toEqual(['{4}{G}', '{G}']);
  });
});

it('finds a land’s channel ability, and its own reduction', () => {
  const text =
    'Channel — {2}{W}, Discard this card: Tap target creature. This ability costs {1} less to activate for each Elf.';
  expect(ways(face('', 'Land', text)).map(({ cost }) => cost)).toEqual(['{2}{W}', '{W}']);
});

it.each([
  ['a prepared spell', 'prepare', 'Draw a card.'],
  ['an aftermath half', 'split', 'Aftermath\nDraw a card.'],
])('gives %s no sure way', (_, layout, text) => {
  const fields = twoFaced(layout, face('{1}', 'Sorcery', 'Scry 1.'), face('{U}', 'Instant', text));
  expect(ways(fields)).toMatchObject([{ cost: '{U}', condition: expect.any(String) }]);
});
