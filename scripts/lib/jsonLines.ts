import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';

import { parseJson } from '@/domain/json';

/** Each line of a `.jsonl.gz` file, one at a time. A line that is not JSON gives undefined. */
export async function* readJsonLines(path: string): AsyncGenerator<unknown> {
  const text = createGunzip();
  createReadStream(path)
    .on('error', (error) => text.destroy(error))
    .pipe(text);
  try {
    for await (const line of createInterface({ input: text, crlfDelay: Infinity })) {
      if (line.trim() !== '') yield parseJson(line.trim());
    }
  } catch (error) {
    throw new Error(`Could not read ${path} as gzipped JSON lines: ${(error as Error).message}`);
  }
}
