import type { ProductId } from '@/domain/ports/Billing';
import type { Settings } from '@/state/settingsStore';

/** The setting that records each product. */
export const OWNED_FLAGS = { remove_ads: 'adsRemoved', support: 'supportPurchased' } as const;

/** Only ever grants: a store that lists nothing takes nothing away. */
export function grantsFor(purchased: ProductId[]): Partial<Settings> {
  return Object.fromEntries(purchased.map((id) => [OWNED_FLAGS[id], true]));
}
