import { linesOf, sentencesOf } from '@/domain/cards/text';
import { COST_KEYWORDS } from '@/domain/cards/ways/keywords';

const INTRODUCES_MODES = /—$/;

/** Sentences about how the card is played, which say nothing of what it does. */
const NOT_EFFECTS = [
  new RegExp(
    `^(flash|spree|tiered|aftermath|enchant|${COST_KEYWORDS.join('|')})\\b([^.]*$|—)`,
    'i',
  ),
  /(?<!spent to )cast this spell\b/i,
  /this spell's mana cost|this \w+ (costs|has flash)\b/i,
  /^this spell can't be (countered|copied)/i,
  /^choose (one|two|three|up to \w+ \{P\})(?! target)|choose (both|the same mode)/i,
  /^\w*cycling\b|^split second$|^devoid$|^changeling$/i,
];

/** "Choose target creature." means nothing without the next sentence, and an Aura's line is one. */
const LEADS_ON = /(^|, )choose [^.]*\.$|^enchanted /i;
const FOLLOWS_ON = /^Then if (that creature|it)\b/;
/** "Exile target creature." is no removal if the next sentence brings it back. */
const BRINGS_BACK =
  /^(?!When\b)[^.]*\breturn (it|them|that card|those cards|the exiled cards?) to the battlefield/i;

const OPENING_PRONOUN = /^(Then )?(it|they|that creature|those creatures)(?= )/i;
const TARGET = /\btarget [\w -]*?(creature|permanent)s?( you control| an opponent controls)?/i;

/** What the text does, a sentence at a time. Sentences that need each other stay together. */
export function effectsOf(text: string): string[] {
  return linesOf(text)
    .filter((line) => !INTRODUCES_MODES.test(line))
    .flatMap((line) => joinDependent(sentencesOf(line).filter(isEffect)));
}

function isEffect(sentence: string): boolean {
  return /^When/.test(sentence) || !NOT_EFFECTS.some((wording) => wording.test(sentence));
}

function joinDependent(sentences: string[]): string[] {
  const effects: string[] = [];
  sentences.forEach((sentence, index) => {
    const previous = sentences[index - 1];
    if (!previous) effects.push(sentence);
    else if (belongTogether(previous, sentence)) effects.push(`${effects.pop()} ${sentence}`);
    else effects.push(withTargetNamed(sentence, previous));
  });
  return effects;
}

function belongTogether(first: string, second: string): boolean {
  return LEADS_ON.test(first) || FOLLOWS_ON.test(second) || BRINGS_BACK.test(second);
}

/** "It gains hexproof." becomes "Target creature gains hexproof.", which can stand alone. */
function withTargetNamed(sentence: string, previous: string): string {
  return sentence.replace(OPENING_PRONOUN, (pronoun) => TARGET.exec(previous)?.[0] ?? pronoun);
}
