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
import { ClearCacheRow } from './ClearCacheRow';
import { GeneralSettings } from './GeneralSettings';

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <GeneralSettings />
        <ListGroup title={t('settings.data')}>
          <ClearCacheRow />
        </ListGroup>
        <ListGroup title={t('settings.about')}>
          <ListRow
            icon="fact-check"
            title={t('sources.title')}
            subtitle={t('settings.sourcesHint')}
            onPress={() => navigation.navigate('Sources')}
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
