const TYPE = '(?:artifact|creature|enchantment|land|permanent|planeswalker|token|vehicle)s?';
/** One type or several, as in "artifact, creature, or land". */
const TYPES = `\\b${TYPE}(?:,? (?:or |and |and/or )?${TYPE})*`;

const REWRITES: [RegExp, string][] = [
  // A token's own abilities are not the spell's.
  [/(\bcreates? [^."]*tokens?\b[^."]*)"[^"]*"/g, '$1'],
  // What is only counted is not affected.
  [/( for each|the number of) (?:[\w-]+ ){0,2}?(creature|permanent)s?/g, '$1 thing'],
  [/\bnoncreature(, nonland)? permanent|\bcreature type/g, 'thing'],
  [/\bthis (creature|permanent|spell|artifact|enchantment|aura|equipment|vehicle)\b/g, 'SELF'],
  [/\b(he|she|him|her)\b/g, 'SELF'],
  [/^(when(?:ever)? SELF \w+), it\b/, '$1, SELF'],
  [
    /\bexile (?![^.]*graveyard)(?=.*\breturn .*to the battlefield)(?!.*\. if [^,]*, return)/,
    'BLINK ',
  ],
  [/(\bcreates? [^.]*?)creature tokens?/g, '$1BODY'],
  [/(BODY[^.]* counters? on) it\b/, '$1 SELF'],
  [new RegExp(`${TYPES} you (control|own)\\b`, 'g'), 'FRIEND'],
  [/\bcreature card/g, 'creature_card'],
  [new RegExp(`${TYPES} (card|spell)`, 'g'), '$1'],
  [/\b(creature|permanent)s?\b/g, 'CREATURE'],
  [/, then /g, '. '],
];

/**
 * Puts an effect in lower case and marks whom it is about, which keeps the wordings short:
 *
 * - `SELF` is the card itself.
 * - `FRIEND` is anything that its caster controls.
 * - `BODY` is a creature token that it makes.
 * - `CREATURE` is any other creature in play, or a permanent that could be one.
 * - `creature_card` is a creature that is not in play.
 * - `BLINK` stands for "exile" where the creature is sure to come back.
 */
export function simplify(effect: string): string {
  return REWRITES.reduce(
    (text, [phrase, word]) => text.replace(phrase, word),
    effect.toLowerCase(),
  );
}
