import type { FirstAidLink, FirstAidStep } from '@farol/core/firstAid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText, Button, Column, ListGroup, Row } from '../common';
import { Illustration } from './illustrations/Illustration';
import { StepActions } from './StepActions';

interface StepListProps {
  steps: FirstAidStep[];
  onOpenLink(link: FirstAidLink): void;
  onStartMetronome(stepIndex: number): void;
}

const NUMBER_DIAMETER = 28;

export function StepList({
  steps,
  onOpenLink,
  onStartMetronome,
}: StepListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ListGroup>
      {steps.map((step, index) => {
        const progress = t('firstAid.stepProgress', {
          number: index + 1,
          total: steps.length,
        });
        const isIllustrationRepeated =
          step.illustrationId === steps[index - 1]?.illustrationId;
        return (
          <Column key={step.text} gap="md" style={styles.step}>
            <Row
              accessible
              role="group"
              aria-label={`${progress}. ${step.text}`}
              align="flex-start"
            >
              <View style={styles.number}>
                <AppText variant="label" color="onPrimary">
                  {index + 1}
                </AppText>
              </View>
              <AppText variant="step">{step.text}</AppText>
            </Row>
            {step.illustrationId && !isIllustrationRepeated && (
              <Illustration id={step.illustrationId} />
            )}
            <StepActions step={step} onOpenLink={onOpenLink} />
            {step.metronomeMode && (
              <Button
                icon="play-arrow"
                label={t('firstAid.metronome.start')}
                onPress={() => onStartMetronome(index)}
              />
            )}
          </Column>
        );
      })}
    </ListGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { padding: spacing.base },
  number: {
    minWidth: NUMBER_DIAMETER,
    minHeight: NUMBER_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
