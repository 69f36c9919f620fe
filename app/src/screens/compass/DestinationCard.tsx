import { formatDistance } from '@farol/core';
import { getTurnDirection, type Guidance } from '@farol/core/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  AppText,
  Card,
  Column,
  Icon,
  IconCircle,
  Row,
  type IconName,
} from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';
import type { Tone } from '../../theme';
import { formatCardinalPoint, formatSpokenDirection } from './formatDirection';
import type { CompassStore } from './useCompassStore';

const INSTRUCTION_ICONS = {
  left: { name: 'turn-left', tone: 'primary' },
  right: { name: 'turn-right', tone: 'primary' },
  ahead: { name: 'straight', tone: 'green' },
  arrived: { name: 'flag', tone: 'green' },
  imprecise: { name: 'location-searching', tone: 'neutral' },
  unknown: { name: 'place', tone: 'neutral' },
} satisfies Record<string, { name: IconName; tone: Tone }>;

function getInstruction(
  guidance: Guidance | null,
  heading: number | null,
): keyof typeof INSTRUCTION_ICONS {
  if (guidance?.status === 'enRoute') {
    return heading === null
      ? 'unknown'
      : getTurnDirection(heading, guidance.bearing);
  }
  return guidance?.status ?? 'unknown';
}

interface DestinationCardProps {
  store: CompassStore;
  name: string;
  /** Null without a position. */
  guidance: Guidance | null;
  onPress(): void;
}

export function DestinationCard({
  store,
  name,
  guidance,
  onPress,
}: DestinationCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const instruction = useStore(store, state =>
    getInstruction(guidance, state.heading),
  );
  const title = t(`compass.instruction.${instruction}`);
  const isEnRoute = guidance?.status === 'enRoute';
  const spokenFigures = isEnRoute
    ? [
        t('compass.distance', {
          distance: formatDistance(guidance.distanceKm, language),
        }),
        formatSpokenDirection(guidance.bearing, language, t),
      ]
    : [];

  return (
    <Card
      accessibilityLabel={[
        title,
        name,
        ...spokenFigures,
        t('compass.changeDestination'),
      ].join('. ')}
      onPress={onPress}
    >
      <Row>
        <IconCircle {...INSTRUCTION_ICONS[instruction]} size={52} />
        <Column isFlexible>
          <AppText variant="section">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {name}
          </AppText>
          {isEnRoute && (
            <AppText variant="label" tone="primary">
              {formatDistance(guidance.distanceKm, language)} ·{' '}
              {guidance.bearing}°{' '}
              {formatCardinalPoint(guidance.bearing, language)}
            </AppText>
          )}
        </Column>
        <Icon name="unfold-more" size={22} />
      </Row>
    </Card>
  );
}
