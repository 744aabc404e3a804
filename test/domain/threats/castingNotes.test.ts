import { castingNotes } from '@/domain/threats/castingNotes';
import { describeNote } from '@/strings/castingNotes';
import { instant, pool } from '~/test/support/builders';

function notes(cost: string, mana: string, text = 'Draw a card.', keywords: string[] = []) {
  const card = instant(cost, text, { keywords });
  return castingNotes(card, card.ways[0], pool(mana)).map(describeNote);
}

describe('affordability', () => {
  it('is said of the way shown', () => {
    expect(notes('{1}{U}', 'U U')).toContain('Castable now for {1}{U}.');
  });

  it('is denied when the mana falls short', () => {
    expect(notes('{1}{U}', 'U')).toContain('The mana open now can’t pay {1}{U}.');
  });
});

describe('colours', () => {
  it.each([
    ['{1}{U}{U}', 'Needs two blue; the other mana can be anything.'],
    ['{R}{W}', 'Needs one white and one red.'],
    ['{G/U}', 'Needs green or blue for each {G/U}.'],
    ['{2}', 'Needs no particular colour.'],
  ])('of %s are named', (cost, note) => {
    expect(notes(cost, 'U')).toContain(note);
  });

  it('can be covered by Flexible', () => {
    expect(notes('{W}{W}', 'W flex')).toContain('Flexible covers one white.');
  });

  it('can be covered by a dual land', () => {
    expect(notes('{W}{W}', 'W WU')).toContain('A White-Blue dual covers one white.');
  });

  it('are not put down to Flexible when the lands have them', () => {
    expect(notes('{W}{U}', 'WU WB flex').join(' ')).not.toContain('Flexible');
  });
});

describe('X', () => {
  it('goes as high as the spare mana', () => {
    expect(notes('{X}{R}', 'R R G G')).toContain('X is taken as 0. This mana could make it 3.');
  });

  it('goes half as high when it is there twice', () => {
    expect(notes('{X}{X}{R}', 'R R G G')).toContain('X is taken as 0. This mana could make it 1.');
  });
});

it.each([
  ['G', 'at least 4 life'],
  ['G B', 'at least 2 life'],
  ['G B B', 'no life'],
])('says that {1}{B/P}{B/P} with %s takes %s', (mana, life) => {
  expect(notes('{1}{B/P}{B/P}', mana)).toContain(
    `Each {B/P} can be paid with 2 life. With this mana it takes ${life}.`,
  );
});

describe('modes', () => {
  const spree = 'Spree\n+ {1} — Counter target spell.\n+ {4} — Draw three cards.';

  it('name the one that is shown', () => {
    expect(notes('{U}', 'U U', spree)).toContain('Castable now for {1}{U}. Counter target spell.');
  });

  it('are added up for Spree', () => {
    expect(notes('{U}', 'U U U U U U', spree)).toContain(
      'Every mode at once. That is {5}{U} in all, which they can pay.',
    );
  });

  it('have their rule explained', () => {
    expect(notes('{U}', 'U U', spree, ['Spree'])).toContainEqual(expect.stringMatching(/^Spree: /));
  });

  it('say whether this mana affords them', () => {
    expect(notes('{U}', 'U U', spree)).toContain(
      'Another way for {4}{U}, which they can’t pay. Draw three cards.',
    );
  });
});

describe('other costs', () => {
  it.each([
    ['Kicker {2}', 'Kicker {2}. That is {2}{U} in all, which they can pay.'],
    ['Kicker—Sacrifice a creature.', 'Kicker: Sacrifice a creature.'],
    ['Overload {6}{U}', 'Overload {6}{U}. That is {6}{U} in all, which they can’t pay.'],
    [
      'As an additional cost to cast this spell, discard your hand or pay {3}.',
      'Additional cost: discard their hand or pay {3}. That is {3}{U} in all, which they can’t pay.',
    ],
    [
      'This spell costs {2} more to cast if it targets a Dragon.',
      'Costs {2} more if it targets a Dragon. That is {2}{U} in all, which they can pay.',
    ],
    [
      'Flashback {2}{U}',
      'Another way for {2}{U}, which they can pay. Flashback, if it is in their graveyard.',
    ],
  ])('include "%s"', (wording, note) => {
    expect(notes('{U}', 'U U U', `${wording}\nDraw a card.`)).toContain(note);
  });
});
