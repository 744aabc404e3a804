import { findThreats } from '@/domain/threats/sections';
import { cardsOf, face, pool, twoFaced } from '~/test/support/builders';

// Each card stands for a family that tools of this kind get wrong, and is cut to the phrase at issue.

const instant = (name: string, cost: string, text: string) => face(cost, 'Instant', text, name);
const creature = (name: string, cost: string, text: string) => face(cost, 'Creature', text, name);

const RECORDS = [
  instant('Lightning Helix', '{R}{W}', 'Lightning Helix deals 3 damage to any target.'),
  twoFaced(
    'split',
    instant('Flotsam', '{1}{G/U}', 'Mill three cards.'),
    face('{4}{U/B}{U/B}', 'Sorcery', ''),
  ),
  instant('Spectral Denial', '{X}{U}', 'Counter target spell unless its controller pays {X}.'),
  instant('Kin-Tree Severance', '{2/W}{2/B}{2/G}', 'Exile target permanent.'),
  instant('Dismember', '{1}{B/P}{B/P}', 'Target creature gets -5/-5.'),
  twoFaced(
    'adventure',
    face('', 'Land', ''),
    instant(
      'Mage Siege',
      '{2}{R}',
      'Create a 0/1 Wizard creature token with "This token deals 1 damage."',
    ),
  ),
  face('{3}{R}', 'Sorcery', 'Flashback—{1}{R}, Behold three Elementals.', 'Kindle the Inner Flame'),
  twoFaced(
    'adventure',
    face('{4}{U}', 'Creature', 'Flash'),
    face('{2}{G}', 'Sorcery', '', 'Dynamic Soar'),
  ),
  twoFaced(
    'transform',
    face('{1}{W}{U}', 'Creature', 'Flash'),
    creature("Aang and La, Ocean's Fury", '', 'Reach'),
  ),
  instant(
    'Three Steps Ahead',
    '{U}',
    'Spree\n+ {1}{U} — Counter target spell.\n+ {2} — Draw two cards.',
  ),
  face(
    '{2}{W}',
    'Enchantment',
    'You may cast this spell as though it had flash if you pay {2} more to cast it.\nWhen this enchantment enters, exile target creature.',
    'Mystical Tether',
  ),
  instant(
    'Punishing Punch',
    '{2}{G}',
    'This spell costs {2} less to cast if there are two or more creature cards in your graveyard.\nTarget creature you control deals damage equal to twice its power to target creature.',
  ),
  instant(
    'Brush Off',
    '{2}{U}{U}',
    'This spell costs {1}{U} less to cast if it targets an instant.\nCounter target spell.',
  ),
  instant('Scales of Shale', '{2}{B}', 'Affinity for Lizards\nTarget creature gets +2/+0.'),
  instant('Cut Short', '{2}{W}', 'Convoke\nDestroy target planeswalker or tapped creature.'),
  instant('Saw It Coming', '{1}{U}{U}', 'Counter target spell.\nForetell {1}{U}'),
  creature(
    'Proft, Sinister Mastermind',
    '{2}{B}',
    '{B}, Discard this card: Target creature gets -3/-1.',
  ),
  creature(
    'Agonasaur Rex',
    '{3}{G}{G}',
    'Cycling {2}{G}\nWhen you cycle this card, put two +1/+1 counters on target creature.',
  ),
  creature(
    'Colossal Rattlewurm',
    '{2}{G}{G}',
    'Colossal Rattlewurm has flash as long as you control a Desert.',
  ),
  instant(
    "Thranduil's Decree",
    '{4}{U}{U}',
    'Counter target spell. You may cast that card without paying its mana cost.',
  ),
  instant('Multiply by Zero', '{1}{B}', 'Target creature has base power and toughness 0/0.'),
  instant(
    'Theorix Charm',
    '{U}{B}',
    'Choose one —\n• Counter target noncreature spell.\n• Target creature gets -2/-2.',
  ),
  instant(
    'Snakeskin Veil',
    '{G}',
    'Put a +1/+1 counter on target creature you control. It gains hexproof.',
  ),
];
const CARDS = RECORDS.flatMap(cardsOf);

function placesOf(name: string, mana: string) {
  if (!JSON.stringify(RECORDS).includes(name))
    throw new Error(`No record has a face named ${name}.`);
  const sections = findThreats(
    CARDS.filter((card) => card.name === name),
    pool(mana),
  );
  const rows = sections.flatMap(({ castable }) => castable).map(({ way }) => way.kind);
  const others = sections
    .flatMap(({ alsoPossible }) => alsoPossible)
    .map(({ way }) => `${way.condition ? 'conditional' : 'also'} ${way.kind}`);
  return [...rows, ...others];
}

it.each([
  ['Lightning Helix', 'C flex', []],
  ['Lightning Helix', 'WR UR', ['removal']],
  ['Flotsam', 'G G', ['other']],
  ['Spectral Denial', 'U', ['counterspell']],
  ['Kin-Tree Severance', 'W B G', ['removal']],
  ['Dismember', 'G', ['removal']],
  ['Mage Siege', 'R R R', ['flashThreat']],
  ['Kindle the Inner Flame', 'R R R R', []],
  ['Dynamic Soar', 'G G G', []],
  ["Aang and La, Ocean's Fury", 'G G G', []],
  ['Three Steps Ahead', 'U U', []],
  ['Three Steps Ahead', 'U C C', ['other']],
  ['Three Steps Ahead', 'U U C', ['counterspell', 'also other']],
  ['Mystical Tether', 'W C C C C', ['removal']],
  ['Punishing Punch', 'G', ['conditional removal']],
  ['Brush Off', 'U C', ['conditional counterspell']],
  ['Scales of Shale', 'B', ['conditional trick']],
  ['Cut Short', 'U', ['conditional removal']],
  ['Saw It Coming', 'U C', ['conditional counterspell']],
  ['Proft, Sinister Mastermind', 'B', ['conditional removal']],
  ['Agonasaur Rex', 'G C C', ['conditional trick']],
  ['Colossal Rattlewurm', 'G G G G', ['conditional flashThreat']],
  ["Thranduil's Decree", 'U', []],
  ['Multiply by Zero', 'B B', ['removal']],
  ['Theorix Charm', 'U B', ['counterspell', 'also removal']],
  ['Snakeskin Veil', 'G', ['trick', 'also protection']],
])('lists %s with %s open as %j', (name, mana, places) => {
  expect(placesOf(name, mana)).toEqual(places);
});
