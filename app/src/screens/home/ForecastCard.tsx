import {
  capitalizeText,
  formatDay,
  type Forecast,
  type SkyCondition,
} from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Column,
  IconRow,
  Row,
  SourceLine,
  type IconName,
} from '../../components/common';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { formatTemperature } from './formatTemperature';

const DAY_COUNT = 3;

const CONDITION_ICONS: Record<SkyCondition, IconName> = {
  clear: 'wb-sunny',
  partlyCloudy: 'filter-drama',
  cloudy: 'cloud',
  lightRain: 'grain',
  showers: 'grain',
  rain: 'water-drop',
  heavyRain: 'water-drop',
  fog: 'foggy',
  snow: 'ac-unit',
  thunderstorm: 'thunderstorm',
  hail: 'cloudy-snowing',
  frost: 'severe-cold',
  unknown: 'help-outline',
};

export function ForecastCard({
  forecast,
}: {
  forecast: Forecast;
}): ReactElement {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions();
  return (
    <Card>
      <AppText variant="cardTitle">
        {t('weather.forecastFor', { name: forecast.name })}
      </AppText>
      {forecast.days
        .slice(0, DAY_COUNT)
        .map(
          ({
            date,
            condition,
            minCelsius,
            maxCelsius,
            precipitationPercent,
          }) => (
            <View key={date} accessible>
              <IconRow icon={CONDITION_ICONS[condition]} iconSize={36}>
                <Column>
                  <Row isWrapping style={styles.dayHeading}>
                    <AppText variant="label">
                      {capitalizeText(formatDay(date, timeFormatOptions))}
                    </AppText>
                    <AppText variant="label">
                      {[minCelsius, maxCelsius]
                        .map(formatTemperature)
                        .join(' / ')}
                    </AppText>
                  </Row>
                  <AppText variant="caption" color="textSecondary">
                    {t(`weather.condition.${condition}`)}
                    {precipitationPercent
                      ? ` · ${t('weather.rainChance', {
                          percent: Math.round(precipitationPercent),
                        })}`
                      : ''}
                  </AppText>
                </Column>
              </IconRow>
            </View>
          ),
        )}
      <SourceLine sourceId={forecast.sourceId} fetchedAt={forecast.fetchedAt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dayHeading: { justifyContent: 'space-between', rowGap: 0 },
});
