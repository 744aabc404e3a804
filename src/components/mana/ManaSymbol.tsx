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
};

export function symbolOf(source: Source): string {
  return source === 'flex' ? source : [...source].join('/');
}

/** Decoration only: whatever holds it speaks the mana. */
export const ManaSymbol = memo(function ManaSymbol({ symbol, size }: Props): ReactNode {
  const colours = discColours(symbol);
  if (colours.length === 1) {
    const disc = {
      backgroundColor: colours[0],
      borderRadius: size / 2,
      overflow: 'hidden',
    } as const;
    return <Glyph symbol={symbol} size={size} style={disc} />;
  }
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Wheel colours={colours} size={size} />
      {symbol !== 'flex' && <HybridGlyphs symbol={symbol} size={size} />}
    </View>
  );
});

/** A small glyph on each half of the disc, or the one Phyrexian glyph across both. */
function HybridGlyphs({ symbol, size }: Props): ReactNode {
  if (symbol.endsWith('/P')) return <Glyph symbol={symbol} size={size} />;
  return symbol.split('/').map((half, index) => {
    const offset = size * (index === 0 ? 0.05 : 0.41);
    return (
      <Glyph
        key={index}
        symbol={half}
        size={size * 0.54}
        style={{ position: 'absolute', top: offset, left: offset }}
      />
    );
  });
}

/** A symbol that the Mana font lacks shows its letters. */
function Glyph({ symbol, size, style }: Props & { style?: TextStyle }): ReactNode {
  const glyph = glyphFor(symbol);
  const lettering: TextStyle = {
    width: size,
    height: size,
    lineHeight: size,
    fontFamily: glyph ? FONTS.mana : FONTS.bold,
    fontSize: size * (glyph ? 0.74 : 0.5),
    color: GLYPH_COLOUR,
    textAlign: 'center',
    includeFontPadding: false,
  };
  return (
    <Text aria-hidden allowFontScaling={false} style={[lettering, style]}>
      {glyph ?? symbol}
    </Text>
  );
}

function discColours(symbol: string): string[] {
  if (symbol === 'flex') return FLEX_COLOURS;
  const halves = symbol.replace('/P', '').split('/');
  return halves.map((half) => DISC_COLOURS[typesIn(half)[0] ?? 'C']);
}
