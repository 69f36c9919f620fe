import { CALL_ADVICE_ATTRIBUTION } from '@farol/core/emergency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Notice, Section } from '../../components/common';
import { NumberedList } from '../../components/guides/AdviceList';
import { SourcedCard } from '../../components/guides/SourcedCard';

const QUESTION_KEYS = [
  'location',
  'phoneNumber',
  'event',
  'casualties',
  'symptoms',
  'dangers',
] as const;

export function OperatorQuestions(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('emergency.operator.title')}>
      <SourcedCard attribution={CALL_ADVICE_ATTRIBUTION}>
        <Column gap="base">
          <NumberedList
            items={QUESTION_KEYS.map(key => t(`emergency.operator.${key}`))}
          />
          <Notice
            tone="primary"
            icon="phone-in-talk"
            message={t('emergency.operator.stayOnLine')}
          />
        </Column>
      </SourcedCard>
    </Section>
  );
}
