import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClosedAppNotice } from '../../components/alerts/ClosedAppNotice';
import { Button, ListGroup } from '../../components/common';
import { useServices } from '../../runtime/RuntimeContext';
import { ForegroundServiceRow } from '../settings/ForegroundServiceRow';
import { OnboardingPage } from './OnboardingPage';

export function NotificationPage({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const { background, notifications } = useServices();
  return (
    <OnboardingPage
      pageNumber={3}
      icon="notifications-active"
      title={t('onboarding.notificationTitle')}
      message={t('onboarding.notificationMessage')}
      actions={
        <>
          <Button
            label={t('onboarding.allowNotifications')}
            onPress={() => notifications.requestPermission().finally(onDone)}
          />
          <Button
            variant="text"
            label={t('onboarding.notNow')}
            onPress={onDone}
          />
        </>
      }
    >
      {background.foregroundService ? (
        <ListGroup>
          <ForegroundServiceRow />
        </ListGroup>
      ) : (
        <ClosedAppNotice />
      )}
    </OnboardingPage>
  );
}
