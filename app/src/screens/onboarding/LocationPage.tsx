import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LocateAreaButton,
  type LocateFailure,
} from '../../components/areas/LocateAreaButton';
import { Button } from '../../components/common';
import { OnboardingPage } from './OnboardingPage';

interface LocationPageProps {
  onLocated(): void;
  onPickManually(failure: LocateFailure | null): void;
}

export function LocationPage({
  onLocated,
  onPickManually,
}: LocationPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingPage
      pageNumber={2}
      icon="my-location"
      title={t('onboarding.locationTitle')}
      message={t('onboarding.locationMessage')}
      actions={
        <>
          <LocateAreaButton onLocated={onLocated} onFailure={onPickManually} />
          <Button
            variant="text"
            label={t('onboarding.chooseManually')}
            onPress={() => onPickManually(null)}
          />
        </>
      }
    />
  );
}
