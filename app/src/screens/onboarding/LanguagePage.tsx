import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/common';
import { LanguageSelector } from '../settings/LanguageSelector';
import { OnboardingPage } from './OnboardingPage';

export function LanguagePage({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingPage
      pageNumber={1}
      title={t('onboarding.welcomeTitle')}
      message={t('onboarding.welcomeMessage')}
      actions={<Button label={t('common.continue')} onPress={onDone} />}
    >
      <LanguageSelector />
      <Notice tone="primary" message={t('common.disclaimer')} />
    </OnboardingPage>
  );
}
