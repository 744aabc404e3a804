import { vars } from 'nativewind';
import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';

import { PALETTES, type Palette, type Scheme } from './palette';

type Look = { scheme: Scheme; palette: Palette; fontScale: number };

const LookContext = createContext<Look>({ scheme: 'light', palette: PALETTES.light, fontScale: 1 });

const VARIABLES = { light: toVariables(PALETTES.light), dark: toVariables(PALETTES.dark) };

/** From this text size on, things that sit side by side are stacked. */
const LARGE_TEXT = 1.5;

export function LookProvider({
  theme,
  children,
}: PropsWithChildren<{ theme: Scheme | 'system' }>): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;
  const { fontScale } = useWindowDimensions();
  const look = useMemo(
    () => ({ scheme, palette: PALETTES[scheme], fontScale }),
    [scheme, fontScale],
  );
  return (
    <LookContext value={look}>
      <ColourScope>{children}</ColourScope>
    </LookContext>
  );
}

/** Gives the colour classes inside it their values. */
export function ColourScope({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={VARIABLES[useLook().scheme]} className="flex-1">
      {children}
    </View>
  );
}

export function useLook(): Look {
  return use(LookContext);
}

export function useIsTextLarge(): boolean {
  return useLook().fontScale >= LARGE_TEXT;
}

function toVariables(palette: Palette): Record<string, string> {
  const channels = (hex: string): string =>
    [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16)).join(' ');
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([token, hex]) => [`--${token}`, channels(hex)]),
    ),
  );
}
