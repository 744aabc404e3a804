const DESTROY = /\bdestroys? [^.]*CREATURE/;
const EXILE = /\b(exiles?|airbend) ((?!card|SELF|FRIEND)[^.])*CREATURE/;
const DESTROY_OR_EXILE_IT =
  /\btarget [^.]*CREATURE.*\b(destroy|exile|sacrifices) (it|them)\b(?! instead)/;
const BURN =
  /^(?!.*would).*\bdeals? (?!combat)[^.]*damage [^.]*\b(to|among) [^.]*(CREATURE|itself)/;
const BURN_ANY_TARGET = /\bdeals? [^.]*damage [^.]*(any (other )?target|targets)\b/;
const SHRINK = /(CREATURE|\bit\b)[^.]* gets? [^.]*\/-[1-9x]/;
const SHRINK_COUNTERS = /-\d\/-[1-9] counters? (on|among) [^.]*CREATURE/;
const NO_TOUGHNESS = /\bbase (toughness 0|power and toughness \d+\/0)/;
const FIGHT = /\bfights?\b/;
const BOUNCE = /\breturns? ((?!card)[^.])*CREATURE[^.]* to (its|their) owner/;
const BOUNCE_IT = /\btarget [^.]*CREATURE.*\breturn (it|them) to (its|their) owner/;
const PUT_IN_LIBRARY = /\b(put|shuffle) ((?!card|counter)[^.])*CREATURE[^.]* librar/;
const OWNER_PUTS_IN_LIBRARY =
  /\btarget [^.]*CREATURE.* (put|shuffle)s? (it|them) [^.]*(their|owner's) librar/;
const EDICT = /(opponent|player|controller)s? [^.]*sacrifices [^.]*CREATURE/;
const STEAL = /\b(gain|exchange) control of [^.]*CREATURE/;
const DISABLING_AURA = /enchanted CREATURE.* (can't attack|can't block|doesn't untap|loses all)/;
const KEEP_TAPPED = /\buntap(ped)? [^.]*for as long as/;

export const removalWordings = [
  DESTROY,
  EXILE,
  DESTROY_OR_EXILE_IT,
  BURN,
  BURN_ANY_TARGET,
  SHRINK,
  SHRINK_COUNTERS,
  NO_TOUGHNESS,
  FIGHT,
  BOUNCE,
  BOUNCE_IT,
  PUT_IN_LIBRARY,
  OWNER_PUTS_IN_LIBRARY,
  EDICT,
  STEAL,
  DISABLING_AURA,
  KEEP_TAPPED,
];
