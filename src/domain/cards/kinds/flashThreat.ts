const CREATURE_TOKEN = /\b(create|target player creates) [^.]*BODY/;
const TOKEN_COPY = /\bcreate [^.]*cop(y|ies) of [^.]*(CREATURE|FRIEND)/;
/** Keyword actions that make a creature, which only their reminder text would tell. */
const CREATURE_KEYWORD = /\b(manifest|cloak|amass|recruit|earthbend)\b/;
const PUT_INTO_PLAY = /\bcreature_cards? [^.]*(to|onto) the battlefield/;

export const flashThreatWordings = [CREATURE_TOKEN, TOKEN_COPY, CREATURE_KEYWORD, PUT_INTO_PLAY];
