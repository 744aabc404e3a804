import { linesOf } from '@/domain/cards/text';
import { costNamedIn, FREE } from '@/domain/mana/cost';

import type { Play } from './play';

const DISCARD_ABILITY = /^([^:"]*)Discard this card[^:.]*: (.+)/;
export const SORCERY_SPEED = /only as a sorcery/;
const CYCLING = /^[\w ]*cycling[ —].+/im;
const CYCLING_TRIGGER = /^When you cycle (?:or discard )?this card[^,]*, (.+)/m;
const USED_FROM_ELSEWHERE =
  /^[^:"]*(Discard this card|this card from your)[^:.]*: |^When you cycle /;

/** Abilities that are used from the hand, so that the card is never cast. */
export function handAbilities(text: string): Play[] {
  return [...linesOf(text).flatMap(discardAbility), ...cyclingTrigger(text)];
}

/** The text that applies when the card is cast: without abilities used from anywhere else. */
export function textOnceCast(text: string): string {
  return text
    .split('\n')
    .filter((line) => !USED_FROM_ELSEWHERE.test(line))
    .join('\n');
}

function discardAbility(line: string): Play[] {
  const match = DISCARD_ABILITY.exec(line);
  if (!match || SORCERY_SPEED.test(line)) return [];
  return [ability(match[1], match[2], 'By discarding it: an ability, not a spell')];
}

function cyclingTrigger(text: string): Play[] {
  const trigger = CYCLING_TRIGGER.exec(text);
  const cycling = trigger && CYCLING.exec(text);
  return cycling ? [ability(cycling[0], trigger[1], 'By cycling it: an ability, not a spell')] : [];
}

function ability(costText: string, text: string, condition: string): Play {
  return {
    cost: costNamedIn(costText) ?? FREE,
    conditions: [condition],
    text,
    bringsCreature: false,
  };
}
