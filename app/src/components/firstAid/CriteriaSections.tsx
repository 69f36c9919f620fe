import type { FirstAidTopic, FirstAidVariant } from '@farol/core/firstAid';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Card, CardHeading, EmergencyButton, type IconName } from '../common';
import { BulletList } from '../guides/AdviceList';
import { PhoneLineGroup } from './PhoneLineGroup';

interface CriteriaCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  sentences: string[];
  children?: ReactNode;
}

function CriteriaCard({
  icon,
  tone,
  title,
  sentences,
  children,
}: CriteriaCardProps): ReactElement {
  return (
    <Card tone={tone}>
      <CardHeading
        variant="section"
        icon={icon}
        iconSize={36}
        tone={tone}
        title={title}
      />
      <BulletList items={sentences} />
      {children}
    </Card>
  );
}

interface CriteriaSectionsProps {
  topic: FirstAidTopic;
  variant: FirstAidVariant;
}

/** What not to do, and when to call 112 or the health line, with the call buttons. */
export function CriteriaSections({
  topic,
  variant: { doNot, call112If, healthLineIf },
}: CriteriaSectionsProps): ReactElement {
  const { t } = useTranslation();
  const hasHealthLine = healthLineIf.length > 0;
  return (
    <>
      {doNot.length > 0 && (
        <CriteriaCard
          icon="block"
          tone="orange"
          title={t('firstAid.doNot')}
          sentences={doNot}
        />
      )}
      <CriteriaCard
        icon="emergency"
        tone="red"
        title={t('firstAid.call112If')}
        sentences={call112If}
      >
        <EmergencyButton />
      </CriteriaCard>
      <CriteriaCard
        icon="support-agent"
        tone="primary"
        title={t('firstAid.healthLineIf')}
        sentences={hasHealthLine ? healthLineIf : [t('firstAid.noHealthLine')]}
      />
      <PhoneLineGroup
        hasHealthLine={hasHealthLine}
        hasPoisonCentre={topic.hasPoisonCentre}
      />
    </>
  );
}
