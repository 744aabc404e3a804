import type { ReactNode } from 'react';

export interface Ads {
  /** The banner to draw. It is never asked for once `adsRemoved` is true. */
  showBanner(): ReactNode;
}
