import { acrossTheTable } from '@/domain/cards/acrossTheTable';
import { uncapitalise, type Keywords } from '@/domain/cards/text';
import { costNamedIn, FREE } from '@/domain/mana/cost';

import type { Price } from './play';

// Each captures the situation, if it names one, and then what is done in place of paying.
const RATHER_THAN_PAY = /(?:If ([^.]+), )?you may ([^.]+) rather than pay this spell's mana cost/i;
const WITHOUT_PAYING = /(?:If ([^.]+), )?you may cast this spell without paying/i;

const ONLY_MANA = /^pay \S+\}$/;
/** "Flashback—{1}{U}, Discard a card." Captures the part that is not mana. */
const OTHER_PAYMENT = /—(?:\{\S+, )?([^.]+)/;

/** An alternative cost that the card spells out, such as "exile a blue card rather than pay". */
export function spelledOutPrices(text: string): Price[] {
  const match = RATHER_THAN_PAY.exec(text) ?? WITHOUT_PAYING.exec(text);
  if (!match) return [];

  const [, situation, payment = ''] = match;
  const deed = payment && !ONLY_MANA.test(payment) ? `you ${payment}` : '';
  const needs = [situation, deed].filter(Boolean).join(' and ') || 'you use its alternative cost';
  return [{ cost: costNamedIn(payment) ?? FREE, conditions: [`If ${acrossTheTable(needs)}`] }];
}

/** The cost of each keyword in the table that the card has: the mana that it names, else nothing. */
export function keywordPrices(keywords: Keywords, conditions: Record<string, string>): Price[] {
  return Object.entries(conditions).flatMap(([keyword, condition]) => {
    const ability = keywords.get(keyword);
    if (!ability) return [];
    const payment = OTHER_PAYMENT.exec(ability)?.[1];
    const duties = payment ? [`They must ${uncapitalise(acrossTheTable(payment))}`] : [];
    return [{ cost: costNamedIn(ability) ?? FREE, conditions: [condition, ...duties] }];
  });
}
