import type { FirstAidSearchResult } from '@farol/core/firstAid';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, Column, IconCircle, Row } from '../common';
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
        variant?.label,
        description,
        topic.isRedFlag && t('common.call112'),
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
      <Row>
        <IconCircle name={TOPIC_ICONS[topic.id]} tone={tone} />
        <Column gap="xs" isFlexible>
          <Row gap="xs" isWrapping style={styles.heading}>
            <AppText variant="cardTitle">{topic.title}</AppText>
            {topic.isRedFlag && (
              <Badge tone="red" icon="call" label={t('common.call112')} />
            )}
          </Row>
          {variant && <Badge tone="primary" label={variant.label} />}
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
