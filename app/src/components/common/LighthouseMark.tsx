import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  LIGHTHOUSE_PATHS,
  LIGHTHOUSE_VIEWPORT_SIZE,
} from '../../assets/lighthousePaths';
import { lightColors } from '../../theme';

/** The Farol mark: white, for a navy background. */
export function LighthouseMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${LIGHTHOUSE_VIEWPORT_SIZE} ${LIGHTHOUSE_VIEWPORT_SIZE}`}
        fill={lightColors.onBrand}
      >
        {LIGHTHOUSE_PATHS.map(({ pathData, opacity }) => (
          <Path key={pathData} d={pathData} opacity={opacity} />
        ))}
      </Svg>
    </View>
  );
}
