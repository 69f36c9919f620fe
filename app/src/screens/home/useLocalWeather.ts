import {
  findCurrentObservation,
  findLocalForecast,
  getLocalDateTime,
  type Area,
  type Forecast,
  type NearestItem,
  type Observation,
} from '@farol/core';
import { useMemo } from 'react';
import { useWeather } from '../../api/useWeather';
import { useReferencePoint } from '../../hooks/useCurrentArea';
import { useNow } from '../../hooks/useNow';

interface LocalWeather {
  observation: NearestItem<Observation> | null;
  forecast: NearestItem<Forecast> | null;
  isLoading: boolean;
}

export function useLocalWeather(area: Area): LocalWeather {
  const { data, isLoading } = useWeather();
  const origin = useReferencePoint(area);
  const now = useNow();
  return useMemo(() => {
    const items = data?.items ?? [];
    return {
      observation: findCurrentObservation(items, origin, now),
      forecast: findLocalForecast(
        items,
        origin,
        getLocalDateTime(now, area.timeZone).date,
      ),
      isLoading,
    };
  }, [data, isLoading, origin, now, area]);
}
