import type { DraftSet } from './draftSet';

/** Sets whose name or code has every word typed. A set whose code was typed in full comes first. */
export function searchSets<T extends DraftSet>(sets: T[], typed: string): T[] {
  const words = typed.split(/\s+/).map(lettersAndDigits);
  const matches = sets.filter(({ name, code }) => {
    const plainName = lettersAndDigits(name);
    return words.every(
      (word) => plainName.includes(word) || code.startsWith(word) || isInitials(word, name),
    );
  });
  const isExact = ({ code }: T): boolean => code === words.join('');
  return [...matches.filter(isExact), ...matches.filter((set) => !isExact(set))];
}

/** Such as "tmnt". Anything shorter would be mistaken for a code. */
function isInitials(word: string, name: string): boolean {
  const initials = name
    .split(' ')
    .map(([letter]) => letter)
    .join('');
  return word.length > 3 && initials.toLowerCase().includes(word);
}

/** Decomposing splits an accent from its letter, so that it goes with the punctuation. */
function lettersAndDigits(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{Ll}\p{Lo}\p{Nd}]/gu, '');
}
