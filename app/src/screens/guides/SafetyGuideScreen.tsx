import { getSafetyGuide, type SafetyGuide } from '@farol/core/guides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  IconCircle,
  Notice,
  Row,
  Screen,
  ScrollBody,
  SpeakButton,
  SpeechFailureNotice,
} from '../../components/common';
import { BulletList, NumberedList } from '../../components/guides/AdviceList';
import { SourcedCard } from '../../components/guides/SourcedCard';
import { SpeakableSection } from '../../components/guides/SpeakableSection';
import { AttributionSection } from '../../components/references/AttributionSection';
import { useLanguage } from '../../hooks/useLanguage';
import { useSpeech, type Utterance } from '../../hooks/useSpeech';
import type { StackScreenProps } from '../../navigation/routes';
import { CATEGORY_TONES, GUIDE_ICONS } from './guideAppearance';
import { RelatedLinks } from './RelatedLinks';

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

export function SafetyGuideScreen({
  route,
}: StackScreenProps<'SafetyGuide'>): ReactElement {
  const { t } = useTranslation();
  const speech = useSpeech();
  const guide = getSafetyGuide(route.params.guideId, useLanguage());

  return (
    <Screen title={guide.title}>
      <ScrollBody>
        <Row>
          <IconCircle
            name={GUIDE_ICONS[guide.id]}
            tone={CATEGORY_TONES[guide.category]}
            size={56}
          />
          <AppText color="textSecondary">{guide.summary}</AppText>
        </Row>
        <SpeakButton speech={speech} utterances={listUtterances(guide)} />
        <SpeechFailureNotice speech={speech} />
        <SpeakableSection
          title={t('guides.topActions')}
          sentences={guide.topActions}
        >
          <SourcedCard tone="primary" attribution={guide.topActionsAttribution}>
            <NumberedList items={guide.topActions} />
          </SourcedCard>
        </SpeakableSection>
        {guide.sections.map(({ id, title, steps, attribution }) => (
          <SpeakableSection key={id} title={title} sentences={steps}>
            <SourcedCard attribution={attribution}>
              <BulletList items={steps} />
            </SourcedCard>
          </SpeakableSection>
        ))}
        <Notice
          tone="primary"
          icon="campaign"
          message={t('guides.followAuthorities')}
        />
        <RelatedLinks guideId={guide.id} />
        <AttributionSection attribution={guide} />
      </ScrollBody>
    </Screen>
  );
}
