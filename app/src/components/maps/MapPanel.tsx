import { SECOND_MS } from '@farol/core';
import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../../hooks/useDeviceStatus';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../runtime/RuntimeContext';
import type { MapViewProps } from '../../services/map/mapView';
import { createThemedStyles } from '../../theme';
import { Notice } from '../common';

/** Google Maps has no event for failed tiles, so a map that has not loaded by then counts as failed. */
export const MAP_LOAD_TIMEOUT_MS = 15 * SECOND_MS;

type MapContentProps = Omit<MapViewProps, 'onLoad'>;

interface TimedMapProps extends MapContentProps {
  MapView: ComponentType<MapViewProps>;
  setHasTimedOut(hasTimedOut: boolean): void;
}

function TimedMap({
  MapView,
  setHasTimedOut,
  ...mapProps
}: TimedMapProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  const isScreenActive = useIsScreenActive();
  // A hidden map draws no tiles.
  const isLoading = !isLoaded && isScreenActive;

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, setHasTimedOut]);

  return <MapView {...mapProps} onLoad={() => setIsLoaded(true)} />;
}

interface MapPanelProps extends MapContentProps {
  /** Must give the map a size. It does not apply to the fallback. */
  style: StyleProp<ViewStyle>;
  /** Controls that are drawn over the map. */
  children?: ReactNode;
  /** Shown above the map, and only with it. */
  header?: ReactNode;
  /** Shown under the map, and only with it. */
  footer?: ReactNode;
  /** Lays out the "Map unavailable" notice with whatever replaces the map. By default the notice stands alone. */
  renderFallback?(notice: ReactElement): ReactElement;
}

/** A map, or "Map unavailable" without a key, without a network, or when the tiles do not load. */
export function MapPanel({
  style,
  children,
  header,
  footer,
  renderFallback = notice => notice,
  ...mapProps
}: MapPanelProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => setHasTimedOut(false), [isOnline]);

  if (!MapView || !isOnline || hasTimedOut) {
    return renderFallback(
      <Notice
        icon="map"
        title={t('maps.unavailable')}
        {...(hasTimedOut && {
          message: t('common.retry'),
          onPress: () => setHasTimedOut(false),
        })}
      />,
    );
  }
  return (
    <>
      {header}
      <View style={[styles.panel, style]}>
        <TimedMap
          {...mapProps}
          MapView={MapView}
          setHasTimedOut={setHasTimedOut}
        />
        {children}
      </View>
      {footer}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { overflow: 'hidden', backgroundColor: colors.tones.neutral.tint },
}));
