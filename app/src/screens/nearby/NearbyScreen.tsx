import { NO_FILTERS } from '@farol/core/places';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  Button,
  IconButton,
  LoadingState,
  Screen,
  ScrollBody,
} from '../../components/common';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLivePosition } from '../../hooks/useLivePosition';
import { useStores } from '../../runtime/RuntimeContext';
import type { ChosenOrigin } from './chosenOrigin';
import { NearbyResults } from './NearbyResults';
import { OriginPicker } from './OriginPicker';
import { SearchControls, type SearchCriteria } from './SearchControls';

type NearbyView = 'list' | 'map' | 'originPicker';

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const position = useLivePosition();
  const isAwaitingFix = useStore(
    useStores().position,
    ({ isLocating, permission }) =>
      isLocating && (permission === null || permission === 'granted'),
  );
  const [view, setView] = useState<NearbyView>('list');
  const [chosenOrigin, setChosenOrigin] = useState<ChosenOrigin | null>(null);
  const [criteria, setCriteria] = useState<SearchCriteria>({
    category: 'hospital',
    filters: NO_FILTERS,
  });
  const showList = useCallback(() => setView('list'), []);
  useBackHandler(view === 'list' ? undefined : showList);
  const origin = chosenOrigin ?? position;

  function selectOrigin(newOrigin: ChosenOrigin | null): void {
    setChosenOrigin(newOrigin);
    showList();
  }

  function renderBody(): ReactElement {
    if (origin && view !== 'originPicker') {
      return (
        <>
          <SearchControls
            criteria={criteria}
            origin={origin}
            onChange={setCriteria}
            onOriginPress={() => setView('originPicker')}
          />
          <NearbyResults
            key={criteria.category}
            {...criteria}
            origin={origin}
            isMapExpanded={view === 'map'}
          />
        </>
      );
    }
    if (isAwaitingFix && view !== 'originPicker') {
      return (
        <ScrollBody>
          <LoadingState label={t('places.origin.locating')} />
          <Button
            variant="secondary"
            label={t('places.origin.choose')}
            onPress={() => setView('originPicker')}
          />
        </ScrollBody>
      );
    }
    return <OriginPicker onSelect={selectOrigin} />;
  }

  const headerAction =
    view === 'list' ? (
      <IconButton
        icon="map"
        accessibilityLabel={t('places.expandMap')}
        onPress={() => setView('map')}
      />
    ) : (
      <IconButton
        icon="format-list-bulleted"
        accessibilityLabel={t('maps.showList')}
        onPress={showList}
      />
    );
  return (
    <Screen title={t('tabs.Nearby')} headerAction={origin && headerAction}>
      {renderBody()}
    </Screen>
  );
}
