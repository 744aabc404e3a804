import { OWN_TIMING_KEYWORDS } from '@/domain/cards/ways/keywords';
import type { BonusSheet, DraftSet } from '@/domain/sets/draftSet';

/** Every card that could have a way to be played at instant speed. The importer decides. */
const SPEED = anyOf([
  't:instant',
  'kw:flash',
  'o:"had flash"',
  'o:"has flash"',
  'o:"discard this card"',
  'o:"you cycle this card"',
  ...Object.keys(OWN_TIMING_KEYWORDS).map((keyword) => `kw:${keyword}`),
]);

/** The set types keep out Commander printings, which have other rarities. */
const STANDARD = 'f:standard (st:core or st:expansion) game:paper';

/** The search for a draft set's pool, or for Standard when `set` is null. */
export function searchPath(set: DraftSet | null): string {
  if (!set) return search(STANDARD);
  return `${search(anyOf([`e:${set.code}`, ...set.bonusSheets.map(sheetTerms)]))}&unique=prints`;
}

function search(pool: string): string {
  return `/cards/search?q=${encodeURIComponent(`${pool} ${SPEED}`)}`;
}

function sheetTerms({ code, releasedAt, numbers }: BonusSheet): string {
  if (releasedAt) return `(e:${code} date=${releasedAt})`;
  if (numbers) return `(e:${code} cn>=${numbers.from} cn<=${numbers.to})`;
  return `e:${code}`;
}

function anyOf(terms: string[]): string {
  return `(${terms.join(' or ')})`;
}
