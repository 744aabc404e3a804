import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/domain/ports/Services';
import { ServicesContext } from '@/state/contexts';

const routes = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();

/** The whole app, over the services that an entry point hands in. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
