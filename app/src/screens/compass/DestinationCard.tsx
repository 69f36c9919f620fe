import { formatDistance } from '@farol/core';
import { getTurnDirection, type Guidance } from '@farol/core/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  AppText,
  Card,
  CardHeading,
  type IconName,
} from '../../components/common';
import { useLanguage } from '../../hooks/useLanguage';
import type { Tone } from '../../theme';
import { formatSpokenDirection } from './formatDirection';
import type { CompassStore } from './useCompassStore';

const INSTRUCTION_ICONS = {
  left: { icon: 'turn-left', tone: 'primary' },
  right: { icon: 'turn-right', tone: 'primary' },
  ahead: { icon: 'straight', tone: 'green' },
  arrived: { icon: 'flag', tone: 'green' },
  imprecise: { icon: 'location-searching', tone: 'neutral' },
  unknown: { icon: 'place', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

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
  const figures = isEnRoute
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
        ...figures,
        t('compass.changeDestination'),
      ].join('. ')}
      onPress={onPress}
    >
      <CardHeading
        {...INSTRUCTION_ICONS[instruction]}
        variant="section"
        iconSize={52}
        title={title}
        subtitle={name}
        trailingIcon="unfold-more"
      >
        {isEnRoute && (
          <AppText variant="label" tone="primary">
            {figures.join('\n')}
          </AppText>
        )}
      </CardHeading>
    </Card>
  );
}
