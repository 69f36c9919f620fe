import type {
  FirstAidTopic,
  FirstAidVariant,
  FirstAidVariantId,
} from '@farol/core/firstAid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Chip,
  Column,
  ListGroup,
  ListRow,
  Row,
  Section,
} from '../../components/common';
import { spacing } from '../../theme';

interface VariantListProps {
  topic: FirstAidTopic;
  onSelect(variantId: FirstAidVariantId | undefined): void;
}

/** Asks for the variant of a topic that has no safe default. */
export function VariantList({
  topic,
  onSelect,
}: VariantListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('firstAid.selectAnimal')}>
      <ListGroup>
        {topic.variants.map(({ id, label, description }) => (
          <ListRow
            key={id}
            title={label}
            subtitle={description}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

interface VariantSelectorProps extends VariantListProps {
  variant: FirstAidVariant;
}

/** Says whom or what the steps apply to, and offers the topic's other variants. */
export function VariantSelector({
  topic,
  variant,
  onSelect,
}: VariantSelectorProps): ReactElement {
  const { t } = useTranslation();
  const hasChips = !topic.requiresVariantSelection && topic.variants.length > 1;
  return (
    <Column gap="xs">
      {topic.requiresVariantSelection && (
        <AppText role="heading" variant="title">
          {variant.label}
        </AppText>
      )}
      {hasChips && (
        <Row role="radiogroup" gap="sm" isWrapping style={styles.chips}>
          {topic.variants.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              isSelected={id === variant.id}
              onPress={() => onSelect(id)}
            />
          ))}
        </Row>
      )}
      <AppText color="textSecondary">{variant.description}</AppText>
      {topic.requiresVariantSelection && (
        <Button
          variant="text"
          icon="swap-horiz"
          label={t('firstAid.changeAnimal')}
          onPress={() => onSelect(undefined)}
          style={styles.changeButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  changeButton: {
    alignSelf: 'flex-start',
    paddingHorizontal: 0,
    marginBottom: -spacing.sm,
  },
  chips: { rowGap: 0 },
});
