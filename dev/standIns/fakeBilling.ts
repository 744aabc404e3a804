import type { Billing, BillingResult, Product, ProductId } from '@/domain/ports/Billing';
import type { KeyValueStore } from '@/domain/ports/Storage';

import type { Switches } from '../switches';

export const RECEIPTS_KEY = 'dev.receipts';

const PRODUCTS: Product[] = [
  { id: 'remove_ads', price: '$2.99' },
  { id: 'support', price: '$4.99' },
];

const REFUSALS = {
  cancel: 'The purchase was cancelled.',
  fail: 'The store could not complete this request.',
  'no store': 'No store is connected.',
};

/** An app store that keeps its own receipts, and ends each request as `decide` says. */
export function createFakeBilling(
  receipts: KeyValueStore,
  decide: () => Promise<Switches['purchases']>,
): Billing {
  async function transact(bought: ProductId[]): Promise<BillingResult> {
    const outcome = await decide();
    if (outcome !== 'succeed') return { ok: false, message: REFUSALS[outcome] };

    const owned: ProductId[] = JSON.parse((await receipts.getItem(RECEIPTS_KEY)) ?? '[]');
    const purchased = [...new Set([...owned, ...bought])];
    await receipts.setItem(RECEIPTS_KEY, JSON.stringify(purchased));
    return { ok: true, purchased };
  }

  return {
    getProducts: async () => ((await decide()) === 'no store' ? [] : PRODUCTS),
    purchase: (id) => transact([id]),
    restore: () => transact([]),
  };
}
