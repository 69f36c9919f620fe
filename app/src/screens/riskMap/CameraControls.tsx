import type { Region } from '@farol/core';
import { NEARBY_FIRE_RADIUS_KM } from '@farol/core/wildfire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  BottomSheet,
  IconButton,
  ListGroup,
  ListRow,
  showToast,
} from '../../components/common';
import { getViewportAround, REGION_VIEWPORTS } from '../../components/maps';
import { useStores } from '../../runtime/RuntimeContext';
import type { MapViewport } from '../../services/map/mapView';
import {
  createThemedStyles,
  radii,
  shadows,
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
  const [isRegionSheetOpen, setIsRegionSheetOpen] = useState(false);
  const { isLocating, requestPosition } = useStore(useStores().position);

  async function moveToPosition(): Promise<void> {
    const position = await requestPosition();
    if (position) {
      onMoveCamera(getViewportAround(position, NEARBY_FIRE_RADIUS_KM));
    } else {
      showToast({ message: t('maps.positionUnavailable') });
    }
  }

  function moveToRegion(region: Region): void {
    setIsRegionSheetOpen(false);
    onMoveCamera({ ...REGION_VIEWPORTS[region] });
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon="public"
        color={colors.primary}
        accessibilityLabel={t('maps.goToRegion')}
        onPress={() => setIsRegionSheetOpen(true)}
      />
      <IconButton
        icon="my-location"
        color={colors.primary}
        accessibilityLabel={t('maps.goToMyPosition')}
        isBusy={isLocating}
        onPress={moveToPosition}
      />
      {isRegionSheetOpen && (
        <BottomSheet
          title={t('maps.goToRegion')}
          onClose={() => setIsRegionSheetOpen(false)}
        >
          <ListGroup>
            {REGIONS.map(region => (
              <ListRow
                key={region}
                title={t(`areas.region.${region}`)}
                onPress={() => moveToRegion(region)}
              />
            ))}
          </ListGroup>
        </BottomSheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  buttons: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
