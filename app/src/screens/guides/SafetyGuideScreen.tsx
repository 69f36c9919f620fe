import { getSafetyGuide, type SectionId } from '@farol/core/guides';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  Notice,
  Screen,
  ScrollBody,
  TopToolbar,
} from '../../components/common';
import { AttributionSection } from '../../components/references/AttributionSection';
import { useLanguage } from '../../hooks/useLanguage';
import type { StackScreenProps } from '../../navigation/routes';
import { GuideOverview } from './GuideOverview';
import { GuideSectionView } from './GuideSectionView';
import { RelatedLinks } from './RelatedLinks';

/** A shorter guide is as quick to scroll as to filter. */
const MIN_FILTERABLE_SECTION_COUNT = 3;

export function SafetyGuideScreen({
  route,
}: StackScreenProps<'SafetyGuide'>): ReactElement {
  const { t } = useTranslation();
  const guide = getSafetyGuide(route.params.guideId, useLanguage());
  const [filter, setFilter] = useState<SectionId | 'all'>('all');
  const filterOptions = [
    { id: 'all' as const, title: t('guides.allSections') },
    ...guide.sections,
  ];
  const visibleSections = guide.sections.filter(
    ({ id }) => filter === 'all' || filter === id,
  );

  return (
    <Screen title={guide.title}>
      {guide.sections.length >= MIN_FILTERABLE_SECTION_COUNT && (
        <TopToolbar>
          <ChipRow>
            {filterOptions.map(({ id, title }) => (
              <Chip
                key={id}
                label={title}
                isSelected={id === filter}
                onPress={() => setFilter(id)}
              />
            ))}
          </ChipRow>
        </TopToolbar>
      )}
      {/* The key resets the scroll offset when the filter changes. */}
      <ScrollBody key={filter}>
        {filter === 'all' && <GuideOverview guide={guide} />}
        {visibleSections.map(section => (
          <GuideSectionView key={section.id} section={section} />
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
