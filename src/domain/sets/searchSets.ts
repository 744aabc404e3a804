import type { DraftSet } from './draftSet';

/** Sets whose name or code has every word typed. A set whose code was typed in full comes first. */
export function searchSets<T extends DraftSet>(sets: T[], typed: string): T[] {
  const words = typed.split(/\s+/).map(lettersAndDigits);
  const matches = sets.filter(({ name, code }) => {
    const plainName = lettersAndDigits(name);
    return words.every((word) => plainName.includes(word) || code.startsWith(word));
  });
  const isExact = ({ code }: T): boolean => code === words.join('');
  return [...matches.filter(isExact), ...matches.filter((set) => !isExact(set))];
}

/** Decomposing splits an accent from its letter, so that it goes with the punctuation. */
function lettersAndDigits(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{Ll}\p{Lo}\p{Nd}]/gu, '');
}
