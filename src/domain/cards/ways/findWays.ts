import { isSure, type Way } from '@/domain/cards/card';
import type { Face } from '@/domain/cards/face';
import { judge, MATCHING_ORDER } from '@/domain/cards/kinds/judge';

import { keywordPrices, spelledOutPrices } from './alternativeCosts';
import { handAbilities, textOnceCast } from './handAbilities';
import { ALTERNATIVE_COST_KEYWORDS, OWN_TIMING_KEYWORDS } from './keywords';
import { splitPaidModes } from './modes';
import { splitOwnAbilities } from './ownAbilities';
import type { Play, Price } from './play';
import { withReductions } from './reductions';
import { instantSpeedPrice } from './timing';

/** Every way to play a face at instant speed, in the order in which a row prefers them. */
export function findWays(face: Face): Way[] {
  const casts = [
    ...instantSpeedSpells(face),
    ...keywordPrices(face.keywords, OWN_TIMING_KEYWORDS).flatMap((price) => spells(face, price)),
  ];
  const plays = [
    ...casts.flatMap(splitOwnAbilities),
    ...handAbilities(face.text).flatMap((ability) => withReductions(ability, 'ability')),
  ];
  return plays.flatMap((play) => toWays(play, face)).sort(byPreference);
}

function instantSpeedSpells(face: Face): Play[] {
  const price = instantSpeedPrice(face);
  if (!price) return [];
  const alternatives = face.isInstantSpeed
    ? [...spelledOutPrices(face.text), ...keywordPrices(face.keywords, ALTERNATIVE_COST_KEYWORDS)]
    : [];
  return [
    ...spells(face, price).flatMap((spell) => withReductions(spell, 'spell', face.keywords)),
    ...alternatives.flatMap((alternative) => spells(face, alternative)),
  ];
}

function spells(face: Face, { cost, conditions }: Price): Play[] {
  return splitPaidModes({
    cost,
    conditions,
    text: textOnceCast(face.text),
    bringsCreature: face.isCreature,
  });
}

function toWays({ cost, conditions, text, bringsCreature }: Play, face: Face): Way[] {
  const condition = conditions.length > 0 ? conditions.join('. ') : null;
  return judge(text, bringsCreature).map(({ kind, gist }) => ({
    cost,
    kind,
    condition,
    // A card whose only text is an ability, or Flash, still needs something to show.
    gist: gist || judge(face.text, false)[0].gist || face.typeLine,
  }));
}

function byPreference(a: Way, b: Way): number {
  return (
    Number(isSure(b)) - Number(isSure(a)) ||
    MATCHING_ORDER.indexOf(a.kind) - MATCHING_ORDER.indexOf(b.kind) ||
    b.cost.manaValue - a.cost.manaValue
  );
}
