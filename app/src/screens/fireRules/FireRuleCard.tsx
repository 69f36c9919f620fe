import type {
  FireActivityId,
  FireRestriction,
  FireRule,
} from '@farol/core/fireRules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  CardHeading,
  Row,
  type IconName,
} from '../../components/common';
import type { Tone } from '../../theme';

const ACTIVITY_ICONS: Record<FireActivityId, IconName> = {
  landBurning: 'grass',
  pileBurning: 'local-fire-department',
  machinery: 'carpenter',
  otherMachinery: 'fire-extinguisher',
  barbecues: 'outdoor-grill',
  bonfires: 'whatshot',
  smoking: 'smoke-free',
  skyLanterns: 'rocket-launch',
  fireworks: 'celebration',
  beehiveSmoking: 'hive',
  forestAccess: 'forest',
};

const RESTRICTION_BADGES: Record<
  FireRestriction,
  { tone: Tone; icon: IconName }
> = {
  banned: { tone: 'red', icon: 'block' },
  permitRequired: { tone: 'orange', icon: 'description' },
  restricted: { tone: 'orange', icon: 'error-outline' },
};

interface FireRuleCardProps {
  rule: FireRule;
  /** False for a rule of a higher class, which is shown without its restriction badge. */
  isInForce: boolean;
}

export function FireRuleCard({
  rule,
  isInForce,
}: FireRuleCardProps): ReactElement {
  const { t } = useTranslation();
  const badge = RESTRICTION_BADGES[rule.restriction];
  const article = t('fireRules.article', { article: rule.article });
  const restriction = t(`fireRules.restriction.${rule.restriction}`);
  const spokenRule = isInForce ? `${restriction}. ${rule.text}` : rule.text;
  return (
    <Card accessibilityLabel={`${rule.activity}: ${spokenRule} ${article}`}>
      <CardHeading
        icon={ACTIVITY_ICONS[rule.activityId]}
        iconSize={36}
        tone={isInForce ? badge.tone : 'neutral'}
        title={rule.activity}
      />
      <Row gap="sm" isWrapping>
        {isInForce && <Badge {...badge} label={restriction} />}
        <Badge label={article} />
      </Row>
      <AppText>{rule.text}</AppText>
    </Card>
  );
}
