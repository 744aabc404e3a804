import { EMPTY_POOL, MAX_PER_SOURCE, type ManaPool } from '@/domain/mana/pool';
import { SOURCES, type Source } from '@/domain/mana/sources';

/** One source a word, such as "W WU flex". Case and the order of a dual's letters do not matter. */
export function parsePool(text: string): ManaPool {
  const pool = { ...EMPTY_POOL };
  for (const word of text.match(/[^\s,{}]+/g) ?? []) {
    const source = toSource(word);
    pool[source] += 1;
    if (pool[source] > MAX_PER_SOURCE)
      throw new Error(`A pool holds at most ${MAX_PER_SOURCE} of ${source}.`);
  }
  return pool;
}

function toSource(word: string): Source {
  const letters = word.toUpperCase().replace('/', '');
  const spellings = [letters, [...letters].reverse().join('')];
  const source = SOURCES.find((name) => spellings.includes(name.toUpperCase()));
  if (source) return source;
  throw new Error(
    `"${word}" is not a source. Give one a word: W, U, B, R, G, C, flex, or a dual land such as WU.`,
  );
}
