import type { Region } from '@farol/core';
import { NEARBY_FIRE_RADIUS_KM } from '@farol/core/wildfire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  AppText,
  HEADER_MAX_FONT_SCALE,
  IconButton,
  Row,
  showToast,
  Touchable,
} from '../../components/common';
import { getViewportAround, REGION_VIEWPORTS } from '../../components/maps';
import { useStores } from '../../runtime/RuntimeContext';
import type { MapViewport } from '../../services/map/mapView';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
  useTheme,
} from '../../theme';

const REGIONS: Region[] = ['mainland', 'madeira', 'azores'];

interface CameraControlsProps {
  /** Always receives a new object, so that the map also returns to a region after a pan. */
  onMoveCamera(camera: MapViewport): void;
}

export function CameraControls({
  onMoveCamera,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { isLocating, requestPosition } = useStore(useStores().position);

  async function moveToPosition(): Promise<void> {
    const position = await requestPosition();
    if (position) {
      onMoveCamera(getViewportAround(position, NEARBY_FIRE_RADIUS_KM));
    } else {
      showToast({ message: t('maps.positionUnavailable') });
    }
  }

  return (
    <Row gap="xs" style={styles.bar}>
      {REGIONS.map(region => (
        <Touchable
          key={region}
          onPress={() => onMoveCamera({ ...REGION_VIEWPORTS[region] })}
          style={styles.regionButton}
        >
          <AppText
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {t(`areas.region.${region}`)}
          </AppText>
        </Touchable>
      ))}
      <IconButton
        icon="my-location"
        color={colors.primary}
        accessibilityLabel={t('maps.goToMyPosition')}
        isBusy={isLocating}
        onPress={moveToPosition}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    maxWidth: '96%',
    paddingLeft: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  regionButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
