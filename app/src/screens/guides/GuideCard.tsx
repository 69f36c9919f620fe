import { getSource } from '@farol/core';
import type { SafetyGuide } from '@farol/core/guides';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, CardHeading } from '../../components/common';
import { CATEGORY_TONES, GUIDE_ICONS } from './guideAppearance';

/** Opens the guide. */
export function GuideCard({ guide }: { guide: SafetyGuide }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caption = [
    t(`guides.category.${guide.category}`),
    ...guide.sourceIds.map(sourceId => getSource(sourceId).name),
  ].join(' · ');
  return (
    <Card
      accessibilityLabel={`${guide.title}. ${guide.summary} ${caption}`}
      onPress={() => navigation.navigate('SafetyGuide', { guideId: guide.id })}
    >
      <CardHeading
        icon={GUIDE_ICONS[guide.id]}
        tone={CATEGORY_TONES[guide.category]}
        align="flex-start"
        title={guide.title}
      >
        <AppText variant="secondary">{guide.summary}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </CardHeading>
    </Card>
  );
}
