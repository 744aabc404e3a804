import { importRecord } from '@/domain/cards/importRecord';
import { cardsOf, face, instant, record, twoFaced } from '~/test/support/builders';

const creature = face('{1}{U}{U}', 'Creature — Faerie', 'Flash\nFlying', 'Borrower');
const adventure = face('{1}{B}', 'Instant — Adventure', 'Destroy target creature.', 'Theft');

describe('a two-faced record', () => {
  const cards = cardsOf({
    ...twoFaced('adventure', creature, adventure),
    id: 'r',
    keywords: ['Flash', 'Flying'],
  });

  it('gives a card for each face, with its own id, name and cost', () => {
    expect(cards).toMatchObject([
      { id: 'r:0', name: 'Borrower', manaValue: 3 },
      { id: 'r:1', name: 'Theft', manaValue: 2 },
    ]);
  });

  it('gives each face only its own keywords', () => {
    expect(cards.map(({ keywords }) => keywords)).toEqual([['Flash', 'Flying'], []]);
  });

  it('gives each face the colours of its own cost', () => {
    expect(cards.map(({ colors }) => colors)).toEqual([['U'], ['B']]);
  });

  it('keeps the other face for Card Detail', () => {
    expect(cards[0].otherFaces).toMatchObject([{ name: 'Theft', manaCost: '{1}{B}' }]);
  });
});

describe('instant speed', () => {
  it('is Flash in a list of keywords', () => {
    expect(cardsOf(face('{U}', 'Creature', 'Flying, flash'))).toHaveLength(1);
  });

  it('is not granting flash to other cards', () => {
    expect(
      cardsOf(face('{U}', 'Enchantment', 'You may cast spells as though they had flash.')),
    ).toEqual([]);
  });

  it('is not having flashback under a condition', () => {
    expect(
      cardsOf(face('{U}', 'Sorcery', 'During your turn, this card has flashback {1}.')),
    ).toEqual([]);
  });
});

describe('validation', () => {
  it.each([
    ['no name', { name: null }],
    ['no rules text', { oracle_text: undefined }],
    ['an unknown mana symbol', { mana_cost: '{1}{Z}' }],
  ])('fails a record with %s', (_, fields) => {
    expect(importRecord(record(fields))).toBeNull();
  });

  it('passes unknown fields and layouts', () => {
    expect(cardsOf({ layout: 'hologram', novelty: true })).toHaveLength(1);
  });

  it('passes over a reversible card, as no failure', () => {
    expect(cardsOf(twoFaced('reversible_card', adventure, adventure))).toEqual([]);
  });
});

it('files an unknown rarity as special', () => {
  expect(instant('{U}', 'Scry 1.', { rarity: 'bonus' }).rarity).toBe('special');
});

it('keeps a creature’s power and toughness', () => {
  expect(cardsOf({ ...creature, power: '3', toughness: '1' })[0].stats).toBe('3/1');
});

describe('the picture', () => {
  it.each([
    [{ grid: 'grid', jpeg: 'jpeg', normal: 'normal' }, 'grid'],
    [{ jpeg: 'jpeg', normal: 'normal' }, 'jpeg'],
    [{ normal: 'normal' }, 'normal'],
    [undefined, null],
  ])('out of %j is %s', (image_uris, expected) => {
    expect(cardsOf({ image_uris })[0].imageUrl).toBe(expected);
  });

  it('is the face’s own when it has one', () => {
    const front = { ...creature, image_uris: { grid: 'front' } };
    expect(
      cardsOf({ ...twoFaced('transform', front), image_uris: { grid: 'record' } })[0].imageUrl,
    ).toBe('front');
  });
});
