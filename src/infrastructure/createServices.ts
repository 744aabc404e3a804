import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { Services } from '@/domain/ports/Services';

import { systemClock } from './device/clock';
import { deviceDisplay } from './device/display';
import { deviceHaptics } from './device/haptics';
import { createNetwork } from './device/network';
import { createPictures } from './device/pictures';
import { createScryfallSource, userAgentFor } from './scryfall/scryfallSource';
import { cardFiles } from './storage/cardFiles';
import { houseAds } from './store/ads';
import { storeBilling } from './store/billing';

export function createServices(): Services {
  const version = Constants.expoConfig?.version ?? '';
  const userAgent = userAgentFor(version);
  return {
    version,
    cardSource: createScryfallSource({ userAgent, clock: systemClock }),
    keyValues: AsyncStorage,
    files: cardFiles,
    clock: systemClock,
    network: createNetwork(),
    haptics: deviceHaptics,
    display: deviceDisplay,
    pictures: createPictures(userAgent),
    billing: storeBilling,
    ads: houseAds,
  };
}
