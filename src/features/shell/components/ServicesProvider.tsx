import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import type { Services } from '@/domain/ports/Services';
import { ServicesContext } from '@/state/contexts';

/** Holdup decides for itself what to do offline and when to try again. */
const PLAIN = { networkMode: 'always', retry: false, gcTime: Infinity } as const;

/** Stands above the error boundary, so that the stores are opened once and outlive a crash. */
export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: PLAIN, mutations: PLAIN } }),
  );
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
