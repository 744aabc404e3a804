const NUMBER_WORDS = [
  'zero',
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];

export function inWords(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}

export function plural(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function listOf(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "blue", "blue" and "red" give "two blue and one red". */
export function countedList(items: string[]): string {
  const countOf = (item: string): number => items.filter((other) => other === item).length;
  return listOf([...new Set(items)].map((item) => `${inWords(countOf(item))} ${item}`));
}
