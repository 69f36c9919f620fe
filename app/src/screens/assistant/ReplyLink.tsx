import type { ChatLink } from '@farol/core/chat';
import { getFirstAidTopic } from '@farol/core/firstAid';
import { getSafetyGuide } from '@farol/core/guides';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, type IconName } from '../../components/common';
import { formatTopicTitle } from '../../components/firstAid/formatTopicTitle';
import { TOPIC_ICONS } from '../../components/firstAid/topicIcons';
import { useLanguage } from '../../hooks/useLanguage';

interface LinkProps {
  icon: IconName;
  title: string;
  onPress(): void;
}

function useLinkProps(link: ChatLink): LinkProps {
  const { t } = useTranslation();
  const language = useLanguage();
  const { navigate } = useNavigation();
  switch (link.type) {
    case 'topic': {
      const topic = getFirstAidTopic(link.topicId, language);
      const variantId = topic.variants.find(
        ({ id }) => id === link.variantId,
      )?.id;
      return {
        icon: TOPIC_ICONS[topic.id],
        title: formatTopicTitle(topic, variantId),
        onPress: () =>
          navigate('FirstAidTopic', { topicId: topic.id, variantId }),
      };
    }
    case 'guide':
      return {
        icon: 'menu-book',
        title: getSafetyGuide(link.guideId, language).title,
        onPress: () => navigate('SafetyGuide', { guideId: link.guideId }),
      };
    case 'fireRules':
      return {
        icon: 'gavel',
        title: t('fireRules.title'),
        onPress: () =>
          navigate('FireRules', { riskClass: link.riskClass, date: link.date }),
      };
    case 'emergencyKit':
      return {
        icon: 'backpack',
        title: t('guides.kit.title'),
        onPress: () => navigate('EmergencyKit'),
      };
    case 'nearby':
      return {
        icon: 'place',
        title: t('tabs.Nearby'),
        onPress: () => navigate('Tabs', { screen: 'Nearby' }, { pop: true }),
      };
  }
}

export function ReplyLink({ link }: { link: ChatLink }): ReactElement {
  return <Notice tone="primary" {...useLinkProps(link)} />;
}
