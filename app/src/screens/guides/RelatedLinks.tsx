import { getFirstAidTopic, type FirstAidTopicId } from '@farol/core/firstAid';
import { getSafetyGuide, type GuideId } from '@farol/core/guides';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';
import type { StackScreenProps } from '../../navigation/routes';
import { GUIDE_ICONS } from './guideAppearance';

const RELATED_TOPIC_IDS: Partial<Record<GuideId, FirstAidTopicId[]>> = {
  fire: ['burns', 'smokeInhalation'],
  flood: ['drowning', 'hypothermia'],
  earthquake: ['bleeding', 'fractures'],
  tsunami: ['drowning'],
  powerCut: ['smokeInhalation'],
  thunderstorm: ['cpr', 'burns'],
  coastal: ['drowning'],
  heat: ['heatIllness'],
  cold: ['hypothermia', 'smokeInhalation'],
  snow: ['hypothermia'],
};

const RELATED_GUIDE_IDS: Partial<Record<GuideId, GuideId[]>> = {
  earthquake: ['tsunami'],
  tsunami: ['earthquake'],
  rain: ['flood'],
  wind: ['powerCut'],
  thunderstorm: ['rain'],
  heat: ['fire'],
  snow: ['cold'],
};

export function RelatedLinks({ guideId }: { guideId: GuideId }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation =
    useNavigation<StackScreenProps<'SafetyGuide'>['navigation']>();
  return (
    <ListGroup title={t('guides.relatedLinks')}>
      {RELATED_TOPIC_IDS[guideId]?.map(topicId => (
        <ListRow
          key={topicId}
          icon="medical-services"
          title={getFirstAidTopic(topicId, language).title}
          subtitle={t('emergency.firstAid')}
          onPress={() => navigation.navigate('FirstAidTopic', { topicId })}
        />
      ))}
      {RELATED_GUIDE_IDS[guideId]?.map(relatedGuideId => (
        <ListRow
          key={relatedGuideId}
          icon={GUIDE_ICONS[relatedGuideId]}
          title={getSafetyGuide(relatedGuideId, language).title}
          onPress={() =>
            navigation.push('SafetyGuide', { guideId: relatedGuideId })
          }
        />
      ))}
      <ListRow
        icon="backpack"
        title={t('guides.kit.title')}
        onPress={() => navigation.navigate('EmergencyKit')}
      />
    </ListGroup>
  );
}
