import { linesOf, sentencesOf } from '@/domain/cards/text';
import { COST_KEYWORDS } from '@/domain/cards/ways/keywords';

// Sentences about how the card is played, which say nothing of what it does.
const SILENT_KEYWORDS = [
  ...COST_KEYWORDS,
  'flash',
  'spree',
  'tiered',
  'aftermath',
  'enchant',
  'split second',
  'devoid',
  'changeling',
  '\\w*cycling',
];
const SILENT_KEYWORD = new RegExp(`^(${SILENT_KEYWORDS.join('|')})\\b([^.]*$|—)`, 'i');
const HOW_TO_CAST = /(^|cost to |may |can't )cast this spell\b/i;
const OWN_COST = /this spell's mana cost|this \w+ (costs|has flash)\b/i;
const UNCOUNTERABLE = /^this spell can't be (countered|copied)/i;
const HOW_MANY_MODES =
  /^choose (one|two|three|up to \w+ \{P\})(?!.*target)|choose (both|the same mode)/i;
const NOT_EFFECTS = [SILENT_KEYWORD, HOW_TO_CAST, OWN_COST, UNCOUNTERABLE, HOW_MANY_MODES];

const INTRODUCES_MODES = /—$/;

/** "Choose target creature." means nothing without the next sentence, and an Aura's line is one. */
const LEADS_ON = /(^|, )choose [^.]*\.$|^enchanted /i;
const FOLLOWS_ON = /^Then if (that creature|it)\b/;
/** "Exile target creature." is no removal if the next sentence brings it back. */
const BRINGS_BACK =
  /^(?!When\b)[^.]*\breturn (it|them|that card|those cards|the exiled cards?) to the battlefield/i;

/** What the text does, a sentence at a time. Sentences that need each other stay together. */
export function effectsOf(text: string): string[] {
  return linesOf(text)
    .filter((line) => !INTRODUCES_MODES.test(line))
    .flatMap((line) => joinDependent(sentencesOf(line).filter(isEffect)));
}

function isEffect(sentence: string): boolean {
  return !NOT_EFFECTS.some((wording) => wording.test(sentence));
}

function joinDependent(sentences: string[]): string[] {
  const effects: string[] = [];
  sentences.forEach((sentence, index) => {
    const depends = index > 0 && belongTogether(sentences[index - 1], sentence);
    effects.push(depends ? `${effects.pop()} ${sentence}` : sentence);
  });
  return effects;
}

function belongTogether(first: string, second: string): boolean {
  return LEADS_ON.test(first) || FOLLOWS_ON.test(second) || BRINGS_BACK.test(second);
}
