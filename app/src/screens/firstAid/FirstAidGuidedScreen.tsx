import {
  getFirstAidTopic,
  getFirstAidVariant,
  type FirstAidLink,
} from '@farol/core/firstAid';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomToolbar,
  IconButton,
  Screen,
  ScrollBody,
  SpeechFailureNotice,
} from '../../components/common';
import { CriteriaSections } from '../../components/firstAid/CriteriaSections';
import { MetronomePanel } from '../../components/firstAid/MetronomePanel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLanguage } from '../../hooks/useLanguage';
import { useSpeech } from '../../hooks/useSpeech';
import type { StackScreenProps } from '../../navigation/routes';
import { GuidedControls } from './GuidedControls';
import { GuidedStep } from './GuidedStep';
import { listCriteriaSentences } from './listCriteriaSentences';

/** One page for each step, read aloud, and a last page with the criteria. */
export function FirstAidGuidedScreen({
  navigation,
  route,
}: StackScreenProps<'FirstAidGuided'>): ReactElement {
  const { topicId, variantId, stepIndex } = route.params;
  const { t } = useTranslation();
  const speech = useSpeech();
  const { speakUtterances, stopSpeech } = speech;
  const topic = getFirstAidTopic(topicId, useLanguage());
  const variant = getFirstAidVariant(topic, variantId);
  const [pageIndex, setPageIndex] = useState(stepIndex);
  const [isMuted, setIsMuted] = useState(false);
  // Once compressions begin, the metronome continues on every page.
  const [metronomeMode, setMetronomeMode] = useState(
    variant.steps[stepIndex]?.metronomeMode,
  );
  const step = variant.steps[pageIndex];
  const pageText = step?.text ?? listCriteriaSentences(variant, t).join('\n');

  useKeepAwake();
  useAnnouncement(isMuted || speech.failure ? pageText : null);
  useEffect(() => {
    if (isMuted) {
      stopSpeech();
    } else {
      void speakUtterances([{ text: pageText }]);
    }
  }, [isMuted, pageText, speakUtterances, stopSpeech]);

  function openPage(index: number): void {
    setPageIndex(index);
    setMetronomeMode(metronomeMode ?? variant.steps[index]?.metronomeMode);
  }

  function openLink(link: FirstAidLink): void {
    if (link.variantId) {
      navigation.push('FirstAidGuided', {
        topicId: link.topicId,
        variantId: link.variantId,
        stepIndex: 0,
      });
    } else {
      // The age is unknown, and the topic screen is where it is chosen.
      navigation.push('FirstAidTopic', link);
    }
  }

  function speakBreathPrompt(): void {
    if (!isMuted && !speech.isSpeaking) {
      void speakUtterances([{ text: t('firstAid.metronome.phase.breath') }]);
    }
  }

  return (
    <Screen
      title={topic.title}
      headerAction={
        <IconButton
          icon={isMuted ? 'volume-off' : 'volume-up'}
          accessibilityLabel={t(isMuted ? 'firstAid.unmute' : 'firstAid.mute')}
          onPress={() => setIsMuted(!isMuted)}
        />
      }
    >
      <ScrollBody key={pageIndex}>
        {step ? (
          <GuidedStep
            step={step}
            stepNumber={pageIndex + 1}
            variant={variant}
            onOpenLink={openLink}
          />
        ) : (
          <CriteriaSections topic={topic} variant={variant} />
        )}
        {!isMuted && <SpeechFailureNotice speech={speech} />}
      </ScrollBody>
      <BottomToolbar>
        {metronomeMode && (
          <MetronomePanel
            initialMode={metronomeMode}
            onBreathPhase={speakBreathPrompt}
          />
        )}
        <GuidedControls
          isFirstPage={pageIndex === 0}
          isLastPage={!step}
          onPrevious={() => openPage(pageIndex - 1)}
          onRepeat={() => speakUtterances([{ text: pageText }])}
          onNext={() => openPage(pageIndex + 1)}
          onClose={navigation.goBack}
        />
      </BottomToolbar>
    </Screen>
  );
}
