import { getSource } from '@farol/core';
import type { SafetyGuide } from '@farol/core/guides';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  Icon,
  IconCircle,
  Row,
} from '../../components/common';
import { CATEGORY_TONES, GUIDE_ICONS } from './guideAppearance';

/** Opens the guide. */
export function GuideCard({ guide }: { guide: SafetyGuide }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tone = CATEGORY_TONES[guide.category];
  return (
    <Card
      accessibilityLabel={`${guide.title}. ${guide.summary}`}
      onPress={() => navigation.navigate('SafetyGuide', { guideId: guide.id })}
    >
      <Row>
        <IconCircle name={GUIDE_ICONS[guide.id]} tone={tone} />
        <Column isFlexible>
          <AppText variant="section">{guide.title}</AppText>
        </Column>
        <Icon name="chevron-right" size={22} />
      </Row>
      <AppText variant="secondary" color="textSecondary">
        {guide.summary}
      </AppText>
      <Row gap="sm" isWrapping>
        <Badge tone={tone} label={t(`guides.category.${guide.category}`)} />
        {guide.sourceIds.map(sourceId => (
          <Badge key={sourceId} label={getSource(sourceId).name} />
        ))}
      </Row>
    </Card>
  );
}
