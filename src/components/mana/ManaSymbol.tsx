import { memo, type ReactNode } from 'react';
import { Text, View, type TextStyle } from 'react-native';

import { typesIn, type Source } from '@/domain/mana/sources';
import { DISC_COLOURS, FLEX_COLOURS, GLYPH_COLOUR } from '@/theme/gameColours';
import { glyphFor } from '@/theme/manaGlyphs';
import { FONTS } from '@/theme/type';

import { Wheel } from './Wheel';

type Props = {
  /** As printed between braces, such as `U`, `2` or `G/U`; or `flex` for any colour. */
  symbol: string;
  size: number;
  /** Lowers a symbol that stands in text, where it would otherwise sit on the baseline. */
  drop?: number;
};

export function symbolOf(source: Source): string {
  return source === 'flex' ? source : [...source].join('/');
}

/** Decoration only: whatever holds it speaks the mana. */
export const ManaSymbol = memo(function ManaSymbol({ symbol, size, drop = 0 }: Props): ReactNode {
  const colours = discColours(symbol);
  const halves = symbol.endsWith('/P') ? [symbol] : symbol.split('/');
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colours[0],
    transform: [{ translateY: drop }],
  };
  return (
    <View aria-hidden style={disc}>
      {colours.length > 1 && <Wheel colours={colours} size={size} />}
      {halves.length > 1
        ? halves.map((half, index) => (
            <Glyph
              key={index}
              symbol={half}
              size={size * 0.54}
              offset={size * (0.05 + 0.36 * index)}
            />
          ))
        : symbol !== 'flex' && <Glyph symbol={symbol} size={size} offset={0} />}
    </View>
  );
});

/** A symbol that the Mana font lacks shows its letters. */
function Glyph({
  symbol,
  size,
  offset,
}: {
  symbol: string;
  size: number;
  offset: number;
}): ReactNode {
  const glyph = glyphFor(symbol);
  const style: TextStyle = {
    position: 'absolute',
    top: offset,
    left: offset,
    width: size,
    lineHeight: size,
    fontFamily: glyph ? FONTS.mana : FONTS.bold,
    fontSize: size * (glyph ? 0.74 : 0.5),
    color: GLYPH_COLOUR,
    textAlign: 'center',
    includeFontPadding: false,
  };
  return (
    <Text allowFontScaling={false} style={style}>
      {glyph ?? symbol}
    </Text>
  );
}

function discColours(symbol: string): string[] {
  if (symbol === 'flex') return FLEX_COLOURS;
  return symbol
    .replace('/P', '')
    .split('/')
    .map((half) => DISC_COLOURS[typesIn(half)[0] ?? 'C']);
}
