const PUMP = /(?<!SELF) gets? (an additional )?[+-][\dx]+\/\+[\dx]/;
const WEAKEN = /(?<!SELF) gets? -[\dx]+\/-0/;
const GROWTH_COUNTERS =
  /\b(put|distribute|double) [^.]*\+\d\/\+\d counters?\b[^.]* (on|among) (?!SELF)/;
/** Keyword actions that grow a creature, which only their reminder text would tell. */
const GROWTH_KEYWORD =
  /(?<!SELF) (connives|explores|endures)\b|\b(backup|bolster|support) \d|\brole token/;
const COMBAT_KEYWORD = /(?<!SELF) (gains?|has|have) [^.]*(first strike|double strike|deathtouch)/;
const SURPRISE_KEYWORD = /(CREATURE|FRIEND) (each )?gains? (flying|reach|trample|lifelink) until/;
const NEW_BASE_POWER = /\bbase (power|toughness)(?![^.]*\/0)|(?<!SELF) becomes? an? \d+\/\d+/;
const MULTIPLY_POWER = /\b(double|triple|switch) [^.]*\bpower/;
const TAP = /\btap [^.]*CREATURE/;

export const trickWordings = [
  PUMP,
  WEAKEN,
  GROWTH_COUNTERS,
  GROWTH_KEYWORD,
  COMBAT_KEYWORD,
  SURPRISE_KEYWORD,
  NEW_BASE_POWER,
  MULTIPLY_POWER,
  TAP,
];
