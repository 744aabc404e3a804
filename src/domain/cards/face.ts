import { parseCost, type Cost } from '@/domain/mana/cost';

import type { CardRecord, FaceRecord } from './record';
import { keywordsOf, type Keywords } from './text';

/** What the rules need to know about one face. */
export type Face = {
  typeLine: string;
  /** Rules text without reminder text, and with "this spell" or the like for the card's name. */
  text: string;
  keywords: Keywords;
  /** Null for a face that cannot be cast. */
  cost: Cost | null;
  isInstantSpeed: boolean;
  isCreature: boolean;
  /** The second face of a `prepare` card, which is cast from the battlefield. */
  isPreparedSpell: boolean;
};

const REMINDER_TEXT = / ?\([^)]*\)/g;
/** A legend's text drops its title: "Aang, Swift Savior" calls itself "Aang". */
const TITLE = /(,| the | of ).*/;

export function readFace(record: CardRecord, position: number): Face {
  const face = record.card_faces[position];
  const typeLine = face.type_line;
  const text = withoutOwnName(face.oracle_text.replace(REMINDER_TEXT, ''), face).trim();
  const keywords = keywordsOf(text);
  const canBeCast = face.mana_cost !== '' && !/\bLand\b/.test(typeLine);
  return {
    typeLine,
    text,
    keywords,
    cost: canBeCast ? parseCost(face.mana_cost) : null,
    isInstantSpeed: canBeCast && (typeLine.includes('Instant') || keywords.has('flash')),
    isCreature: typeLine.includes('Creature') || keywords.has('ninjutsu'),
    isPreparedSpell: record.layout === 'prepare' && position > 0,
  };
}

function withoutOwnName(text: string, { name, type_line: typeLine }: FaceRecord): string {
  if (/Instant|Sorcery/.test(typeLine)) {
    const nameIsVerb = text.includes(`${name} target`);
    return nameIsVerb ? text : text.replaceAll(name, 'this spell');
  }
  const self = typeLine.includes('Creature') ? 'this creature' : 'this permanent';
  const shortName = typeLine.includes('Legendary') ? name.replace(TITLE, '') : name;
  return text.replaceAll(name, self).replaceAll(shortName, self);
}
