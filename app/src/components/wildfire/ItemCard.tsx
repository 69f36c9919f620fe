import type { SourcedItem } from '@farol/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme';
import {
  AppText,
  Badge,
  Card,
  Column,
  IconCircle,
  Row,
  SourceLine,
  useSourceText,
  type IconName,
} from '../common';

interface ItemCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  badgeLabel: string | null;
  /** Null entries are left out. */
  lines: (string | null)[];
  source: SourcedItem;
  onPress?(): void;
}

/** The card of an incident, a hotspot or an earthquake. It has no coloured edge, which marks an official warning. */
export function ItemCard({
  icon,
  tone,
  title,
  badgeLabel,
  lines,
  source: { sourceId, fetchedAt },
  onPress,
}: ItemCardProps): ReactElement {
  const summary = [title, badgeLabel, ...lines].filter(Boolean).join(', ');
  const sourceText = useSourceText({ sourceId, fetchedAt });
  return (
    <Card accessibilityLabel={`${summary}. ${sourceText}`} onPress={onPress}>
      <Row align="flex-start">
        <IconCircle name={icon} tone={tone} />
        <Column gap="xs" isFlexible>
          <Row gap="xs" isWrapping style={styles.heading}>
            <AppText variant="cardTitle">{title}</AppText>
            {badgeLabel !== null && <Badge label={badgeLabel} tone={tone} />}
          </Row>
          {lines.filter(Boolean).map((line, index) => (
            <AppText key={index} variant={index === 0 ? 'label' : 'secondary'}>
              {line}
            </AppText>
          ))}
          <SourceLine sourceId={sourceId} fetchedAt={fetchedAt} />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
