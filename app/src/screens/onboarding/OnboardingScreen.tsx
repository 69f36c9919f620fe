import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentAreaPicker } from '../../components/areas/CurrentAreaPicker';
import type { LocateFailure } from '../../components/areas/LocateAreaButton';
import {
  AppText,
  BackButton,
  LighthouseMark,
  Row,
  ScreenFrame,
} from '../../components/common';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useStores } from '../../runtime/RuntimeContext';
import { useTheme } from '../../theme';
import { LanguagePage } from './LanguagePage';
import { LocationPage } from './LocationPage';
import { NotificationPage } from './NotificationPage';

type Step = 'language' | 'location' | 'areaPicker' | 'notifications';

const PREVIOUS_STEPS: Record<Step, Step | undefined> = {
  language: undefined,
  location: 'language',
  areaPicker: 'location',
  notifications: 'location',
};

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { updateSettings } = useStores().settings.getState();
  const [step, setStep] = useState<Step>('language');
  const [locateFailure, setLocateFailure] = useState<LocateFailure | null>(
    null,
  );
  const previousStep = PREVIOUS_STEPS[step];
  const goBack = previousStep && (() => setStep(previousStep));
  useBackHandler(goBack);

  function openAreaPicker(failure: LocateFailure | null): void {
    setLocateFailure(failure);
    // A slow position request can fail after the user has moved on.
    setStep(currentStep =>
      currentStep === 'location' ? 'areaPicker' : currentStep,
    );
  }

  return (
    <ScreenFrame
      variant="brand"
      header={
        <Row gap="sm" isFlexible>
          {goBack ? (
            <BackButton color={colors.onBrand} onPress={goBack} />
          ) : (
            <LighthouseMark size={36} />
          )}
          <AppText
            role="heading"
            variant={step === 'areaPicker' ? 'section' : 'title'}
            color="onBrand"
          >
            {step === 'areaPicker' ? t('areas.chooseArea') : 'Farol'}
          </AppText>
        </Row>
      }
    >
      {step === 'language' && (
        <LanguagePage onDone={() => setStep('location')} />
      )}
      {step === 'location' && (
        <LocationPage
          onLocated={() => setStep('notifications')}
          onPickManually={openAreaPicker}
        />
      )}
      {step === 'areaPicker' && (
        <CurrentAreaPicker
          initialFailure={locateFailure}
          onDone={() => setStep('notifications')}
        />
      )}
      {step === 'notifications' && (
        <NotificationPage
          onDone={() => updateSettings({ isOnboardingComplete: true })}
        />
      )}
    </ScreenFrame>
  );
}
