import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/domain/ports/Services';
import { ServicesProvider } from '@/features/shell/components/ServicesProvider';

const routes = require.context('./app', true, /\.tsx$/);

void preventAutoHideAsync();

/** The whole app, over the services that an entry point hands in. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
