import { FIRE_RISK_CLASSES, type FireRiskClass } from '@farol/core/wildfire';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Row } from '../common';
import { FIRE_RISK_TONES } from './fireRiskTones';

/** Five rising bars, filled up to `riskClass`. Decorative: the adjacent text names the class. */
export function FireRiskScale({
  riskClass,
}: {
  riskClass: FireRiskClass;
}): ReactElement {
  const { colors } = useTheme();
  const { accent } = colors.tones[FIRE_RISK_TONES[riskClass]];
  return (
    <Row aria-hidden gap="xs" align="flex-end">
      {FIRE_RISK_CLASSES.map(barClass => (
        <View
          key={barClass}
          style={[
            styles.bar,
            {
              height: spacing.sm + barClass * 5,
              backgroundColor: barClass <= riskClass ? accent : colors.border,
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: 6, borderRadius: radii.pill },
});
