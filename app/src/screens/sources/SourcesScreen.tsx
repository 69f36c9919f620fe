import { listSources, type SourceType } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  ListGroup,
  ListRow,
  Screen,
  ScrollBody,
  Section,
} from '../../components/common';
import { useLinking } from '../../hooks/useLinking';

const SOURCE_TYPES: SourceType[] = ['official', 'nonGovernment'];

/** MeteoAlarm's terms of use prescribe this wording. */
const METEOALARM_DISCLAIMER =
  'Time delays between this website and the www.meteoalarm.org website are possible. For the most up-to-date awareness information as published by the participating National Meteorological and Hydrological Services, please refer to www.meteoalarm.org.';

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const linking = useLinking();
  return (
    <Screen title={t('sources.title')}>
      <ScrollBody>
        <AppText color="textSecondary">{t('sources.introduction')}</AppText>
        {SOURCE_TYPES.map(type => (
          <ListGroup key={type} title={t(`common.sourceType.${type}`)}>
            {listSources()
              .filter(source => source.type === type)
              .map(({ id, name, fullName, url }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={`${fullName}\n${t(`sources.usage.${id}`)}`}
                  trailingIcon="open-in-new"
                  onPress={() => linking.openUrl(url)}
                />
              ))}
          </ListGroup>
        ))}
        <Section title={t('sources.meteoAlarmNotice')}>
          <Card>
            <AppText variant="secondary">
              {t('sources.meteoAlarmDelay')}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              accessibilityLanguage="en-GB"
            >
              {METEOALARM_DISCLAIMER}
            </AppText>
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
