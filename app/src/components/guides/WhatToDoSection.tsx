import { getSafetyGuide, type GuideId } from '@farol/core/guides';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText, Button } from '../common';
import { NumberedList } from './AdviceList';
import { SourcedCard } from './SourcedCard';
import { SpeakableSection } from './SpeakableSection';

interface WhatToDoSectionProps {
  /** The hazard `other` has no guide, and gets the advice that holds for every hazard. */
  guideId: GuideId | 'other';
}

/** The top actions of a guide, with their sources and a link to the whole guide. */
export function WhatToDoSection({
  guideId,
}: WhatToDoSectionProps): ReactElement {
  return guideId === 'other' ? (
    <GeneralAdvice />
  ) : (
    <TopActions guideId={guideId} />
  );
}

function TopActions({ guideId }: { guideId: GuideId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { topActions, topActionsAttribution } = getSafetyGuide(
    guideId,
    useLanguage(),
  );
  return (
    <SpeakableSection title={t('guides.whatToDo')} sentences={topActions}>
      <SourcedCard attribution={topActionsAttribution}>
        <NumberedList items={topActions} />
      </SourcedCard>
      <Button
        variant="secondary"
        icon="menu-book"
        label={t('guides.openGuide')}
        onPress={() => navigation.navigate('SafetyGuide', { guideId })}
      />
    </SpeakableSection>
  );
}

function GeneralAdvice(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const advice = t('guides.followAuthorities');
  return (
    <SpeakableSection title={t('guides.whatToDo')} sentences={[advice]}>
      <SourcedCard attribution={{ sourceIds: ['anepc'], references: [] }}>
        <AppText variant="step">{advice}</AppText>
      </SourcedCard>
      <Button
        variant="secondary"
        icon="menu-book"
        label={t('guides.title')}
        onPress={() => navigation.navigate('SafetyGuides')}
      />
    </SpeakableSection>
  );
}
