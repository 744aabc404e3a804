const TYPE = '(?:artifact|creature|enchantment|land|permanent|planeswalker|token|vehicle)s?';
/** One type or several, as in "artifact, creature, or land". */
const TYPES = `\\b${TYPE}(?:,? (?:or |and |and/or )?${TYPE})*`;

const TOKENS_OWN_ABILITY = /(\bcreates? [^."]*tokens?\b[^."]*)"[^"]*"/g;
const ONLY_COUNTED = /( for each|the number of) (?:[\w-]+ ){0,2}?(creature|permanent)s?/g;
const NO_CREATURE_AT_ALL = /\bnoncreature(, nonland)? permanent|\bcreature type/g;

const THIS_CARD =
  /\bthis (creature|permanent|spell|artifact|enchantment|aura|equipment|vehicle)\b|\b(he|she|him|her)\b/g;
const IT_AFTER_OWN_TRIGGER = /^(when(?:ever)? SELF \w+), it\b/;
const OWN_SECOND_VERB = /SELF(?:'s an?| is| gets| becomes) [^.,]*? and (?=has|gains)/;

const EXILE_AND_RETURN = /\bexile (?![^.]*graveyard)(.*\breturn .*to the battlefield)/;
const RETURNS_ONLY_IF = /\. if [^,]*, return/;

const CREATURE_TOKEN = /(\bcreates? [^.]*?)creature tokens?/g;
const COUNTERS_ON_THAT_TOKEN = /(BODY[^.]* counters? on) it\b/;
const YOUR_OWN = new RegExp(`${TYPES} you (control|own)\\b`, 'g');
const NOT_IN_PLAY = new RegExp(`${TYPES} (card|spell)`, 'g');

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
  const steps = [dropDistractions, markSelf, markBlink, markCreatures];
  return steps.reduce((text, step) => step(text), effect.toLowerCase()).replaceAll(', then ', '. ');
}

function dropDistractions(text: string): string {
  return text
    .replace(TOKENS_OWN_ABILITY, '$1')
    .replace(ONLY_COUNTED, '$1 thing')
    .replace(NO_CREATURE_AT_ALL, 'thing');
}

function markSelf(text: string): string {
  return text
    .replace(THIS_CARD, 'SELF')
    .replace(IT_AFTER_OWN_TRIGGER, '$1, SELF')
    .replace(OWN_SECOND_VERB, 'SELF ');
}

function markBlink(text: string): string {
  return RETURNS_ONLY_IF.test(text) ? text : text.replace(EXILE_AND_RETURN, 'BLINK $1');
}

/** From the narrowest meaning of "creature" to the widest, which takes whatever is left. */
function markCreatures(text: string): string {
  return text
    .replace(CREATURE_TOKEN, '$1BODY')
    .replace(COUNTERS_ON_THAT_TOKEN, '$1 SELF')
    .replace(YOUR_OWN, 'FRIEND')
    .replace(/\bcreature card/g, 'creature_card')
    .replace(NOT_IN_PLAY, '$1')
    .replace(/\b(creature|permanent)s?\b|(?<=target )tokens?\b/g, 'CREATURE');
}
