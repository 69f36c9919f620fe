import { listSafetyGuides } from '@farol/core/guides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, ScrollBody } from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';
import type { StackScreenProps } from '../../navigation/routes';
import { GuideCard } from './GuideCard';
import { KitProgressCard } from './KitProgressCard';

export function SafetyGuidesScreen({
  navigation,
}: StackScreenProps<'SafetyGuides'>): ReactElement {
  const { t } = useTranslation();
  const guides = listSafetyGuides(useLanguage());
  return (
    <Screen title={t('guides.title')}>
      <ScrollBody>
        <KitProgressCard onPress={() => navigation.navigate('EmergencyKit')} />
        {guides.map(guide => (
          <GuideCard key={guide.id} guide={guide} />
        ))}
        <Notice icon="offline-pin" message={t('guides.offlineHint')} />
      </ScrollBody>
    </Screen>
  );
}
