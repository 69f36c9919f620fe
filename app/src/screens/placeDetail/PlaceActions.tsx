import type { Place } from '@farol/core/places';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonGrid } from '../../components/common';
import { SavedPlaceEditor } from '../../components/places/SavedPlaceEditor';
import { useSavedPlace } from '../../components/places/useSavedPlace';
import { useLinking } from '../../hooks/useLinking';

interface PlaceActionsProps {
  place: Place;
  name: string;
}

export function PlaceActions({ place, name }: PlaceActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linking = useLinking();
  const { savedPlace, savePlace } = useSavedPlace(place.id);
  const [isEditing, setIsEditing] = useState(false);
  const { lat, lon, phone } = place;
  const destination = { name, lat, lon };

  return (
    <>
      <ButtonGrid>
        <Button
          icon="directions"
          label={t('places.detail.directions')}
          onPress={() => linking.openDirections(destination)}
        />
        {phone !== null && (
          <Button
            variant="secondary"
            icon="call"
            label={t('places.detail.call')}
            onPress={() => linking.dialNumber(phone.replace(/ /g, ''))}
          />
        )}
        <Button
          variant="secondary"
          icon={savedPlace ? 'bookmark' : 'bookmark-border'}
          label={t(savedPlace ? 'places.saved.edit' : 'common.save')}
          onPress={() => (savedPlace ? setIsEditing(true) : savePlace(place))}
        />
        <Button
          variant="secondary"
          icon="explore"
          label={t('places.detail.compass')}
          onPress={() => navigation.navigate('Compass', { destination })}
        />
      </ButtonGrid>
      {isEditing && savedPlace && (
        <SavedPlaceEditor
          savedPlace={savedPlace}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
