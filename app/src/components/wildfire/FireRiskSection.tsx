import { capitalizeText, formatDay, type Area } from '@farol/core';
import { getAreaFireRisk, getFireRiskDate } from '@farol/core/wildfire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFireRisks } from '../../api/useFireRisks';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import {
  ListGroup,
  ListRow,
  LoadingState,
  Section,
  StatusCard,
  useSourceText,
} from '../common';
import { FireRiskRow } from './FireRiskRow';

function FireRiskDays({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timeFormatOptions = useTimeFormatOptions('Europe/Lisbon');
  const { data, isLoading } = useFireRisks();
  const sourceText = useSourceText({
    sourceId: 'ipma',
    fetchedAt: data?.fetchedAt,
  });
  const days = [0, 1].map(dayOffset => {
    const date = getFireRiskDate(timeFormatOptions.now, dayOffset);
    return {
      date,
      name: capitalizeText(formatDay(date, timeFormatOptions)),
      ...getAreaFireRisk(data?.items ?? [], area, date),
    };
  });

  if (days.every(day => day.status === 'notPublished')) {
    return (
      <StatusCard
        icon="help-outline"
        title={t('wildfire.notPublished')}
        message={t('wildfire.risk.notPublishedHint')}
      />
    );
  }
  if (isLoading) {
    return <LoadingState label={t('wildfire.risk.loading')} />;
  }
  if (days.every(day => day.status === 'unavailable')) {
    return (
      <StatusCard
        icon="cloud-off"
        title={t('wildfire.risk.unavailable')}
        message={t('wildfire.risk.unavailableHint')}
      />
    );
  }
  return (
    <ListGroup
      footnote={
        area.municipalityCode === null
          ? `${t('wildfire.risk.districtHighest')} · ${sourceText}`
          : sourceText
      }
    >
      {days.map(day =>
        day.status === 'published' ? (
          <FireRiskRow
            key={day.date}
            title={day.name}
            riskClass={day.fireRisk.riskClass}
            subtitle={t('wildfire.risk.showRules')}
            onPress={() =>
              navigation.navigate('FireRules', {
                riskClass: day.fireRisk.riskClass,
                date: day.date,
              })
            }
          />
        ) : (
          <ListRow
            key={day.date}
            icon="help-outline"
            tone="neutral"
            title={day.name}
            subtitle={t('wildfire.risk.unavailable')}
          />
        ),
      )}
    </ListGroup>
  );
}

/** The area's class for today and tomorrow. Each opens what the law forbids at that class. */
export function FireRiskSection({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('wildfire.risk.title')}>
      <FireRiskDays area={area} />
    </Section>
  );
}
