import { parseCost } from '@/domain/mana/cost';
import { COLOURS } from '@/domain/mana/sources';

import { RARITIES, type Card, type PrintedFace } from './card';
import { findExtraCosts } from './extraCosts';
import { readFace } from './face';
import { checkRecord, type CardRecord, type FaceRecord } from './record';
import { findWays } from './ways/findWays';

/** A valid record, with a card for each face that can be played at instant speed. */
export type Printing = { record: CardRecord; cards: Card[] };

/** Null for a record that fails validation. */
export function importRecord(raw: unknown): Printing | null {
  const record = checkRecord(raw);
  if (!record) return null;
  // A reversible card is always a second printing of an ordinary one.
  const faces = record.layout === 'reversible_card' ? [] : record.card_faces;
  return { record, cards: faces.flatMap((_, position) => importFace(record, position) ?? []) };
}

function importFace(record: CardRecord, position: number): Card | null {
  const face = readFace(record, position);
  const ways = findWays(face);
  if (ways.length === 0) return null;

  const printed = record.card_faces[position];
  const cost = parseCost(printed.mana_cost);
  const pictures = printed.image_uris ?? record.image_uris;
  return {
    id: `${record.id}:${position}`,
    recordId: record.id,
    manaValue: cost.manaValue,
    cost,
    keywords: ownKeywords(record, printed),
    colors: printed.colors ?? COLOURS.filter((colour) => cost.text.includes(colour)),
    rarity: RARITIES.find((rarity) => rarity === record.rarity) ?? 'special',
    setCode: record.set,
    setName: record.set_name ?? record.set.toUpperCase(),
    isBonus: false,
    standardLegal: record.legalities.standard === 'legal',
    isInstantSpeed: face.isInstantSpeed,
    kind: ways[0].kind,
    imageUrl: pictures?.grid ?? pictures?.jpeg ?? pictures?.normal ?? null,
    ways,
    extraCosts: findExtraCosts(face),
    otherFaces: record.card_faces.filter((other) => other !== printed).map(toPrintedFace),
    ...toPrintedFace(printed),
  };
}

function toPrintedFace(face: FaceRecord): PrintedFace {
  return {
    name: face.name,
    manaCost: face.mana_cost,
    typeLine: face.type_line,
    oracleText: face.oracle_text,
    stats: face.power && face.toughness ? `${face.power}/${face.toughness}` : null,
  };
}

/** A record's keywords merge its faces, so each face keeps those that its own text has, whole. */
function ownKeywords({ keywords, card_faces: faces }: CardRecord, face: FaceRecord): string[] {
  if (faces.length === 1) return keywords;
  const text = spacedWords(face.oracle_text);
  return keywords.filter((keyword) => text.includes(spacedWords(keyword)));
}

function spacedWords(text: string): string {
  return ` ${text.toLowerCase().replace(/\W+/g, ' ').trim()} `;
}
