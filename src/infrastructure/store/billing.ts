import type { Billing, BillingResult } from '@/domain/ports/Billing';
import { purchaseStrings } from '@/strings/purchases';

const unavailable: BillingResult = { ok: false, message: purchaseStrings.unavailable };

/** No app store is connected, so nothing is on offer or ever granted. See docs/releasing.md. */
export const storeBilling: Billing = {
  getProducts: async () => [],
  purchase: async () => unavailable,
  restore: async () => unavailable,
};
