import { capitalise } from '@/domain/cards/text';

const OPENING_PRONOUN = /^(Then )?(it|they|that creature|those creatures)(?= )/i;
const TARGET = /\btarget [\w -]*?(creature|permanent)s?( you control| an opponent controls)?/i;
const LOOKS_BACK = /^(When you do|If you do|If it's|Those creatures)| that permanent\.$/;
/** "It deals 4 damage instead" and "It gains indestructible" change what the player must expect. */
const CHANGES_THE_STAKES =
  /(?<!exile it) instead\b|^(It|They|That creature|Those creatures) (also )?gains? /;
const NEEDLESS_OPENING = /^(then |this spell |it (?=deals))+/i;
const SENTENCES_OF_OTHER = 3;

/** The effect that decided a kind, with as much of its neighbours as it needs to be understood. */
export function gistAt(effects: string[], index: number): string {
  const previous = effects[index - 1] ?? '';
  const next = effects[index + 1] ?? '';
  const effect = effects[index].replace(
    OPENING_PRONOUN,
    (pronoun) => TARGET.exec(previous)?.[0] ?? pronoun,
  );
  return tidy([
    LOOKS_BACK.test(effect) ? previous : '',
    effect,
    CHANGES_THE_STAKES.test(next) ? next : '',
  ]);
}

/** A creature's keywords, such as "Flying", and then its first sentence. */
export function creatureGist(effects: string[]): string {
  const keywords = effects.filter((effect) => !effect.includes('.'));
  const firstSentence = effects.find((effect) => effect.includes('.')) ?? '';
  return tidy([...keywords.map((keyword) => `${keyword}.`), firstSentence]);
}

/** For text of no kind. A first sentence alone is often only "Scry 1." */
export function openingGist(effects: string[]): string {
  return tidy(effects.slice(0, SENTENCES_OF_OTHER));
}

function tidy(sentences: string[]): string {
  const text = sentences.join(' ').trim().replace(NEEDLESS_OPENING, '');
  return capitalise(text.replace(/([.:] )this /g, '$1This '));
}
