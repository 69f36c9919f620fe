import type { NearestItem } from '@farol/core';
import type { Place } from '@farol/core/places';
import type { StackParamList } from '../../navigation/routes';

export function getPlaceDetailParams({
  item,
  distanceKm,
}: NearestItem<Place>): StackParamList['PlaceDetail'] {
  return { placeId: item.id, category: item.category, distanceKm };
}
