import { getFireRiskClassName, type FireRiskClass } from '@farol/core/wildfire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme';
import { AppText, Column, Icon, Row, Touchable } from '../common';
import { FireRiskScale } from './FireRiskScale';
import { FIRE_RISK_TONES } from './fireRiskTones';

interface FireRiskRowProps {
  /** The day or the area to which the class applies. */
  title: string;
  riskClass: FireRiskClass;
  subtitle: string;
  onPress(): void;
}

export function FireRiskRow({
  title,
  riskClass,
  subtitle,
  onPress,
}: FireRiskRowProps): ReactElement {
  const { t } = useTranslation();
  const className = getFireRiskClassName(riskClass, useLanguage());
  const classNumber = t('wildfire.risk.classOfFive', { riskClass });
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={`${title}: ${className}. ${subtitle}. ${classNumber}`}
      onPress={() => onPress()}
    >
      <Row style={styles.row}>
        {!isLargeText && <FireRiskScale riskClass={riskClass} />}
        <Column isFlexible>
          <AppText variant="cardTitle">
            {`${title} · `}
            <AppText variant="cardTitle" tone={FIRE_RISK_TONES[riskClass]}>
              {className}
            </AppText>
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        </Column>
        <Icon name="chevron-right" size={22} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.base, paddingVertical: spacing.md },
});
