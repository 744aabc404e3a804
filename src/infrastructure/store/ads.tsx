import { Text } from 'react-native';

import type { Ads } from '@/domain/ports/Ads';
import { purchaseStrings } from '@/strings/purchases';

/** Holdup's own banner. See docs/releasing.md to connect an ad network. */
export const houseAds: Ads = {
  showBanner: () => (
    <Text className="font-regular text-small text-muted">{purchaseStrings.houseBanner}</Text>
  ),
};
