import { getDistrictArea, type Area } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  Chip,
  ChipRow,
  FontScaleLimit,
  showToast,
  TopToolbar,
} from '../../components/common';
import { PointPicker } from '../../components/maps';
import { useCurrentArea } from '../../hooks/useCurrentArea';
import { useLinking } from '../../hooks/useLinking';
import { useStores } from '../../runtime/RuntimeContext';
import { spacing } from '../../theme';
import type { ChosenOrigin } from './chosenOrigin';

const LISBON_DISTRICT_CODE = '11';

interface OriginPickerProps {
  /** Null selects the phone's position. */
  onSelect(origin: ChosenOrigin | null): void;
}

export function OriginPicker({ onSelect }: OriginPickerProps): ReactElement {
  const { t } = useTranslation();
  const linking = useLinking();
  const { permission, requestPosition } = useStore(useStores().position);
  const currentArea = useCurrentArea() ?? getDistrictArea(LISBON_DISTRICT_CODE);

  function selectArea({ name, seat }: Area): void {
    onSelect({ ...seat, areaName: name });
  }

  async function selectPosition(): Promise<void> {
    if (await requestPosition()) {
      onSelect(null);
    } else {
      showToast({ message: t('places.origin.noPosition') });
    }
  }

  const isBlocked = permission === 'blocked';
  return (
    <>
      <TopToolbar>
        <FontScaleLimit>
          <AppText role="heading" variant="cardTitle" style={styles.prompt}>
            {t('places.origin.prompt')}
          </AppText>
          <ChipRow>
            <Chip
              role="button"
              icon="location-city"
              label={currentArea.name}
              onPress={() => selectArea(currentArea)}
            />
            <Chip
              role="button"
              icon="my-location"
              label={t(
                isBlocked
                  ? 'common.allowLocationInSettings'
                  : 'areas.useMyLocation',
              )}
              onPress={isBlocked ? linking.openSystemSettings : selectPosition}
            />
          </ChipRow>
        </FontScaleLimit>
      </TopToolbar>
      <PointPicker
        initialCenter={currentArea.seat}
        onSelectPoint={point => onSelect({ ...point, areaName: null })}
        onSelectArea={selectArea}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingTop: spacing.sm, paddingHorizontal: spacing.base },
});
