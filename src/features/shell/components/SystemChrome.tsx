import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { useLook } from '@/theme/Look';

/** Dresses the system bars and the window in the theme, and only then lifts the splash screen. */
export function SystemChrome(): ReactNode {
  const { scheme, palette } = useLook();
  useEffect(() => void setBackgroundColorAsync(palette.canvas), [palette]);
  useEffect(() => void hideSplashScreen(), []);
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
    </>
  );
}
