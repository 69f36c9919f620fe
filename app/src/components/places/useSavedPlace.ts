import {
  MAX_PLACE_NAME_LENGTH,
  MAX_SAVED_PLACE_COUNT,
  type SavedPlace,
} from '@farol/core/device';
import type { Place } from '@farol/core/places';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';
import { showToast } from '../common';
import { formatPlaceName } from './formatPlace';

interface SavedPlaceState {
  savedPlace: SavedPlace | undefined;
  /** The place as it was when it was saved. */
  snapshot: Place | undefined;
  savePlace(place: Place): void;
  /** Shows a toast that offers to undo the deletion. */
  deletePlace(): void;
}

export function useSavedPlace(placeId: string): SavedPlaceState {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const { savedPlaces, placeSnapshots, addSavedPlace, deleteSavedPlace } =
    useStore(stores.savedPlaces);
  const index = savedPlaces.findIndex(entry => entry.placeId === placeId);
  const savedPlace = savedPlaces[index];
  const snapshot = placeSnapshots.find(place => place.id === placeId);

  function savePlace(place: Place): void {
    const isAdded = addSavedPlace(
      {
        id: services.device.createUuid(),
        placeId,
        category: place.category,
        name: formatPlaceName(place, t).slice(0, MAX_PLACE_NAME_LENGTH),
        lat: place.lat,
        lon: place.lon,
        note: null,
      },
      place,
    );
    showToast({
      message: isAdded
        ? t('places.saved.added')
        : t('places.saved.limitReached', { maxCount: MAX_SAVED_PLACE_COUNT }),
    });
  }

  function deletePlace(): void {
    if (!savedPlace) {
      return;
    }
    deleteSavedPlace(placeId);
    showToast({
      message: t('places.saved.deleted', { name: savedPlace.name }),
      action: {
        label: t('common.undo'),
        onPress: () => addSavedPlace(savedPlace, snapshot, index),
      },
    });
  }

  return { savedPlace, snapshot, savePlace, deletePlace };
}
