const COUNTER = /\bcounter (target|another|any|up to|all|each|that|the)\b[^.]*\b(spell|abilit)/;
const COUNTER_IT = /\bcounter it\b/;
const TAKE_OFF_STACK =
  /\b(exile|return|airbend)s? [\w -]*\b(target|all) [\w -]*\bspells?\b(?! you control)/;
const TAKE_IT_OFF_STACK = /\btarget [\w -]*spell\b.*\b(exile|return)s? it\b/;
const PUT_IN_LIBRARY = /\btarget [\w -]*spell\b.* (puts|shuffles) it [^.]*library/;
const END_THE_TURN = /^end the turn\b/;

export const counterspellWordings = [
  COUNTER,
  COUNTER_IT,
  TAKE_OFF_STACK,
  TAKE_IT_OFF_STACK,
  PUT_IN_LIBRARY,
  END_THE_TURN,
];
