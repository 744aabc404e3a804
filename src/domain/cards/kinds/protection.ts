const SHIELD_KEYWORD =
  /(?<!SELF|n't) (gains?|has|have) [^.]*\b(hexproof|indestructible|protection|shroud|ward)\b/;
const SHIELD_COUNTER = /\b(shield|indestructible|hexproof) counter on (?!SELF)/;
const PHASE_OUT = /(?<!SELF) phases? out/;
const PREVENT_DAMAGE = /\bprevent [^.]*damage(?![^.]* to SELF)/;
const BLINK = /\bBLINK\b/;
const EXILE_OWN = /\b(exile|airbend) [\w -]*FRIEND/;
const BOUNCE_OWN = /\breturn [^.]*FRIEND[^.]* to (its owner's|their owners'|your) hand/;
const RETURN_ON_DEATH =
  /(?<!^when SELF) dies[^.]*, return (it|that card)|\bgains? (persist|undying)/;
const REGENERATE = /\bregenerate (?!SELF)/;

export const protectionWordings = [
  SHIELD_KEYWORD,
  SHIELD_COUNTER,
  PHASE_OUT,
  PREVENT_DAMAGE,
  BLINK,
  EXILE_OWN,
  BOUNCE_OWN,
  RETURN_ON_DEATH,
  REGENERATE,
];
