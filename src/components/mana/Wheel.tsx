import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** From the bottom left, so that two colours meet on a hybrid symbol's diagonal. */
const START = 3 / 8;

/** A disc in equal wedges, behind whatever else its parent holds. */
export function Wheel({ colours, size }: { colours: string[]; size: number }): ReactNode {
  const rim = (wedge: number): string => {
    const angle = 2 * Math.PI * (START + wedge / colours.length);
    return `${Math.cos(angle).toFixed(4)} ${Math.sin(angle).toFixed(4)}`;
  };
  return (
    <Svg width={size} height={size} viewBox="-1 -1 2 2" style={StyleSheet.absoluteFill}>
      {colours.map((colour, wedge) => (
        <Path key={wedge} fill={colour} d={`M0 0 L${rim(wedge)} A1 1 0 0 1 ${rim(wedge + 1)}Z`} />
      ))}
    </Svg>
  );
}
