/** Up to a full stop, keeping a quoted ability in one piece. */
const SENTENCE = /(?:[^."]|"[^"]*[^."]"|"[^"]*"(?= [a-z]))+(?:"[^"]*"|\.)?/g;
/** An ability word or a mode's name, as in "Delirium — " and "• Stun — ". */
const LABEL = /^(• )?([^.:"—]+ — )?/;

export function sentencesOf(line: string): string[] {
  return (line.match(SENTENCE) ?? []).map((sentence) => sentence.trim());
}

/** The text's abilities and modes, one each, without their labels. */
export function linesOf(text: string): string[] {
  return text.split('\n').map((line) => line.replace(LABEL, ''));
}

/**
 * A keyword that the card has itself, with what follows it: "Flashback {2}{U}", "Affinity for
 * Lizards". A keyword starts its line, or stands in a list such as "Flash, convoke".
 */
export function findKeyword(text: string, keyword: string): string | undefined {
  if (!text.includes(keyword) && !text.includes(capitalise(keyword))) return undefined;
  const start = new RegExp(`^${keyword}($|—| \\{| \\d| for | an? )`, 'i');
  return text
    .split('\n')
    .flatMap((line) => (line.includes('.') ? [line] : line.split(/[,;] /)))
    .find((ability) => start.test(ability));
}

export function hasKeyword(text: string, keyword: string): boolean {
  return findKeyword(text, keyword) !== undefined;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function uncapitalise(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
