import type { ProductId } from '@/domain/ports/Billing';

import { listOf } from './format';

export const productStrings: Record<ProductId, { name: string; help: string; thanks: string }> = {
  remove_ads: {
    name: 'Remove Ads',
    help: 'One time. Hides the banner.',
    thanks: 'The banner is gone for good.',
  },
  support: {
    name: 'Support',
    help: 'A thank-you to the makers.',
    thanks: 'Thank you for supporting Holdup!',
  },
};

export const purchaseStrings = {
  title: 'Purchases',
  buy: (id: ProductId, price: string): string => `${productStrings[id].name}, ${price}`,
  owned: 'Purchased',
  restore: 'Restore',
  restoreHelp: 'Bought before? Get it back here.',
  restored: (ids: ProductId[]): string =>
    `Restored ${listOf(ids.map((id) => productStrings[id].name))}.`,
  nothingToRestore: 'No earlier purchases were found.',
  waiting: 'Waiting for the store…',
  unavailable: 'Purchases aren’t available right now.',
  tryAgain: 'Try again',
  unreachable: 'Couldn’t reach the store. Try again.',

  ad: 'Ad',
  houseBanner: 'Holdup is free. Tell a friend.',
  dismiss: 'Dismiss',
};
