import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { StoresContext, useServices } from '@/state/contexts';
import { openStores } from '@/state/stores';
import { FONT_FILES } from '@/theme/fontFiles';

import { Navigation } from './Navigation';

/** Draws nothing, under the splash screen, until the fonts and the stored state are in. */
export function AppShell(): ReactNode {
  const services = useServices();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const stores = useQuery({
    queryKey: ['stores'],
    queryFn: () => openStores(services),
    staleTime: Infinity,
  });

  const error = fontError ?? stores.error;
  if (error) throw error;
  if (!stores.data || !fontsLoaded) return null;
  return (
    <StoresContext value={stores.data}>
      <Navigation />
    </StoresContext>
  );
}
