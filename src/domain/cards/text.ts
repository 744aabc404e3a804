/** Up to a full stop, keeping a quoted ability in one piece. */
const SENTENCE = /(?:[^."]|"[^"]*[^."]"|"[^"]*"(?= [a-z]))+(?:"[^"]*"|\.)?/g;
/** An ability word or a mode's name, as in "Delirium — " and "• Stun — ". */
const LABEL = /^(• )?([^.:"—]+ — )?/;
const KEYWORD = /^[a-z-]+(?=$|—| \{| \d| for | an? )/i;

export function sentencesOf(line: string): string[] {
  return (line.match(SENTENCE) ?? []).map((sentence) => sentence.trim());
}

/** The text's abilities and modes, one each, without their labels. */
export function linesOf(text: string): string[] {
  return text.split('\n').map((line) => line.replace(LABEL, ''));
}

export function sentencesMatching(text: string, wording: RegExp): string[] {
  if (!wording.test(text)) return [];
  return linesOf(text)
    .flatMap(sentencesOf)
    .filter((sentence) => wording.test(sentence));
}

/** Each keyword in lower case, with its whole wording: "Flashback {2}{U}", "Affinity for Lizards". */
export type Keywords = ReadonlyMap<string, string>;

/** The keywords that a card has itself. One starts its line, or is in a list: "Flash, convoke". */
export function keywordsOf(text: string): Keywords {
  const abilities = text
    .split('\n')
    .flatMap((line) => (line.includes('.') ? [line] : line.split(/[,;] /)));
  return new Map(
    abilities.flatMap((ability) => {
      const keyword = KEYWORD.exec(ability)?.[0];
      return keyword ? [[keyword.toLowerCase(), ability]] : [];
    }),
  );
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function uncapitalise(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
