import { capitalise } from '@/domain/cards/text';

const NEEDLESS_OPENING = /^(then |this spell )+/i;

/** An effect as a row shows it. */
export function toGist(effect: string): string {
  return capitalise(effect.replace(NEEDLESS_OPENING, ''));
}

/** A creature's keywords, such as "Flying", and then its first sentence. */
export function creatureGist(effects: string[]): string {
  const keywords = effects.filter((effect) => !effect.includes('.'));
  const firstSentence = effects.find((effect) => effect.includes('.')) ?? '';
  return [...keywords.map((keyword) => `${keyword}.`), toGist(firstSentence)].join(' ').trim();
}
