import { judge } from '@/domain/cards/kinds/judge';
import { costNamedIn, FREE } from '@/domain/mana/cost';
import { addCosts } from '@/domain/mana/costArithmetic';

import { SORCERY_SPEED } from './handAbilities';
import type { Play } from './play';

const ACTIVATED_ABILITY = /^[^:".]*\{[^:".]*: /;

/**
 * A flash permanent with "{2}: Counter target spell" is no counterspell for its printed cost. Each
 * ability that is a threat becomes a play of its own, for the card and the ability together.
 */
export function splitOwnAbilities(spell: Play): Play[] {
  const lines = spell.text.split('\n');
  const abilities = lines.filter(
    (line) => ACTIVATED_ABILITY.test(line) && judge(line, false)[0].kind !== 'other',
  );

  const activations = abilities
    .filter((ability) => canBeUsedAtOnce(ability, spell))
    .map((ability) => ({
      ...spell,
      cost: addCosts(spell.cost, costNamedIn(activationCost(ability)) ?? FREE),
      text: ability,
      bringsCreature: false,
    }));
  const restOfText = lines.filter((line) => !abilities.includes(line)).join('\n');
  return [{ ...spell, text: restOfText }, ...activations];
}

function canBeUsedAtOnce(ability: string, { bringsCreature }: Play): boolean {
  const isSummoningSick = bringsCreature && activationCost(ability).includes('{T}');
  return !isSummoningSick && !SORCERY_SPEED.test(ability);
}

function activationCost(ability: string): string {
  return ability.slice(0, ability.indexOf(':'));
}
