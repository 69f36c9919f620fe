import { getAngleDifference } from '@farol/core/compass';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useStore } from 'zustand';
import { AppText, FontScaleLimit } from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SENSOR_INTERVAL_MS } from '../../services/heading/headingService';
import { spacing } from '../../theme';
import { DestinationMarker, DialFace, DialRose } from './DialArtwork';
import { formatCardinalPoint, formatSpokenDirection } from './formatDirection';
import type { CompassStore } from './useCompassStore';

/** Leaves room for the destination and the switch on a 640-point screen. */
const MAX_HEIGHT_RATIO = 0.44;

/** Animates between readings on the UI thread, always along the shorter arc. */
function useRoseRotation(
  heading: number | null,
): Animated.AnimatedInterpolation<string> {
  const [animatedDegrees] = useState(() => new Animated.Value(0));
  const [rotation] = useState(() =>
    animatedDegrees.interpolate<string>({
      inputRange: [0, 360],
      outputRange: ['0deg', '-360deg'],
    }),
  );
  // Not normalised: a turn from 359° to 1° ends at 361°.
  const targetDegrees = useRef(0);
  const duration = useReducedMotion() ? 0 : 2 * SENSOR_INTERVAL_MS;

  useEffect(() => {
    if (heading !== null) {
      targetDegrees.current += getAngleDifference(
        targetDegrees.current,
        heading,
      );
      Animated.timing(animatedDegrees, {
        toValue: targetDegrees.current,
        duration,
        easing: Easing.linear,
        useNativeDriver: true,
      }).start();
    }
  }, [heading, animatedDegrees, duration]);

  return rotation;
}

interface CompassDialProps {
  store: CompassStore;
  destinationBearing: number | null;
}

export function CompassDial({
  store,
  destinationBearing,
}: CompassDialProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const heading = useStore(store, state => state.heading);
  const rotation = useRoseRotation(heading);
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * spacing.xl, height * MAX_HEIGHT_RATIO);

  return (
    <View
      accessible
      role="img"
      aria-label={
        heading === null
          ? t('compass.findingNorth')
          : t('compass.heading', {
              direction: formatSpokenDirection(heading, language, t),
            })
      }
      style={[styles.dial, { width: size, height: size }]}
    >
      <DialFace />
      {heading !== null && (
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { transform: [{ rotate: rotation }] },
          ]}
        >
          <DialRose />
          {destinationBearing !== null && (
            <DestinationMarker bearing={destinationBearing} />
          )}
        </Animated.View>
      )}
      <View style={styles.readout}>
        <FontScaleLimit>
          {heading !== null && (
            <AppText variant="display" color="onBrand" style={styles.degrees}>
              {heading}°
            </AppText>
          )}
          <AppText variant="label" color="onBrand" isCentered>
            {heading === null
              ? t('compass.findingNorth')
              : formatCardinalPoint(heading, language)}
          </AppText>
        </FontScaleLimit>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  readout: { maxWidth: '44%', alignItems: 'center' },
  degrees: { fontVariant: ['tabular-nums'] },
});
