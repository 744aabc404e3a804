import { z } from 'zod';

/** Codes go into search queries and file names, so they may hold nothing but letters and digits. */
export const setCodeSchema = z.string().regex(/^[a-z0-9]+$/);

/** Cards of another set that come in a draft set's boosters. */
const bonusSheetSchema = z.object({
  code: setCodeSchema,
  releasedAt: z.iso.date().optional(),
  numbers: z.object({ from: z.number(), to: z.number() }).optional(),
});
export type BonusSheet = z.infer<typeof bonusSheetSchema>;

export const draftSetSchema = z.object({
  code: setCodeSchema,
  name: z.string(),
  setType: z.string(),
  releasedAt: z.iso.date().nullable(),
  bonusSheets: z.array(bonusSheetSchema),
});
export type DraftSet = z.infer<typeof draftSetSchema>;

/** A draft set as it stands on this phone today. */
export type CardSet = DraftSet & {
  isPreview: boolean;
  downloaded: boolean;
  /** How many instant-speed cards are stored for it. */
  cardCount: number;
};

export function isPreview({ releasedAt }: DraftSet, now: number): boolean {
  return releasedAt !== null && Date.parse(releasedAt) > now;
}

/** Sets without a date come last. */
export function newestFirst(a: DraftSet, b: DraftSet): number {
  return (b.releasedAt ?? '').localeCompare(a.releasedAt ?? '');
}

export function downloadedFirst(sets: CardSet[]): CardSet[] {
  return [...sets].sort((a, b) => Number(b.downloaded) - Number(a.downloaded));
}
