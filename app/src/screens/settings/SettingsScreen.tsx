import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScrollBody,
} from '../../components/common';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../runtime/RuntimeContext';
import { AlertStatusSection } from './AlertStatusSection';
import { BackgroundSettings } from './BackgroundSettings';
import { ClearCacheRow } from './ClearCacheRow';
import { GeneralSettings } from './GeneralSettings';
import { LevelSettings } from './LevelSettings';
import { QuietHoursSettings } from './QuietHoursSettings';
import { ResetIdentifierRow } from './ResetIdentifierRow';

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion, model, systemName, systemVersion } =
    useServices().device.getDetails();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <GeneralSettings />
        <LevelSettings />
        <QuietHoursSettings />
        <AlertStatusSection />
        <BackgroundSettings />
        <ListGroup title={t('settings.data')}>
          <ListRow
            icon="privacy-tip"
            title={t('notifications.privacy.title')}
            subtitle={t('notifications.privacy.hint')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ClearCacheRow />
          <ResetIdentifierRow />
        </ListGroup>
        <ListGroup title={t('settings.about')}>
          <ListRow
            icon="fact-check"
            title={t('sources.title')}
            subtitle={t('settings.sourcesHint')}
            onPress={() => navigation.navigate('Sources')}
          />
          <ListRow
            icon="info-outline"
            title={t('notifications.appVersion')}
            subtitle={appVersion}
          />
          <ListRow
            icon="smartphone"
            title={t('notifications.device')}
            subtitle={`${model}, ${systemName} ${systemVersion}`}
          />
        </ListGroup>
        <Notice
          title={t('settings.disclaimerTitle')}
          message={`${t('common.disclaimer')} ${t('common.checkReminder')}`}
        />
      </ScrollBody>
    </Screen>
  );
}
