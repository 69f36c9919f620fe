import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button } from '../../components/common';
import { LanguageSelector } from '../settings/LanguageSelector';
import { OnboardingPage } from './OnboardingPage';

export function LanguagePage({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <OnboardingPage
      pageNumber={1}
      title={t('onboarding.welcomeTitle')}
      message={t('onboarding.welcomeMessage')}
      actions={
        <>
          <Button label={t('common.continue')} onPress={onDone} />
          <Button
            variant="text"
            icon="medical-services"
            label={t('onboarding.firstAidNow')}
            onPress={() => navigation.navigate('FirstAidList')}
          />
        </>
      }
    >
      <LanguageSelector />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('common.disclaimer')}
      </AppText>
    </OnboardingPage>
  );
}
