import type { Ads } from './Ads';
import type { Billing } from './Billing';
import type { CardSource } from './CardSource';
import type { Clock, Display, Haptics, Network, Pictures } from './Device';
import type { FileStore, KeyValueStore } from './Storage';

/** Everything outside the app. An entry point builds these and hands them in. */
export type Services = {
  version: string;
  cardSource: CardSource;
  keyValues: KeyValueStore;
  files: FileStore;
  clock: Clock;
  network: Network;
  haptics: Haptics;
  display: Display;
  pictures: Pictures;
  billing: Billing;
  ads: Ads;
};
