import { costNamedIn, FREE, type Cost } from '@/domain/mana/cost';
import { addCosts } from '@/domain/mana/costArithmetic';

import type { Play } from './play';

// Each captures the mode's cost and its text.
const SPREE_MODE = /^\+ (\{\S+) — (.+)/;
const TIERED_MODE = /^• (?:.+? — )?(\{\S+) — (.+)/;

/** One play for each mode that has its own cost. A spell without such modes is its only play. */
export function splitPaidModes(spell: Play): Play[] {
  const lines = spell.text.split('\n');
  const modes = lines.map(matchMode).filter((mode) => mode !== null);
  if (modes.length === 0) return [spell];

  const sharedLines = lines.filter((line) => !matchMode(line));
  return modes.map(([, cost, text]) => ({
    ...spell,
    cost: addCosts(spell.cost, costNamedIn(cost) ?? FREE),
    text: [text, ...sharedLines].join('\n'),
  }));
}

/** What a Spree card costs with every mode chosen. Null for any other card. */
export function costOfAllModes(text: string, printed: Cost): Cost | null {
  const modeCosts = text
    .split('\n')
    .flatMap((line) => costNamedIn(SPREE_MODE.exec(line)?.[1] ?? '') ?? []);
  return modeCosts.length > 1 ? modeCosts.reduce(addCosts, printed) : null;
}

function matchMode(line: string): RegExpExecArray | null {
  return SPREE_MODE.exec(line) ?? TIERED_MODE.exec(line);
}
