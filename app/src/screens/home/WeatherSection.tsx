import {
  formatDistance,
  formatTime,
  getCardinalPointName,
  type Area,
  type NearestItem,
  type Observation,
} from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  LoadingState,
  Row,
  Section,
  SourceLine,
  StatusCard,
} from '../../components/common';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { ForecastCard } from './ForecastCard';
import { formatTemperature } from './formatTemperature';
import { useLocalWeather } from './useLocalWeather';

function ObservationCard({
  item,
  distanceKm,
}: NearestItem<Observation>): ReactElement {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions();
  const { language } = timeFormatOptions;
  const windDirection = item.windDirection
    ? ` (${getCardinalPointName(item.windDirection, language)})`
    : '';
  return (
    <Card>
      <Row gap="base" isWrapping>
        <AppText variant="display">{`${formatTemperature(
          item.temperatureCelsius,
        )}C`}</AppText>
        <Column style={styles.readings}>
          {item.windSpeedKmh !== null && (
            <AppText variant="secondary">
              {t('weather.wind', { speed: Math.round(item.windSpeedKmh) }) +
                windDirection}
            </AppText>
          )}
          {item.humidityPercent !== null && (
            <AppText variant="secondary">
              {t('weather.humidity', {
                percent: Math.round(item.humidityPercent),
              })}
            </AppText>
          )}
        </Column>
      </Row>
      <Column gap="xs">
        <AppText variant="caption" color="textSecondary">
          {t('weather.station', {
            name: item.name,
            distance: formatDistance(distanceKm, language),
            time: formatTime(item.observedAt, timeFormatOptions),
          })}
        </AppText>
        <SourceLine sourceId={item.sourceId} fetchedAt={item.fetchedAt} />
      </Column>
    </Card>
  );
}

export function WeatherSection({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const { observation, forecast, isLoading } = useLocalWeather(area);
  const missingObservation = isLoading ? (
    <LoadingState label={t('weather.loading')} />
  ) : (
    <StatusCard
      icon="cloud-off"
      title={t('weather.unavailable')}
      message={t('weather.unavailableHint')}
    />
  );
  return (
    <Section title={t('weather.title')}>
      {observation ? <ObservationCard {...observation} /> : missingObservation}
      {forecast && <ForecastCard forecast={forecast.item} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  readings: { flexShrink: 1 },
});
