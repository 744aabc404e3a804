import type { Card, Kind } from '@/domain/cards/card';
import { onePrintingEach } from '@/domain/sets/cardPool';

import { importFile } from './lib/cardFile';
import { run } from './lib/run';
import { readTags } from './lib/tags';

type Judged = Card & { oracleId: string };
type Measure = {
  title: string;
  kinds: Kind[];
  shouldFind: (oracleId: string) => boolean;
  countsAsRight?: (oracleId: string) => boolean;
};

run(async () => {
  const [cardsPath, tagsPath] = process.argv.slice(2);
  if (!tagsPath) throw new Error('Usage: npm run accuracy -- <cards.jsonl.gz> <tags.jsonl.gz>');

  const { printings } = await importFile(cardsPath);
  const cards = onePrintingEach(printings)
    .filter(({ record, cards }) => record.card_faces.length === 1 && cards[0].isInstantSpeed)
    .map(({ record, cards }) => ({ ...cards[0], oracleId: record.oracle_id ?? '' }));

  console.log(`${cards.length} one-faced instant or flash cards`);
  for (const measure of measures(await readTags(tagsPath))) report(measure, cards);
});

function measures(tagged: (slug: string) => Set<string>): Measure[] {
  const counterspells = tagged('counterspell');
  const creatureRemoval = tagged('removal-creature');
  const anyRemoval = tagged('removal');
  const tricks = new Set([...tagged('combat-trick'), ...tagged('protects-creature')]);
  return [
    {
      title: 'Counterspell',
      kinds: ['counterspell'],
      shouldFind: (id) => counterspells.has(id),
      countsAsRight: (id) => counterspells.has(id),
    },
    {
      title: 'Removal',
      kinds: ['removal'],
      shouldFind: (id) => creatureRemoval.has(id) && !counterspells.has(id),
      countsAsRight: (id) => anyRemoval.has(id),
    },
    {
      title: 'Combat Trick or Protection',
      kinds: ['trick', 'protection'],
      shouldFind: (id) => tricks.has(id) && !creatureRemoval.has(id) && !counterspells.has(id),
    },
  ];
}

function report({ title, kinds, shouldFind, countsAsRight }: Measure, cards: Judged[]): void {
  const wanted = cards.filter((card) => shouldFind(card.oracleId));
  const missed = wanted.filter((card) => !kinds.includes(card.kind));
  printScore(`${title} recall`, wanted, missed);

  if (!countsAsRight) return;
  const found = cards.filter((card) => kinds.includes(card.kind));
  const untagged = found.filter((card) => !countsAsRight(card.oracleId));
  printScore(`${title} precision`, found, untagged);
}

function printScore(title: string, all: Judged[], disagreements: Judged[]): void {
  const agreed = all.length - disagreements.length;
  const score = all.length > 0 ? `${((100 * agreed) / all.length).toFixed(1)}%` : 'no cards';
  console.log(`\n${title}: ${score} (${agreed} of ${all.length})`);
  for (const { name, kind, oracleText } of disagreements) {
    console.log(`  ${name} [ours: ${kind}] ${oracleText.replaceAll('\n', ' / ')}`);
  }
}
