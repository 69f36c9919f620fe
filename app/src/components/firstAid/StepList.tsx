import type { FirstAidLink, FirstAidStep } from '@farol/core/firstAid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button, Column, ListGroup } from '../common';
import { NumberedItem } from '../guides/AdviceList';
import { Illustration } from './illustrations/Illustration';
import { StepActions } from './StepActions';

interface StepListProps {
  steps: FirstAidStep[];
  onOpenLink(link: FirstAidLink): void;
  onStartMetronome(stepIndex: number): void;
}

export function StepList({
  steps,
  onOpenLink,
  onStartMetronome,
}: StepListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {steps.map((step, index) => {
        const isIllustrationRepeated =
          step.illustrationId === steps[index - 1]?.illustrationId;
        return (
          <Column key={step.text} gap="md" style={styles.step}>
            <NumberedItem number={index + 1} text={step.text} />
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

const styles = StyleSheet.create({
  step: { padding: spacing.base },
});
