import type { GuideSection } from '@farol/core/guides';
import type { ReactElement } from 'react';
import { BulletList } from '../../components/guides/AdviceList';
import { SourcedCard } from '../../components/guides/SourcedCard';
import { SpeakableSection } from '../../components/guides/SpeakableSection';

export function GuideSectionView({
  section,
}: {
  section: GuideSection;
}): ReactElement {
  return (
    <SpeakableSection title={section.title} sentences={section.steps}>
      <SourcedCard attribution={section.attribution}>
        <BulletList items={section.steps} />
      </SourcedCard>
    </SpeakableSection>
  );
}
