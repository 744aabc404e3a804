import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';

import { StoresContext, useServices } from '@/state/contexts';
import { openStores } from '@/state/stores';
import { FONT_FILES } from '@/theme/fontFiles';

import { Navigation } from './Navigation';

/** Holdup decides for itself what to do offline and when to try again. */
const NO_SECOND_GUESSING = { networkMode: 'always', retry: false, gcTime: Infinity } as const;

/** Draws nothing, under the splash screen, until the fonts and the stored state are in. */
export function AppShell(): ReactNode {
  const services = useServices();
  const [client] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: NO_SECOND_GUESSING, mutations: NO_SECOND_GUESSING },
      }),
  );
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { data: stores } = useQuery(
    {
      queryKey: ['stores'],
      queryFn: () => openStores(services),
      staleTime: 'static',
      throwOnError: true,
    },
    client,
  );

  if (fontError) throw fontError;
  if (!stores || !fontsLoaded) return null;
  return (
    <QueryClientProvider client={client}>
      <StoresContext value={stores}>
        <Navigation />
      </StoresContext>
    </QueryClientProvider>
  );
}
