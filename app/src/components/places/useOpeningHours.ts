import { OpeningHoursIndex, type PlaceCollection } from '@farol/core/places';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';

export function useOpeningHours(
  collection: PlaceCollection | null,
): OpeningHoursIndex {
  const now = useNow();
  const calendar = collection?.openingCalendar ?? null;
  return useMemo(() => new OpeningHoursIndex(calendar, now), [calendar, now]);
}
