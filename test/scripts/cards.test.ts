import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';

import { EMPTY_POOL } from '@/domain/mana/pool';
import { parsePool } from '~/scripts/lib/parsePool';
import { face, record } from '~/test/support/builders';
import { startScryfall, status } from '~/test/support/fakeScryfall';

const folder = mkdtempSync(join(tmpdir(), 'holdup-'));
const file = join(folder, 'cards.jsonl.gz');
const RECORDS = [
  record({ id: 'a', ...face('{1}{U}', 'Instant', 'Counter target spell.', 'Deny') }),
  record(face('{R}', 'Instant', 'Zap deals 2 damage to any target.', 'Zap')),
];

let scryfall: Awaited<ReturnType<typeof startScryfall>>;
beforeAll(() =>
  writeFileSync(file, gzipSync(RECORDS.map((line) => JSON.stringify(line)).join('\r\n'))),
);
beforeEach(async () => {
  scryfall = await startScryfall();
});
afterAll(() => rmSync(folder, { recursive: true }));

async function cards(...words: string[]) {
  const env = { ...process.env, SCRYFALL_URL: scryfall.address };
  return (await promisify(execFile)('npm', ['run', '-s', 'cards', '--', ...words], { env })).stdout;
}

it('prints the sections that the mana affords', async () => {
  expect(await cards(file, '--mana', 'R')).toBe(
    '\nRemoval (1)\n  Zap {R} (common): Deals 2 damage to any target.\n',
  );
});

it('prints a line of JSON for each listed card', async () => {
  expect(JSON.parse(await cards(file, '--mana', 'W WU', '--json'))).toEqual({
    recordId: 'a',
    name: 'Deny',
    ways: [{ cost: '{1}{U}', kind: 'counterspell', condition: null }],
  });
});

it('downloads a set by its code', async () => {
  expect(await cards('ABC')).toContain('Other (100)');
});

it('exits non-zero and says why when a download fails', async () => {
  scryfall.faults.set(2, status(500));
  await expect(cards('standard')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('error 500'),
  });
});

it('names a file that it cannot read', async () => {
  await expect(cards('nowhere.jsonl.gz')).rejects.toThrow('Could not read nowhere.jsonl.gz');
});

describe('--mana', () => {
  it('is read as people type it', () => {
    expect(parsePool(' w,  uw {G} FLEX ')).toEqual({ ...EMPTY_POOL, W: 1, WU: 1, G: 1, flex: 1 });
  });

  it('names a word that is no source', () => {
    expect(() => parsePool('W purple')).toThrow('"purple" is not a source');
  });
});
