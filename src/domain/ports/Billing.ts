export type ProductId = 'remove_ads' | 'support';

/** `price` is as the store formats it, currency included. */
export type Product = { id: ProductId; price: string };

/** The ids that the player owns, or the store's own message for a cancelled or failed attempt. */
export type BillingResult = { ok: true; purchased: ProductId[] } | { ok: false; message: string };

export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(id: ProductId): Promise<BillingResult>;
  restore(): Promise<BillingResult>;
}
