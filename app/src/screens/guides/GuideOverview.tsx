import type { SafetyGuide } from '@farol/core/guides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  IconRow,
  Section,
  SpeakButton,
  SpeechFailureNotice,
} from '../../components/common';
import { NumberedList } from '../../components/guides/AdviceList';
import { SourcedCard } from '../../components/guides/SourcedCard';
import { useSpeech, type Utterance } from '../../hooks/useSpeech';
import { CATEGORY_TONES, GUIDE_ICONS } from './guideAppearance';

function listUtterances({
  title,
  topActions,
  sections,
}: SafetyGuide): Utterance[] {
  return [
    title,
    ...topActions,
    ...sections.flatMap(section => [section.title, ...section.steps]),
  ].map(text => ({ text }));
}

/** The summary, a button that speaks the whole guide, and the top actions. */
export function GuideOverview({ guide }: { guide: SafetyGuide }): ReactElement {
  const { t } = useTranslation();
  const speech = useSpeech();
  return (
    <>
      <IconRow
        icon={GUIDE_ICONS[guide.id]}
        iconSize={56}
        tone={CATEGORY_TONES[guide.category]}
      >
        <AppText color="textSecondary">{guide.summary}</AppText>
      </IconRow>
      <SpeakButton speech={speech} utterances={listUtterances(guide)} />
      <SpeechFailureNotice speech={speech} />
      <Section title={t('guides.topActions')}>
        <SourcedCard tone="primary" attribution={guide.topActionsAttribution}>
          <NumberedList items={guide.topActions} />
        </SourcedCard>
      </Section>
    </>
  );
}
