import { capitalizeText, formatCalendarDate, formatDay } from '@farol/core';
import { getFireRules, MIN_RESTRICTED_CLASS } from '@farol/core/fireRules';
import { BURNING_PERMIT_LINE } from '@farol/core/phoneNumbers';
import { getFireRiskClassName } from '@farol/core/wildfire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  IconRow,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Screen,
  ScrollBody,
  Section,
  SourceLine,
} from '../../components/common';
import { PhoneLineRow } from '../../components/phoneLines/PhoneLineRow';
import { AttributionSection } from '../../components/references/AttributionSection';
import { FIRE_RISK_TONES } from '../../components/wildfire/fireRiskTones';
import { useLanguage } from '../../hooks/useLanguage';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import type { StackParamList, StackScreenProps } from '../../navigation/routes';
import { FireRuleCard } from './FireRuleCard';

export function FireRulesScreen({
  navigation,
  route,
}: StackScreenProps<'FireRules'>): ReactElement {
  const { t } = useTranslation();
  const fireRules = getFireRules(route.params.riskClass, useLanguage());

  return (
    <Screen title={t('fireRules.title')}>
      <ScrollBody>
        <RiskClassCard {...route.params} />
        <Section title={t('fireRules.currentRules')}>
          {fireRules.rules.map(rule => (
            <FireRuleCard key={rule.id} rule={rule} isInForce />
          ))}
        </Section>
        <Notice tone="yellow" icon="gavel" message={fireRules.caveat} />
        {!fireRules.isRestrictedClass && <StricterRulesSection />}
        <AppText variant="secondary" color="textSecondary">
          {t('fireRules.scope')}
        </AppText>
        <ListGroup>
          <PhoneLineRow line={BURNING_PERMIT_LINE} purpose="burningPermit" />
          <ListRow
            icon="menu-book"
            title={t('fireRules.openGuide')}
            onPress={() =>
              navigation.navigate('SafetyGuide', { guideId: 'fire' })
            }
          />
        </ListGroup>
        <AttributionSection attribution={fireRules} />
      </ScrollBody>
    </Screen>
  );
}

function RiskClassCard({
  riskClass,
  date,
}: StackParamList['FireRules']): ReactElement {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions('Europe/Lisbon');
  const { language } = timeFormatOptions;
  const dayName = capitalizeText(formatDay(date, timeFormatOptions));
  const tone = FIRE_RISK_TONES[riskClass];
  return (
    <Card tone={tone}>
      <IconRow icon="local-fire-department" iconSize={56} tone={tone}>
        <Column accessible>
          <AppText color="textSecondary">{`${dayName} · ${t(
            'wildfire.risk.title',
          )}`}</AppText>
          <AppText variant="title">
            {getFireRiskClassName(riskClass, language)}
          </AppText>
        </Column>
      </IconRow>
      <Row gap="sm" isWrapping>
        <Badge
          tone={tone}
          label={t('wildfire.risk.classOfFive', { riskClass })}
        />
        <Badge icon="event" label={formatCalendarDate(date, language)} />
      </Row>
      <SourceLine sourceId="ipma" />
    </Card>
  );
}

/** Without this list, the absence of an activity at a lower class would read as permission. */
function StricterRulesSection(): ReactElement {
  const { t } = useTranslation();
  const { rules } = getFireRules(MIN_RESTRICTED_CLASS, useLanguage());
  return (
    <Section title={t('fireRules.stricterRules')}>
      <AppText variant="secondary" color="textSecondary">
        {t('fireRules.stricterRulesHint')}
      </AppText>
      {rules.map(rule => (
        <FireRuleCard key={rule.id} rule={rule} isInForce={false} />
      ))}
    </Section>
  );
}
