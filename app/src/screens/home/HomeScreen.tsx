import type { Area } from '@farol/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { refreshCollection } from '../../api/collectionQueries';
import { HOME_COLLECTIONS } from '../../api/homeCollections';
import { useWarnings } from '../../api/useWarnings';
import { AreaWarningList } from '../../components/alerts/AreaWarningList';
import { DeliveryProblemNotice } from '../../components/alerts/DeliveryProblemNotice';
import { CurrentAreaPicker } from '../../components/areas/CurrentAreaPicker';
import { CurrentAreaUpdater } from '../../components/areas/CurrentAreaUpdater';
import {
  EmergencyButton,
  FreshnessBanner,
  RefreshButton,
  Screen,
  ScreenFrame,
  ScrollBody,
} from '../../components/common';
import { ActiveFireNotice } from '../../components/wildfire/ActiveFireNotice';
import { FireRiskSection } from '../../components/wildfire/FireRiskSection';
import { NearbyFiresSection } from '../../components/wildfire/NearbyFiresSection';
import { useCurrentArea } from '../../hooks/useCurrentArea';
import { useRuntime } from '../../runtime/RuntimeContext';
import { WatchAreaOffer } from '../saved/WatchAreaOffer';
import { HomeFooter } from './HomeFooter';
import { HomeHeader } from './HomeHeader';
import { ToolSection } from './ToolSection';
import { WeatherSection } from './WeatherSection';

function AreaOverview({ area }: { area: Area }): ReactElement {
  const runtime = useRuntime();
  const warnings = useWarnings();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Without data, the tools that work offline come before the sections that have nothing to show.
  const hasNoData = warnings.data === null && !warnings.isLoading;

  async function refreshCollections(): Promise<void> {
    setIsRefreshing(true);
    runtime.stores.position.getState().refreshPosition();
    await Promise.all(
      HOME_COLLECTIONS.map(({ name }) => refreshCollection(runtime, name)),
    );
    setIsRefreshing(false);
  }

  return (
    <ScreenFrame variant="brand" header={<HomeHeader area={area} />}>
      <ScrollBody
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshCollections}
          />
        }
      >
        <EmergencyButton />
        <ActiveFireNotice area={area} />
        <FreshnessBanner collection={warnings} />
        <DeliveryProblemNotice isHiddenWithoutAreas />
        <AreaWarningList
          area={area}
          action={
            <RefreshButton
              isRefreshing={warnings.isRefreshing}
              onPress={refreshCollections}
            />
          }
        />
        {hasNoData && <ToolSection />}
        <NearbyFiresSection area={area} />
        <FireRiskSection area={area} />
        <WatchAreaOffer currentArea={area} />
        {!hasNoData && <ToolSection />}
        <WeatherSection area={area} />
        <HomeFooter checkedAt={warnings.checkedAt} />
      </ScrollBody>
      {/* On a slow connection, the boundaries must not compete with the warnings. */}
      {!warnings.isLoading && <CurrentAreaUpdater />}
    </ScreenFrame>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const area = useCurrentArea();
  if (area) {
    return <AreaOverview area={area} />;
  }
  // Onboarding always sets an area, so this is reached only when its stored value is corrupt.
  return (
    <Screen title={t('areas.chooseArea')}>
      <CurrentAreaPicker />
    </Screen>
  );
}
