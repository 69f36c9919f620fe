import { getArea } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWarnings } from '../../api/useWarnings';
import { AreaWarningList } from '../../components/alerts/AreaWarningList';
import {
  FreshnessBanner,
  ListGroup,
  ListRow,
  RefreshButton,
  Screen,
  ScrollBody,
} from '../../components/common';
import type { StackScreenProps } from '../../navigation/routes';
import { formatPreferences } from './formatPreferences';
import { useWatchedArea } from './useWatchedArea';

export function WatchedAreaScreen({
  navigation,
  route,
}: StackScreenProps<'WatchedArea'>): ReactElement | null {
  const { t } = useTranslation();
  const warnings = useWarnings();
  const watchedArea = useWatchedArea(route.params.watchedAreaId);
  if (!watchedArea) {
    return null;
  }
  const area = getArea(watchedArea);
  return (
    <Screen title={watchedArea.label}>
      <ScrollBody>
        <FreshnessBanner collection={warnings} />
        <AreaWarningList
          area={area}
          action={
            <RefreshButton
              isRefreshing={warnings.isRefreshing}
              onPress={warnings.refresh}
            />
          }
        />
        <ListGroup>
          <ListRow
            icon="tune"
            title={t('saved.preferences')}
            subtitle={formatPreferences(watchedArea, t)}
            onPress={() => navigation.navigate('EditWatchedArea', route.params)}
          />
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}
