/** Longer phrases come before the words that they contain. */
const SWAPS: Record<string, string> = {
  'an opponent controls': 'you control',
  'an opponent has': 'you have',
  'an opponent is': 'you are',
  'an opponent was': 'you were',
  "an opponent's": 'your',
  'an opponent': 'you',
  "your opponents' ": 'your ',
  'your opponents': 'you',
  'attacking you': 'attacking them',
  'targets you': 'targets them',
  'than you': 'than they do',
  'to you': 'to them',
  // Said of cards and not of a player, so it stays.
  'their owner': 'their owner',
  their: 'your',
  your: 'their',
  you: 'they',
};

const SWAPPED_PHRASE = new RegExp(`\\b(${Object.keys(SWAPS).join('|')})\\b`, 'gi');

/** A card says "you" to its caster. Our player sits opposite, so "you control" is "they control". */
export function acrossTheTable(text: string): string {
  return text.replace(SWAPPED_PHRASE, (phrase) => SWAPS[phrase.toLowerCase()]);
}
