import type { SourcedItem } from '@farol/core';
import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import {
  AppText,
  Badge,
  Card,
  CardHeading,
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
      <CardHeading
        icon={icon}
        tone={tone}
        align="flex-start"
        title={title}
        badge={badgeLabel !== null && <Badge label={badgeLabel} tone={tone} />}
      >
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} variant={index === 0 ? 'label' : 'secondary'}>
            {line}
          </AppText>
        ))}
        <SourceLine sourceId={sourceId} fetchedAt={fetchedAt} />
      </CardHeading>
    </Card>
  );
}
