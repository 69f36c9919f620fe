import {
  COMPRESSIONS_PER_MINUTE,
  METRONOME_MODES,
  type MetronomeMode,
} from '@farol/core/firstAid';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Chip, Column, IconButton, Row } from '../common';
import { BeatIndicator } from './BeatIndicator';
import { useMetronome } from './useMetronome';

interface MetronomePanelProps {
  initialMode: MetronomeMode;
  /** Called at the start of each pause for breaths. */
  onBreathPhase(): void;
}

/** The CPR metronome. It starts when it is mounted. */
export function MetronomePanel({
  initialMode,
  onBreathPhase,
}: MetronomePanelProps): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState(initialMode);
  const [isEnabled, setIsEnabled] = useState(true);
  const beat = useMetronome(mode, isEnabled);
  const phase = beat?.phase ?? 'stopped';
  const phaseName = t(`firstAid.metronome.phase.${phase}`);
  const rate = t('firstAid.metronome.rate', { rate: COMPRESSIONS_PER_MINUTE });

  const reportBreathPhase = useEffectEvent(onBreathPhase);
  useEffect(() => {
    if (phase === 'breath') {
      reportBreathPhase();
    }
  }, [phase]);

  return (
    <Column gap="xs">
      <Row>
        {/* The label leaves out the count, which would interrupt a screen reader on every beat. */}
        <Row
          accessible
          role="group"
          aria-label={`${phaseName}, ${rate}`}
          isFlexible
        >
          <BeatIndicator beat={beat} />
          <Column isFlexible>
            <AppText variant="section">{phaseName}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {rate}
            </AppText>
          </Column>
        </Row>
        <IconButton
          icon={isEnabled ? 'pause' : 'play-arrow'}
          accessibilityLabel={t(
            isEnabled ? 'firstAid.metronome.stop' : 'firstAid.metronome.start',
          )}
          onPress={() => setIsEnabled(!isEnabled)}
        />
      </Row>
      <Row role="radiogroup" gap="sm" isWrapping>
        {METRONOME_MODES.map(option => (
          <Chip
            key={option}
            label={t(`firstAid.metronome.mode.${option}`)}
            isSelected={option === mode}
            onPress={() => setMode(option)}
          />
        ))}
      </Row>
    </Column>
  );
}
