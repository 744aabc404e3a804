import { z } from 'zod';

import { KINDS, RARITIES, type Card } from '@/domain/cards/card';
import { parseCost, type Cost } from '@/domain/mana/cost';
import { draftSetSchema } from '@/domain/sets/draftSet';
import { storedFormat } from '@/state/storedFormat';

const savedFile = z.object({ name: z.string(), bytes: z.number(), savedAt: z.number() });
export type SavedFile = z.infer<typeof savedFile>;

/** A downloaded environment. `set` is null for Standard. */
const shelf = z.object({
  file: savedFile,
  set: draftSetSchema.nullable(),
  cardCount: z.number(),
  skipped: z.number(),
});
export type Shelf = z.infer<typeof shelf>;

const index = z.object({
  /** Goes up with every save, and makes each file's name new. */
  revision: z.number(),
  setList: savedFile.nullable(),
  shelves: z.record(z.string(), shelf),
});
export type LibraryIndex = z.infer<typeof index>;

/** A cost is stored as its text alone, which keeps Standard well under a megabyte. */
const cost = z.string().transform(parseCost);

function costAsText(key: string, value: unknown): unknown {
  return value && (key === 'cost' || key === 'total') ? (value as Cost).text : value;
}

const printedFace = z.object({
  name: z.string(),
  manaCost: z.string(),
  typeLine: z.string(),
  oracleText: z.string(),
  stats: z.string().nullable(),
});

const way = z.object({
  cost,
  kind: z.enum(KINDS),
  condition: z.string().nullable(),
  gist: z.string(),
});

const card = printedFace.extend({
  id: z.string(),
  recordId: z.string(),
  manaValue: z.number(),
  cost,
  keywords: z.array(z.string()),
  colors: z.array(z.string()),
  rarity: z.enum(RARITIES),
  setCode: z.string(),
  setName: z.string(),
  isBonus: z.boolean(),
  standardLegal: z.boolean(),
  isInstantSpeed: z.boolean(),
  kind: z.enum(KINDS),
  imageUrl: z.string().nullable(),
  ways: z.array(way).min(1),
  extraCosts: z.array(z.object({ label: z.string(), total: cost.nullable() })),
  otherFaces: z.array(printedFace),
});

export const indexFormat = storedFormat(1, index);
export const setListFormat = storedFormat(1, z.array(draftSetSchema));
export const cardsFormat = storedFormat<Card[]>(1, z.array(card), costAsText);
