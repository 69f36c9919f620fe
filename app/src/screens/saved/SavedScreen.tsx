import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useWarnings } from '../../api/useWarnings';
import { ClosedAppNotice } from '../../components/alerts/ClosedAppNotice';
import { DeliveryProblemNotice } from '../../components/alerts/DeliveryProblemNotice';
import { PendingChangesNotice } from '../../components/alerts/PendingChangesNotice';
import {
  Button,
  EmptyState,
  FreshnessBanner,
  IconButton,
  Screen,
  Section,
} from '../../components/common';
import { SavedPlaceList } from '../../components/places/SavedPlaceList';
import { useCurrentArea } from '../../hooks/useCurrentArea';
import { useUnsynchronizedChanges } from '../../notifications/useUnsynchronizedChanges';
import { useStores } from '../../runtime/RuntimeContext';
import { WatchCurrentAreaButton } from './WatchCurrentAreaButton';
import { WatchedAreaCard } from './WatchedAreaCard';

function NoWatchedAreas(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentArea = useCurrentArea();
  return (
    <EmptyState
      icon="notifications-none"
      tone="primary"
      title={t('saved.emptyTitle')}
      message={t('saved.emptyMessage')}
    >
      {currentArea && <WatchCurrentAreaButton currentArea={currentArea} />}
      <Button
        variant="text"
        label={t('saved.chooseAnotherArea')}
        onPress={() => navigation.navigate('AddWatchedArea')}
      />
    </EmptyState>
  );
}

function WatchedAreaList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { watchedAreas } = useStore(useStores().watchedAreas);
  const { changedAreaIds } = useUnsynchronizedChanges();
  return (
    <>
      <FreshnessBanner collection={useWarnings()} />
      <DeliveryProblemNotice />
      <Section title={t('saved.watchedAreas')}>
        {watchedAreas.map(watchedArea => (
          <WatchedAreaCard
            key={watchedArea.id}
            watchedArea={watchedArea}
            isUnsynchronized={changedAreaIds.includes(watchedArea.id)}
          />
        ))}
        <Button
          variant="secondary"
          icon="add"
          label={t('saved.addArea')}
          onPress={() => navigation.navigate('AddWatchedArea')}
        />
      </Section>
      <ClosedAppNotice />
    </>
  );
}

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasWatchedAreas = useStore(
    useStores().watchedAreas,
    state => state.watchedAreas.length > 0,
  );
  return (
    <Screen
      title={t('tabs.Saved')}
      headerAction={
        <IconButton
          icon="settings"
          accessibilityLabel={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <SavedPlaceList
        header={
          <>
            {hasWatchedAreas ? <WatchedAreaList /> : <NoWatchedAreas />}
            <PendingChangesNotice />
          </>
        }
      />
    </Screen>
  );
}
