import { z } from 'zod';

import { DownloadError, rejectIfCorrupt } from '@/domain/failure';

import { newestFirst, setCodeSchema, type BonusSheet, type DraftSet } from './draftSet';

const setRecordSchema = z.object({
  code: setCodeSchema,
  name: z.string().min(1),
  set_type: z.string(),
  released_at: z.iso.date().nullish(),
  card_count: z.number(),
  parent_set_code: z.string().nullish(),
  digital: z.boolean().nullish(),
});
type SetRecord = z.infer<typeof setRecordSchema>;

const DRAFTED_TYPES = ['core', 'expansion', 'masters', 'draft_innovation'];
const NOT_DRAFT_POOLS = ['plst', 'jmp', 'j21', 'j22', 'mb2', 'mbc', 'ren', 'rin'];
const BONUS_SHEET_TYPES = ['masterpiece', 'expansion'];
const SPECIAL_GUESTS = 'spg';

/** Bonus sheets that nothing in Scryfall's set list ties to their set. */
const UNLINKED_SHEETS = new Map<string, BonusSheet>([
  ['spm', { code: 'mar', numbers: { from: 1, to: 40 } }],
  ['msh', { code: 'mar', numbers: { from: 41, to: 100 } }],
  ['tla', { code: 'tle', numbers: { from: 1, to: 61 } }],
]);

/** The sets that are drafted, newest first, out of Scryfall's whole set list. */
export function importSets(rawRecords: unknown[]): DraftSet[] {
  const records = rawRecords.flatMap((raw) => setRecordSchema.safeParse(raw).data ?? []);
  rejectIfCorrupt(rawRecords.length - records.length, rawRecords.length);

  const sets = records.filter(isDrafted).map((record) => ({
    code: record.code,
    name: record.name,
    setType: record.set_type,
    releasedAt: record.released_at ?? null,
    bonusSheets: bonusSheetsOf(record, records),
  }));
  if (sets.length === 0) throw new DownloadError({ reason: 'badAnswer' });
  return sets.sort(newestFirst);
}

function isDrafted(set: SetRecord): boolean {
  return (
    DRAFTED_TYPES.includes(set.set_type) &&
    !set.parent_set_code &&
    set.card_count > 0 &&
    !NOT_DRAFT_POOLS.includes(set.code)
  );
}

function bonusSheetsOf(set: SetRecord, all: SetRecord[]): BonusSheet[] {
  const sheets: BonusSheet[] = all
    .filter((child) => child.parent_set_code === set.code)
    .filter((child) => !child.digital && BONUS_SHEET_TYPES.includes(child.set_type))
    .map(({ code }) => ({ code }));
  if (set.released_at) sheets.push({ code: SPECIAL_GUESTS, releasedAt: set.released_at });
  const unlinked = UNLINKED_SHEETS.get(set.code);
  return unlinked ? [...sheets, unlinked] : sheets;
}
