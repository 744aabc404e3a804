import type { CardRecord, FaceRecord } from '@/domain/cards/record';

import { CARD_TABLES } from './cardTables';
import { drawPicture } from './drawPicture';

const DAY_MS = 24 * 60 * 60 * 1000;
const RARITY_NAMES: Record<string, string> = {
  C: 'common',
  U: 'uncommon',
  R: 'rare',
  M: 'mythic',
  S: 'special',
};
const KEYWORDS = /^(Flash|Spree|Tiered)\b/gm;

/** Dates count from today, so that the preview stays a preview. */
const SETS = [
  { code: 'glm', name: 'The Glass Meridian', set_type: 'expansion', daysOld: -30 },
  {
    code: 'efc',
    name: 'Emberfall Crossing',
    set_type: 'expansion',
    daysOld: 60,
    hasPictures: true,
  },
  {
    code: 'efr',
    name: 'Emberfall Relics',
    set_type: 'masterpiece',
    daysOld: 60,
    parent_set_code: 'efc',
  },
  { code: 'vae', name: "Vaël's Deep", set_type: 'expansion', daysOld: 150 },
] as const;
type SampleSet = (typeof SETS)[number];

export const sampleCardRecords = SETS.flatMap(recordsOf);

export const sampleSetRecords = SETS.map((set) => ({
  ...set,
  released_at: new Date(Date.now() - set.daysOld * DAY_MS).toISOString().slice(0, 10),
  card_count: sampleCardRecords.filter((record) => record.set === set.code).length,
}));

function recordsOf(set: SampleSet): CardRecord[] {
  const records: CardRecord[] = [];
  for (const row of CARD_TABLES[set.code].trim().split('\n')) {
    const [rarity, ...cells] = row.split('|').map((cell) => cell.trim());
    const face = toFace(cells);
    if (rarity === '+') records.at(-1)?.card_faces.push(face);
    else records.push(toRecord(set, records.length + 1, RARITY_NAMES[rarity], face));
  }
  return records;
}

function toFace([name, cost, type, ...text]: string[]): FaceRecord {
  const [typeLine, power, toughness] = type.split(/ (\d+)\/(\d+)$/);
  return {
    name,
    mana_cost: cost,
    type_line: typeLine,
    oracle_text: text.join('\n'),
    power,
    toughness,
  };
}

function toRecord(set: SampleSet, number: number, rarity: string, face: FaceRecord): CardRecord {
  const isInStandard = set.set_type === 'expansion' && set.daysOld > 0;
  return {
    id: `${set.code}-${number}`,
    name: face.name,
    keywords: face.oracle_text.match(KEYWORDS) ?? [],
    rarity,
    set: set.code,
    set_name: set.name,
    collector_number: String(number),
    legalities: { standard: isInStandard ? 'legal' : 'not_legal' },
    image_uris: 'hasPictures' in set ? { grid: drawPicture(face, number) } : undefined,
    card_faces: [face],
  };
}
