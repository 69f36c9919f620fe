import type {
  FirstAidLink,
  FirstAidStep,
  FirstAidVariant,
} from '@farol/core/firstAid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Row } from '../../components/common';
import { Illustration } from '../../components/firstAid/illustrations/Illustration';
import { StepActions } from '../../components/firstAid/StepActions';
import { createThemedStyles, radii, spacing } from '../../theme';

interface GuidedStepProps {
  step: FirstAidStep;
  /** 1-based. */
  stepNumber: number;
  variant: FirstAidVariant;
  onOpenLink(link: FirstAidLink): void;
}

const PROGRESS_BAR_HEIGHT = 6;

export function GuidedStep({
  step,
  stepNumber,
  variant,
  onOpenLink,
}: GuidedStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepCount = variant.steps.length;
  return (
    <>
      <Row isWrapping>
        <AppText variant="label" color="textSecondary">
          {t('firstAid.stepProgress', { number: stepNumber, total: stepCount })}
        </AppText>
        <View style={styles.track}>
          <View
            style={[
              styles.progress,
              { width: `${(100 * stepNumber) / stepCount}%` },
            ]}
          />
        </View>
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

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexGrow: 1,
    minWidth: spacing.xxl,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  progress: {
    height: PROGRESS_BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
