import { BEAT_INTERVAL_MS, type Beat } from '@farol/core/firstAid';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createThemedStyles, radii, useTheme } from '../../theme';
import { AppText, Icon } from '../common';

const DIAMETER = 64;
const COMPRESSED_SCALE = 0.78;

/** The count in a disc that contracts on each compression. `beat` is null while the metronome is stopped. */
export function BeatIndicator({ beat }: { beat: Beat | null }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const isBreath = beat?.phase === 'breath';

  useEffect(() => {
    if (beat?.phase === 'compression' && !isMotionReduced) {
      scale.setValue(COMPRESSED_SCALE);
      Animated.timing(scale, {
        toValue: 1,
        duration: BEAT_INTERVAL_MS / 2,
        useNativeDriver: true,
      }).start();
    }
  }, [beat, isMotionReduced, scale]);

  return (
    <View style={styles.frame}>
      <Animated.View
        style={[
          styles.disc,
          isBreath && styles.breathDisc,
          { transform: [{ scale }] },
        ]}
      />
      {beat ? (
        <AppText
          variant="title"
          color={isBreath ? 'onPrimary' : 'onBrand'}
          allowFontScaling={false}
        >
          {beat.count}
        </AppText>
      ) : (
        <Icon name="favorite" size={28} color={colors.onBrand} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colors.emergency,
  },
  breathDisc: { backgroundColor: colors.primary },
}));
