import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice, type NoticeProps } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { SettingRow } from '@/components/SettingRow';
import { Tappable } from '@/components/Tappable';
import type { Product } from '@/domain/ports/Billing';
import { usePurchases } from '@/features/purchases/hooks/usePurchases';
import { OWNED_FLAGS } from '@/features/purchases/services/entitlements';
import { useSettings } from '@/state/hooks';
import { productStrings, purchaseStrings } from '@/strings/purchases';

const WAITING: NoticeProps = { icon: 'note', text: purchaseStrings.waiting };
const UNAVAILABLE: NoticeProps = { icon: 'note', text: purchaseStrings.unavailable };

export function PurchasesPanel(): ReactNode {
  const { products, retryProducts, isWaiting, outcome, request } = usePurchases();
  const notice = isWaiting ? WAITING : outcome;

  if (products.length === 0) {
    return (
      <Panel className="p-4">
        <Notice {...(notice ?? UNAVAILABLE)}>
          {retryProducts && (
            <Button look="tonal" label={purchaseStrings.tryAgain} onPress={retryProducts} />
          )}
        </Notice>
      </Panel>
    );
  }
  return (
    <Panel>
      {products.map((product) => (
        <ProductRow
          key={product.id}
          {...product}
          disabled={isWaiting}
          onBuy={() => request(product.id)}
        />
      ))}
      <Tappable
        label={purchaseStrings.restore}
        disabled={isWaiting}
        onPress={() => request('restore')}
      >
        <SettingRow title={purchaseStrings.restore} help={purchaseStrings.restoreHelp}>
          <Icon meaning="restore" size={18} tone="muted" />
        </SettingRow>
      </Tappable>
      {notice && (
        <View className="border-t border-line px-4 py-3">
          <Notice {...notice} />
        </View>
      )}
    </Panel>
  );
}

function ProductRow({
  id,
  price,
  disabled,
  onBuy,
}: Product & { disabled: boolean; onBuy: () => void }): ReactNode {
  const isOwned = useSettings((settings) => settings[OWNED_FLAGS[id]]);
  const { name, help, thanks } = productStrings[id];
  return (
    <View className="border-b border-line">
      <SettingRow title={name} help={isOwned ? thanks : help}>
        {isOwned ? (
          <Pill text={purchaseStrings.owned} tone="protection" />
        ) : (
          <Button
            look="tonal"
            label={purchaseStrings.buy(id, price)}
            shortLabel={price}
            disabled={disabled}
            onPress={onBuy}
          />
        )}
      </SettingRow>
    </View>
  );
}
