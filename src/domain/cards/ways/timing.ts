import { acrossTheTable } from '@/domain/cards/acrossTheTable';
import type { Face } from '@/domain/cards/face';
import { uncapitalise } from '@/domain/cards/text';
import { costNamedIn } from '@/domain/mana/cost';
import { addCosts } from '@/domain/mana/costArithmetic';

import type { Price } from './play';

const PAID_FLASH = /cast this spell as though it had flash if you pay \S+ more/;
const OUTRIGHT_FLASH = /You may cast this spell as though it had flash\./;

/** Each captures the condition. */
const CONDITIONAL_FLASH = [
  /cast this spell as though it had flash ((?:if|by|as long as) [^.]+)/,
  /\b((?:if|as long as) [^.]+), you may cast this spell as though it had flash/i,
  /this \w+ has flash ((?:if|as long as|during) [^.]+)/i,
  /\b((?:if|as long as|during) [^.]+), this \w+ has flash\b/i,
];
const COST_SMALL_PRINT = / (as an additional cost|in addition to).*/;

/** What it takes to cast a face as a spell at instant speed, or null if nothing lets it. */
export function instantSpeedPrice({
  cost,
  text,
  keywords,
  isInstantSpeed,
  isPreparedSpell,
}: Face): Price | null {
  if (!cost) return null;
  if (isInstantSpeed && isPreparedSpell) {
    return { cost, conditions: ['If its creature is in play and prepared'] };
  }
  if (isInstantSpeed && keywords.has('aftermath')) {
    return { cost, conditions: ['Aftermath, if it is in their graveyard'] };
  }
  if (isInstantSpeed || OUTRIGHT_FLASH.test(text)) return { cost, conditions: [] };

  const extra = costNamedIn(PAID_FLASH.exec(text)?.[0] ?? '');
  if (extra) return { cost: addCosts(cost, extra), conditions: [] };

  const condition = CONDITIONAL_FLASH.map((wording) => wording.exec(text)?.[1]).find(Boolean);
  if (!condition) return null;
  const plainCondition = uncapitalise(acrossTheTable(condition.replace(COST_SMALL_PRINT, '')));
  return { cost, conditions: [`Has flash ${plainCondition}`] };
}
