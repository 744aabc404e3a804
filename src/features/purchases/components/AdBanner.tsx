import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Link } from '@/components/Link';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { usePurchases } from '@/features/purchases/hooks/usePurchases';
import { useServices } from '@/state/contexts';
import { useSettings } from '@/state/hooks';
import { productStrings, purchaseStrings } from '@/strings/purchases';
import { useIsTextLarge } from '@/theme/Look';

export const AdBanner = memo(function AdBanner(): ReactNode {
  const adsRemoved = useSettings((settings) => settings.adsRemoved);
  if (adsRemoved) return null;
  return (
    <View className="border-t border-line px-3">
      <BannerContent />
    </View>
  );
});

function BannerContent(): ReactNode {
  const { ads } = useServices();
  const { products, isWaiting, outcome, request, dismissOutcome } = usePurchases();
  const isTextLarge = useIsTextLarge();

  return (
    <>
      {outcome && (
        <Notice {...outcome}>
          <Link label={purchaseStrings.dismiss} onPress={dismissOutcome} />
        </Notice>
      )}
      <View
        className={isTextLarge ? 'items-start gap-1 py-2' : 'min-h-12 flex-row items-center gap-2'}
      >
        <Pill text={purchaseStrings.ad} tone="muted" />
        <View className="max-w-full shrink grow">{ads.showBanner()}</View>
        {products.some(({ id }) => id === 'remove_ads') && (
          <Link
            label={productStrings.remove_ads.name}
            disabled={isWaiting}
            onPress={() => request('remove_ads')}
          />
        )}
      </View>
    </>
  );
}
