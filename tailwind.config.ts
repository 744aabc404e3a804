import type { Config } from 'tailwindcss';

import { COLOUR_TOKENS } from './src/theme/palette';
import { FONTS, TYPE_SCALE } from './src/theme/type';

const colors = Object.fromEntries(
  COLOUR_TOKENS.map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

const fontSize = Object.fromEntries(
  Object.entries(TYPE_SCALE).map(([name, { size, lineHeight }]): [string, [string, string]] => [
    name,
    [`${size}px`, `${lineHeight}px`],
  ]),
);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset ships no types.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android picks a bundled font's weight by family, so `font-bold` must set nothing else.
  corePlugins: { fontWeight: false },
  theme: { fontFamily: FONTS, fontSize, extend: { colors } },
} satisfies Config;
