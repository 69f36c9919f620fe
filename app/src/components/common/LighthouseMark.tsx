import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { lightColors } from '../../theme';

/** The Farol mark: white, for a navy background. */
export function LighthouseMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 48 48"
        fill={lightColors.onBrand}
      >
        <Path d="M17 13 2 8v14l15-5zM31 13l15-5v14l-15-5z" opacity={0.45} />
        <Path d="M24 3l7 7H17zM20 12h8v6h-8zM16 20h16v3H16zM19.2 25h9.6l.5 3.5-11.4 4.8zM29.8 31.5 31.3 41H16.7l.7-4.3zM12 43h24v3H12z" />
      </Svg>
    </View>
  );
}
