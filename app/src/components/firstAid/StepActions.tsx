import {
  getFirstAidTopic,
  type FirstAidLink,
  type FirstAidStep,
} from '@farol/core/firstAid';
import type { ReactElement } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { Button, EmergencyButton } from '../common';
import { formatTopicTitle } from './formatTopicTitle';
import { PhoneLineGroup } from './PhoneLineGroup';

interface StepActionsProps {
  step: FirstAidStep;
  onOpenLink(link: FirstAidLink): void;
}

/** The call button of a step, and the button to the topic that it leads on to. */
export function StepActions({
  step: { callTarget, link },
  onOpenLink,
}: StepActionsProps): ReactElement {
  const language = useLanguage();
  return (
    <>
      {callTarget === 'emergency' && <EmergencyButton />}
      <PhoneLineGroup
        hasHealthLine={callTarget === 'healthLine'}
        hasPoisonCentre={callTarget === 'poisonCentre'}
      />
      {link && (
        <Button
          variant="secondary"
          icon="arrow-forward"
          label={formatTopicTitle(
            getFirstAidTopic(link.topicId, language),
            link.variantId,
          )}
          onPress={() => onOpenLink(link)}
        />
      )}
    </>
  );
}
