import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { NoticeProps } from '@/components/Notice';
import type { BillingResult, Product, ProductId } from '@/domain/ports/Billing';
import { grantsFor } from '@/features/purchases/services/entitlements';
import { useServices, useStores } from '@/state/contexts';
import { purchaseStrings } from '@/strings/purchases';

type Request = ProductId | 'restore';

type Purchases = {
  products: Product[];
  /** Set when the store could not list its products. */
  retryProducts: (() => void) | null;
  isWaiting: boolean;
  /** What to say about the last request, if anything. */
  outcome: NoticeProps | null;
  request: (what: Request) => void;
  dismissOutcome: () => void;
};

const mutationKey = ['billing'];

export function usePurchases(): Purchases {
  const { billing } = useServices();
  const { settings } = useStores();
  const client = useQueryClient();

  const products = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
  const { mutate, data, isError, reset } = useMutation({
    mutationKey,
    async mutationFn(what: Request) {
      const result = await (what === 'restore' ? billing.restore() : billing.purchase(what));
      if (result.ok) settings.setState(grantsFor(result.purchased));
      return outcomeOf(what, result);
    },
  });
  const isBusy = useIsMutating({ mutationKey }) > 0;

  return {
    products: products.data ?? [],
    retryProducts: products.isError ? () => void products.refetch() : null,
    isWaiting: isBusy || products.isPending,
    outcome: isError ? { icon: 'problem', text: purchaseStrings.unreachable } : (data ?? null),
    request(what) {
      // Asked afresh, since a second tap can land before the button is drawn as disabled.
      if (client.isMutating({ mutationKey }) === 0) mutate(what);
    },
    dismissOutcome: reset,
  };
}

/** A purchase that succeeded needs no notice: its row says thank you. */
function outcomeOf(what: Request, result: BillingResult): NoticeProps | null {
  if (!result.ok) return { icon: 'problem', text: result.message };
  if (what !== 'restore') return null;
  if (result.purchased.length === 0)
    return { icon: 'note', text: purchaseStrings.nothingToRestore };
  return { icon: 'chosen', text: purchaseStrings.restored(result.purchased) };
}
