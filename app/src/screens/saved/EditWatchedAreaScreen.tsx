import { ALERT_LEVELS } from '@farol/core';
import type { WatchedArea } from '@farol/core/device';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PendingChangesNotice } from '../../components/alerts/PendingChangesNotice';
import {
  Button,
  ListGroup,
  ListRow,
  RadioRow,
  Screen,
  ScrollBody,
} from '../../components/common';
import type { StackScreenProps } from '../../navigation/routes';
import { useStores } from '../../runtime/RuntimeContext';
import { FireAlertSettings } from './FireAlertSettings';
import { NotifySwitchRow } from './NotifySwitchRow';
import { RenameAreaSheet } from './RenameAreaSheet';
import { useWatchedArea } from './useWatchedArea';
import { useWatchedAreaActions } from './useWatchedAreaActions';

function MinLevelSettings({
  watchedArea,
}: {
  watchedArea: WatchedArea;
}): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { updateWatchedArea } = stores.watchedAreas.getState();
  const { notificationLevels } = useStore(stores.alertSettings);
  const disabledLevelNames = ALERT_LEVELS.filter(
    level => !notificationLevels.includes(level),
  ).map(level => t(`notifications.channels.${level}`));
  return (
    <ListGroup
      title={t('warnings.title')}
      footnote={
        disabledLevelNames.length > 0
          ? t('saved.levelsOffInSettings', {
              levelNames: disabledLevelNames.join(', '),
            })
          : undefined
      }
    >
      {ALERT_LEVELS.map(minLevel => (
        <RadioRow
          key={minLevel}
          title={t(`saved.minLevel.${minLevel}`)}
          isSelected={minLevel === watchedArea.minLevel}
          onPress={() => updateWatchedArea(watchedArea.id, { minLevel })}
        />
      ))}
    </ListGroup>
  );
}

export function EditWatchedAreaScreen({
  navigation,
  route,
}: StackScreenProps<'EditWatchedArea'>): ReactElement | null {
  const { t } = useTranslation();
  const { deleteArea } = useWatchedAreaActions();
  const watchedArea = useWatchedArea(route.params.watchedAreaId);
  const [isRenaming, setIsRenaming] = useState(false);
  if (!watchedArea) {
    return null;
  }
  return (
    <Screen title={t('saved.preferences')}>
      <ScrollBody>
        <ListGroup>
          <ListRow
            title={t('saved.name')}
            subtitle={watchedArea.label}
            trailingIcon="edit"
            onPress={() => setIsRenaming(true)}
          />
          <NotifySwitchRow watchedArea={watchedArea} />
        </ListGroup>
        {watchedArea.notify && (
          <>
            <MinLevelSettings watchedArea={watchedArea} />
            <FireAlertSettings watchedArea={watchedArea} />
          </>
        )}
        <PendingChangesNotice />
        <Button
          variant="destructive"
          icon="delete-outline"
          label={t('saved.deleteArea')}
          onPress={() => {
            navigation.popToTop();
            deleteArea(watchedArea);
          }}
        />
      </ScrollBody>
      {isRenaming && (
        <RenameAreaSheet
          watchedArea={watchedArea}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
