import type { Progress } from '@/domain/sets/cardDownload';

import { listOf, plural } from './format';

export const cardDataStrings = {
  standard: 'Standard',
  downloading: (name: string): string => `Downloading ${name}`,
  progress: ({ loaded, total }: Progress): string =>
    total > 0 ? `${loaded} of ${total} cards` : 'Connecting…',
  retry: 'Retry',
  retryIn: (seconds: number): string => `Retry in ${seconds} s`,

  missing: (name: string): string => `${name} needs downloading again.`,
  missingHelp: 'The cards are missing or damaged on this phone. Your game is untouched.',
  connectOnce: 'Connect once to download card data',

  title: 'Card data',
  lastUpdate: (moment: string): string => `Updated ${moment}`,
  stored(hasStandard: boolean, setCount: number, bytes: number): string {
    const parts = [
      ...(hasStandard ? ['Standard'] : []),
      ...(setCount > 0 ? [plural(setCount, 'set')] : []),
    ];
    const size = bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
    return `${listOf(parts)} · ${size}`;
  },
  incomplete: 'Some cards are missing',
  updateNow: 'Update now',
  checkingSets: 'Checking for new sets',
  updated: 'Everything is up to date.',
  skipped: (count: number): string => `${plural(count, 'damaged record')} skipped`,
};
