import {
  capitalizeText,
  formatDay,
  type Forecast,
  type SkyCondition,
} from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  IconCircle,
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
            <Row key={date} accessible>
              <IconCircle name={CONDITION_ICONS[condition]} size={36} />
              <Column isFlexible>
                <AppText variant="label">
                  {capitalizeText(formatDay(date, timeFormatOptions))}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {t(`weather.condition.${condition}`)}
                  {precipitationPercent
                    ? ` · ${t('weather.rainChance', {
                        percent: Math.round(precipitationPercent),
                      })}`
                    : ''}
                </AppText>
              </Column>
              <AppText variant="label">{`${formatTemperature(
                minCelsius,
              )} / ${formatTemperature(maxCelsius)}`}</AppText>
            </Row>
          ),
        )}
      <SourceLine sourceId={forecast.sourceId} fetchedAt={forecast.fetchedAt} />
    </Card>
  );
}
