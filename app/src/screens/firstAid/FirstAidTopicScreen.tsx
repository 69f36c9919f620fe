import {
  getFirstAidTopic,
  getFirstAidVariant,
  type FirstAidVariantId,
} from '@farol/core/firstAid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonGrid,
  Notice,
  Screen,
  ScrollBody,
  SpeakButton,
  SpeechFailureNotice,
} from '../../components/common';
import { CriteriaSections } from '../../components/firstAid/CriteriaSections';
import { PhoneLineGroup } from '../../components/firstAid/PhoneLineGroup';
import { StepList } from '../../components/firstAid/StepList';
import { AttributionSection } from '../../components/references/AttributionSection';
import { useLanguage } from '../../hooks/useLanguage';
import { useSpeech } from '../../hooks/useSpeech';
import type { StackScreenProps } from '../../navigation/routes';
import { listCriteriaSentences } from './listCriteriaSentences';
import { VariantList, VariantSelector } from './VariantSelector';

export function FirstAidTopicScreen({
  navigation,
  route,
}: StackScreenProps<'FirstAidTopic'>): ReactElement {
  const { topicId, variantId } = route.params;
  const { t } = useTranslation();
  const speech = useSpeech();
  const topic = getFirstAidTopic(topicId, useLanguage());
  const variant = getFirstAidVariant(topic, variantId);

  function selectVariant(selectedId: FirstAidVariantId | undefined): void {
    speech.stopSpeech();
    navigation.setParams({ variantId: selectedId });
  }

  function openGuidedMode(stepIndex: number): void {
    navigation.push('FirstAidGuided', {
      topicId,
      variantId: variant.id,
      stepIndex,
    });
  }

  if (topic.requiresVariantSelection && variant.id !== variantId) {
    return (
      <Screen title={topic.title}>
        <ScrollBody>
          <Notice
            tone="red"
            icon="emergency"
            message={t('firstAid.anaphylaxisNotice')}
            onPress={() =>
              navigation.push('FirstAidTopic', { topicId: 'allergicReaction' })
            }
          />
          <VariantList topic={topic} onSelect={selectVariant} />
          <PhoneLineGroup
            title={t('firstAid.phoneAdvice')}
            hasHealthLine
            hasPoisonCentre={topic.hasPoisonCentre}
          />
        </ScrollBody>
      </Screen>
    );
  }

  const spokenSentences = [
    ...variant.steps.map(({ text }) => text),
    ...listCriteriaSentences(variant, t),
  ];
  return (
    <Screen title={topic.title}>
      {/* The key discards the scroll position of the variant list. */}
      <ScrollBody key="instructions">
        <VariantSelector
          topic={topic}
          variant={variant}
          onSelect={selectVariant}
        />
        <ButtonGrid>
          <Button
            icon="play-arrow"
            label={t('firstAid.guideMe')}
            onPress={() => openGuidedMode(0)}
          />
          <SpeakButton
            speech={speech}
            utterances={spokenSentences.map(text => ({ text }))}
          />
        </ButtonGrid>
        <SpeechFailureNotice speech={speech} />
        <StepList
          steps={variant.steps}
          onOpenLink={link => navigation.push('FirstAidTopic', link)}
          onStartMetronome={openGuidedMode}
        />
        <CriteriaSections topic={topic} variant={variant} />
        <AttributionSection attribution={variant} />
      </ScrollBody>
    </Screen>
  );
}
