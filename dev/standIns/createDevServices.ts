import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Services } from '@/domain/ports/Services';
import { createServices } from '@/infrastructure/createServices';
import { createScryfallSource, userAgentFor } from '@/infrastructure/scryfall/scryfallSource';

import { sampleSource } from '../samples/sampleSource';
import { switches } from '../switches';
import { browserStandIns } from './browser';
import { createFakeBilling } from './fakeBilling';
import { switchedNetwork, switchedSource } from './switchedConnection';

/** The real services, less the store, live Scryfall, and whatever a browser lacks. */
export function createDevServices(): Services {
  const device = { ...createServices(), ...(Platform.OS === 'web' && browserStandIns) };
  const { clock, version } = device;

  const address = process.env.EXPO_PUBLIC_SCRYFALL_URL;
  const source = address
    ? createScryfallSource({ address, clock, userAgent: userAgentFor(version) })
    : sampleSource;

  return {
    ...device,
    cardSource: switchedSource(source, clock),
    network: switchedNetwork(device.network),
    billing: createFakeBilling(AsyncStorage, async () => {
      await clock.sleep(500);
      return switches.getState().purchases;
    }),
  };
}
