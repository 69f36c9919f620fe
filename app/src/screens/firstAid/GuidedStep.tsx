import type {
  FirstAidLink,
  FirstAidStep,
  FirstAidVariant,
} from '@farol/core/firstAid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, ProgressBar, Row } from '../../components/common';
import { Illustration } from '../../components/firstAid/illustrations/Illustration';
import { StepActions } from '../../components/firstAid/StepActions';

interface GuidedStepProps {
  step: FirstAidStep;
  /** 1-based. */
  stepNumber: number;
  variant: FirstAidVariant;
  onOpenLink(link: FirstAidLink): void;
}

export function GuidedStep({
  step,
  stepNumber,
  variant,
  onOpenLink,
}: GuidedStepProps): ReactElement {
  const { t } = useTranslation();
  const stepCount = variant.steps.length;
  return (
    <>
      <Row isWrapping>
        <AppText variant="label" color="textSecondary">
          {t('firstAid.stepProgress', { number: stepNumber, total: stepCount })}
        </AppText>
        <ProgressBar fraction={stepNumber / stepCount} />
        {variant.id !== 'general' && (
          <Badge tone="primary" label={variant.label} />
        )}
      </Row>
      <AppText variant="title">{step.text}</AppText>
      {step.illustrationId && <Illustration id={step.illustrationId} />}
      <StepActions step={step} onOpenLink={onOpenLink} />
    </>
  );
}
