import { getHazardName } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, BottomSheet } from '../../components/common';
import { WhatToDoSection } from '../../components/guides/WhatToDoSection';
import { useLanguage } from '../../hooks/useLanguage';
import { AreaItems } from './AreaItems';
import { EarthquakeCard } from './EarthquakeCard';
import { HotspotClusterCard } from './HotspotClusterCard';
import type { Selection } from './selection';

interface SelectionSheetProps {
  selection: Selection;
  onClose(): void;
}

export function SelectionSheet({
  selection,
  onClose,
}: SelectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  switch (selection.type) {
    case 'area':
      return (
        <BottomSheet title={selection.area.name} onClose={onClose}>
          <AreaItems area={selection.area} />
        </BottomSheet>
      );
    case 'hotspots':
      return (
        <BottomSheet title={t('maps.layer.hotspots')} onClose={onClose}>
          <HotspotClusterCard cluster={selection.cluster} />
          <AppText variant="secondary" color="textSecondary">
            {t('maps.description.hotspots')}
          </AppText>
        </BottomSheet>
      );
    case 'earthquake':
      return (
        <BottomSheet
          title={getHazardName('earthquake', language)}
          onClose={onClose}
        >
          <EarthquakeCard earthquake={selection.earthquake} />
          <WhatToDoSection guideId="earthquake" />
        </BottomSheet>
      );
  }
}
