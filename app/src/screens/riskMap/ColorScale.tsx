import { ALERT_LEVELS, getLevelName } from '@farol/core';
import { FIRE_RISK_CLASSES, getFireRiskClassName } from '@farol/core/wildfire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../components/common';
import { FIRE_RISK_TONES } from '../../components/wildfire/fireRiskTones';
import { useLanguage } from '../../hooks/useLanguage';
import { radii, spacing, useTheme, type Tone } from '../../theme';
import type { FillLayer } from './layers';

function Swatch({ tone, label }: { tone: Tone; label: string }): ReactElement {
  const backgroundColor = useTheme().colors.tones[tone].accent;
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor }]} />
      <AppText variant="caption">{label}</AppText>
    </Row>
  );
}

/** Names each colour of a fill layer. */
export function ColorScale({ layer }: { layer: FillLayer }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Row accessible gap="xs" isWrapping style={styles.scale}>
      {layer === 'warnings' ? (
        <>
          <Swatch tone="green" label={t('maps.legend.noWarning')} />
          {ALERT_LEVELS.map(level => (
            <Swatch
              key={level}
              tone={level}
              label={getLevelName(level, language)}
            />
          ))}
        </>
      ) : (
        FIRE_RISK_CLASSES.map(riskClass => (
          <Swatch
            key={riskClass}
            tone={FIRE_RISK_TONES[riskClass]}
            label={getFireRiskClassName(riskClass, language)}
          />
        ))
      )}
      <Swatch tone="neutral" label={t('maps.legend.noData')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  scale: { columnGap: spacing.sm },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
