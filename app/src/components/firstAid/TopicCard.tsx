import type { FirstAidSearchResult } from '@farol/core/firstAid';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Badge, Card, CardHeading } from '../common';
import { TOPIC_ICONS } from './topicIcons';

/** Opens `topic`, at `variant` unless that is null. */
export function TopicCard({
  topic,
  variant,
}: FirstAidSearchResult): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const description = variant?.description ?? topic.summary;
  const tone = topic.isRedFlag ? 'red' : 'primary';
  return (
    <Card
      tone={tone}
      accessibilityLabel={[
        topic.title,
        topic.isRedFlag && t('common.call112'),
        variant?.label,
        description,
      ]
        .filter(Boolean)
        .join('. ')}
      onPress={() =>
        navigation.navigate('FirstAidTopic', {
          topicId: topic.id,
          variantId: variant?.id,
        })
      }
    >
      <CardHeading
        icon={TOPIC_ICONS[topic.id]}
        tone={tone}
        title={topic.title}
        badge={
          topic.isRedFlag && (
            <Badge tone="red" icon="call" label={t('common.call112')} />
          )
        }
      >
        {variant && <Badge tone="primary" label={variant.label} />}
        <AppText variant="secondary" color="textSecondary">
          {description}
        </AppText>
      </CardHeading>
    </Card>
  );
}
