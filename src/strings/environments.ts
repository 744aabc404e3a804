import type { CardSet } from '@/domain/sets/draftSet';

import { formatMonth } from './dates';
import { plural } from './format';

export const environmentStrings = {
  title: 'Environment',
  standardFacts: (cardCount?: number): string[] =>
    cardCount ? [plural(cardCount, 'instant-speed card')] : [],
  draftAndSealed: 'Draft and sealed',
  search: 'Set name or code',
  shortSearch: 'Search',
  clearSearch: 'Clear search',
  preview: 'Preview',
  notDownloaded: 'Not downloaded',
  needsConnection: 'Connect to download',
  inUse: 'In use',
  offline: 'You’re offline. Only downloaded sets can be chosen.',
  loadingSets: 'Loading the set list',
  noMatch: (typed: string): string => `No set matches “${typed.trim()}”.`,
  noMatchHelp: 'Try part of its name, or its three-letter code.',

  setFacts({ releasedAt, downloaded, cardCount, isPreview }: CardSet): string[] {
    const facts = releasedAt ? [formatMonth(releasedAt)] : [];
    if (!downloaded) return facts;
    return [...facts, cardCount === 0 && isPreview ? 'No instants yet' : plural(cardCount, 'card')];
  },
};
