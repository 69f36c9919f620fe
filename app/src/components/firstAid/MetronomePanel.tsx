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

  const reportBreathPhase = useEffectEvent(onBreathPhase);
  useEffect(() => {
    if (phase === 'breath') {
      reportBreathPhase();
    }
  }, [phase]);

  return (
    <Column>
      <Row>
        <BeatIndicator beat={beat} />
        <Column accessible isFlexible>
          <AppText variant="section">
            {t(`firstAid.metronome.phase.${phase}`)}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('firstAid.metronome.rate', { rate: COMPRESSIONS_PER_MINUTE })}
          </AppText>
        </Column>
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
