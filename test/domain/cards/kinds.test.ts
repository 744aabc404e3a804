import { cardsOf, face, instant } from '~/test/support/builders';

const kindsOf = (text: string) => instant('{1}', text).ways.map(({ kind }) => kind);
const flashCreature = (text: string) =>
  cardsOf(face('{2}', 'Legendary Creature — Elf', `Flash\n${text}`, 'Ida, the Swift'))[0];

it.each([
  'Counter target spell.',
  'Counter up to one target creature spell.',
  'Counter target activated or triggered ability.',
  'Counter target spell if {U} was spent to cast this spell.',
  'Counter any number of target spells.',
  'Exile target non-Elf spell.',
  "Return target spell to its owner's hand.",
  'Choose target spell. Its owner puts it on the bottom of their library.',
  'End the turn.',
])('is a counterspell: %s', (text) => {
  expect(kindsOf(text)).toEqual(['counterspell']);
});

it.each([
  'Destroy target nonland permanent.',
  'Exile target artifact or creature.',
  'Exile target token.',
  'If you cast this spell during your main phase, destroy target creature.',
  'This spell deals 3 damage to any target.',
  'This spell deals 2 damage to each creature.',
  'This spell deals damage equal to the number of creatures you control to target creature.',
  "Target creature you control fights target creature you don't control.",
  'Target creature you control deals damage equal to its power to target creature.',
  "Return target creature to its owner's hand.",
  "Put target creature on top of its owner's library.",
  "Target creature's owner shuffles it into their library.",
  'Target opponent sacrifices a creature of their choice.',
  'Target creature gets +2/-2 until end of turn.',
  'Put two -1/-1 counters on target creature.',
  'Gain control of target creature until end of turn.',
  "Enchanted creature can't attack or block.",
  "Exile target creature. If the gift wasn't promised, return that card to the battlefield.",
])('is removal: %s', (text) => {
  expect(kindsOf(text)).toEqual(['removal']);
});

it.each([
  'Target creature gets +3/+3 until end of turn.',
  'Put a +1/+1 counter on target creature.',
  'Target creature gets -4/-0 until end of turn.',
  'Target creature gains double strike until end of turn.',
  'Target creature gains deathtouch until end of turn.',
  'Target creature has base power and toughness 0/1 until end of turn.',
  'Tap up to two target creatures.',
])('is a combat trick: %s', (text) => {
  expect(kindsOf(text)).toEqual(['trick']);
});

it.each([
  'Target creature gains indestructible until end of turn.',
  'Target creature phases out.',
  'Prevent all combat damage that would be dealt this turn.',
  'Exile target creature you control, then return it to the battlefield.',
  'Exile target creature. Return it to the battlefield at the beginning of the next end step.',
  "Return target creature you control to its owner's hand.",
  'Target creature gains "When this creature dies, return it to the battlefield."',
])('is protection: %s', (text) => {
  expect(kindsOf(text)).toEqual(['protection']);
});

it.each([
  'Create a 2/2 white Knight creature token.',
  'Create a 1/1 red Devil creature token with "When this token dies, it deals 1 damage to any target."',
  'Create a 0/0 Fractal creature token and put X +1/+1 counters on it.',
  'Return target creature card from your graveyard to the battlefield.',
])('is a flash threat: %s', (text) => {
  expect(kindsOf(text)).toEqual(['flashThreat']);
});

it.each([
  'Exile target creature card from a graveyard.',
  'Destroy target artifact or enchantment.',
  'This spell deals 3 damage to target player.',
  'Draw a card. (It does not destroy target creature.)',
])('is none of those: %s', (text) => {
  expect(kindsOf(text)).toEqual(['other']);
});

it.each([
  'Deathtouch, hexproof',
  'During your turn, this creature gets +1/+0 and has first strike.',
  'This creature has hexproof as long as it is untapped.',
  'When this creature enters, it gains first strike until end of turn.',
  'Whenever you gain life, put a +1/+1 counter on Ida.',
  'When this creature dies, return it to the battlefield.',
])('leaves a creature a flash threat, being only about itself: %s', (text) => {
  expect(flashCreature(text).ways.map(({ kind }) => kind)).toEqual(['flashThreat']);
});

it('gives a way for each kind, in matching order', () => {
  expect(kindsOf('Choose one —\n• Tap target creature.\n• Counter target spell.')).toEqual([
    'counterspell',
    'trick',
  ]);
});

describe('the gist', () => {
  const gistOf = (text: string, name = 'Zap') => instant('{1}', text, { name }).ways[0].gist;

  it('is the sentence that decided the kind', () => {
    expect(gistOf('Scry 1. Destroy target blue or red creature. Draw a card.')).toBe(
      'Destroy target blue or red creature.',
    );
  });

  it('is otherwise the first sentences that do something', () => {
    expect(gistOf("Kicker {2}\nThis spell can't be countered.\nScry 1. Draw a card.")).toBe(
      'Scry 1. Draw a card.',
    );
  });

  it.each([
    'Target creature gets -2/-2. If this spell was kicked, it gets -6/-6 instead.',
    'Put a +1/+1 counter on target creature. It gains indestructible.',
    'You may sacrifice a land. When you do, destroy target creature.',
  ])('keeps a neighbouring sentence that matters: %s', (text) => {
    expect(gistOf(text)).toBe(text);
  });

  it('leaves out the card’s own name', () => {
    expect(gistOf('Zap deals 1 damage to any target.')).toBe('Deals 1 damage to any target.');
  });

  it('keeps a name that is also the card’s verb', () => {
    expect(gistOf('Exile target attacking creature.', 'Exile')).toBe(
      'Exile target attacking creature.',
    );
  });

  it('leaves out a mode’s label', () => {
    expect(gistOf('Choose one —\n• Stun — Tap target creature.\n• Scan — Scry 2.')).toBe(
      'Tap target creature.',
    );
  });

  it('names the target that "It" stands for', () => {
    expect(gistOf('Untap target creature you control. It gains hexproof.')).toBe(
      'Target creature you control gains hexproof.',
    );
  });

  it('gives a creature’s keywords and first sentence', () => {
    expect(flashCreature('Flying\nWhen Ida enters, scry 1.').ways[0].gist).toBe(
      'Flying. When this creature enters, scry 1.',
    );
  });

  it('is the type line of a creature that has only Flash', () => {
    expect(flashCreature('').ways[0].gist).toBe('Legendary Creature — Elf');
  });
});
