import { z } from 'zod';

import { isKnownCost } from '@/domain/mana/cost';

const pictures = z.object({ grid: z.string(), jpeg: z.string(), normal: z.string() }).partial();

const face = z.object({
  name: z.string().min(1),
  mana_cost: z.string().refine(isKnownCost),
  type_line: z.string(),
  oracle_text: z.string(),
  colors: z.array(z.string()).nullish(),
  power: z.string().nullish(),
  toughness: z.string().nullish(),
  image_uris: pictures.nullish(),
});

const printing = z.object({
  id: z.string().min(1),
  oracle_id: z.string().nullish(),
  name: z.string().min(1),
  layout: z.string().nullish(),
  keywords: z.array(z.string()),
  rarity: z.string(),
  set: z.string(),
  set_name: z.string().nullish(),
  collector_number: z.string().nullish(),
  released_at: z.string().nullish(),
  booster: z.boolean().nullish(),
  legalities: z.object({ standard: z.string() }),
  image_uris: pictures.nullish(),
  card_faces: z.array(face).min(1).nullish(),
});

export type FaceRecord = z.infer<typeof face>;

/** One printing, in Scryfall's shape. A one-faced card is its own only face. */
export type CardRecord = z.infer<typeof printing> & { card_faces: FaceRecord[] };

/** Null for a record that fails validation. */
export function checkRecord(raw: unknown): CardRecord | null {
  const record = printing.safeParse(raw).data;
  if (!record) return null;
  if (record.card_faces) return { ...record, card_faces: record.card_faces };
  const onlyFace = face.safeParse(raw).data;
  return onlyFace ? { ...record, card_faces: [onlyFace] } : null;
}
