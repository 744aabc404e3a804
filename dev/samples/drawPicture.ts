import type { FaceRecord } from '@/domain/cards/record';
import { symbolsOf } from '@/domain/mana/cost';
import { typesIn } from '@/domain/mana/sources';
import { DISC_COLOURS, TINTS } from '@/theme/gameColours';

/** A card frame around a sun and hills that differ with the card's number, as a data URL. */
export function drawPicture(face: FaceRecord, number: number): string {
  const type = typesIn(face.mana_cost)[0] ?? 'C';
  const hill = (step: number): number => 210 + ((number * step) % 120);
  const lines = face.oracle_text.match(/.{1,36}(?=\s|$)/g) ?? [];

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="488" height="680" viewBox="0 0 488 680" font-family="serif">
    <rect width="488" height="680" rx="24"/>
    <rect x="18" y="18" width="452" height="644" rx="10" fill="${DISC_COLOURS[type]}"/>
    <rect x="36" y="84" width="416" height="296" fill="${TINTS[type]}"/>
    <circle cx="${100 + ((number * 67) % 290)}" cy="170" r="48" fill="#fff" opacity="0.8"/>
    <path d="M36 380V${hill(31)}L170 ${hill(53)}L310 ${hill(17)}L452 ${hill(71)}V380Z" opacity="0.55"/>
    <rect x="36" y="432" width="416" height="212" fill="#fff" opacity="0.6"/>
    <text x="38" y="62" font-size="28">${toXml(face.name)}</text>
    <text x="450" y="62" font-size="26" text-anchor="end">${symbolsOf(face.mana_cost).join('')}</text>
    <text x="38" y="415" font-size="24">${toXml(face.type_line)}</text>
    ${lines.map((line, row) => `<text x="46" y="${464 + row * 28}" font-size="20">${toXml(line)}</text>`).join('')}
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** Also leaves only ASCII, which `btoa` needs. */
function toXml(text: string): string {
  return text.replace(/[^\w ]/g, (character) => `&#${character.charCodeAt(0)};`);
}
