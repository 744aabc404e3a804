import { Stack } from 'expo-router';
import { colorScheme } from 'nativewind';
import { useLayoutEffect, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useQuietRefresh } from '@/features/card-data/hooks/useQuietRefresh';
import { useIsSetUp } from '@/features/first-launch/hooks/useIsSetUp';
import { useSettings } from '@/state/hooks';
import { LookProvider, useLook } from '@/theme/Look';

import { SystemChrome } from './SystemChrome';

export function Navigation(): ReactNode {
  const theme = useSettings((settings) => settings.theme);
  // The keyboard and other native views follow this.
  useLayoutEffect(() => colorScheme.set(theme), [theme]);
  useQuietRefresh();

  return (
    <LookProvider theme={theme}>
      <SystemChrome />
      <Routes />
    </LookProvider>
  );
}

function Routes(): ReactNode {
  const isSetUp = useIsSetUp();
  const { palette } = useLook();
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation,
        contentStyle: { backgroundColor: palette.canvas },
      }}
    >
      <Stack.Protected guard={isSetUp}>
        <Stack.Screen name="index" />
        <Stack.Screen name="environment" />
        <Stack.Screen name="history" />
        <Stack.Screen name="pattern" />
        <Stack.Screen name="settings" />
      </Stack.Protected>
      <Stack.Protected guard={!isSetUp}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
