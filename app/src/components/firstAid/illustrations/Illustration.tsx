import type { IllustrationId } from '@farol/core/firstAid';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { G, Svg } from 'react-native-svg';
import { createThemedStyles, radii } from '../../../theme';
import { AbdominalThrustsDrawing } from './AbdominalThrustsDrawing';
import { ChestCompressionDrawing } from './ChestCompressionDrawing';
import { HandPositionDrawing } from './HandPositionDrawing';
import { InfantBackBlowsDrawing } from './InfantBackBlowsDrawing';
import { InfantThumbPositionDrawing } from './InfantThumbPositionDrawing';
import { RecoveryPositionDrawing } from './RecoveryPositionDrawing';

const WIDTH = 320;
const HEIGHT = 200;

const DRAWINGS: Record<IllustrationId, ComponentType> = {
  abdominalThrusts: AbdominalThrustsDrawing,
  chestCompression: ChestCompressionDrawing,
  handPosition: HandPositionDrawing,
  infantBackBlows: InfantBackBlowsDrawing,
  infantThumbPosition: InfantThumbPositionDrawing,
  recoveryPosition: RecoveryPositionDrawing,
};

/** Hidden from screen readers, because the step's text describes the same position. */
export function Illustration({ id }: { id: IllustrationId }): ReactElement {
  const styles = useStyles();
  const Drawing = DRAWINGS[id];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          <Drawing />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    maxWidth: 1.5 * WIDTH,
    aspectRatio: WIDTH / HEIGHT,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.tones.neutral.tint,
  },
}));
