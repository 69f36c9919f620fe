import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  AppText,
  BottomSheet,
  Button,
  ListGroup,
  RadioRow,
} from '../../components/common';
import { CATEGORY_STYLES } from '../../components/places/categoryStyles';
import type { CompassDestination } from '../../navigation/routes';
import { useStores } from '../../runtime/RuntimeContext';

interface DestinationPickerProps {
  destination: CompassDestination | undefined;
  onSelect(destination: CompassDestination | undefined): void;
  onClose(): void;
}

export function DestinationPicker({
  destination,
  onSelect,
  onClose,
}: DestinationPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedPlaces = useStore(
    useStores().savedPlaces,
    state => state.savedPlaces,
  );

  function openNearby(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Nearby' }, { pop: true });
  }

  return (
    <BottomSheet title={t('compass.chooseDestination')} onClose={onClose}>
      {savedPlaces.length > 0 ? (
        <ListGroup>
          {savedPlaces.map(({ id, category, name, lat, lon }) => (
            <RadioRow
              key={id}
              icon={CATEGORY_STYLES[category].icon}
              title={name}
              isSelected={destination?.lat === lat && destination.lon === lon}
              onPress={() => onSelect({ name, lat, lon })}
            />
          ))}
        </ListGroup>
      ) : (
        <AppText color="textSecondary">{t('compass.noSavedPlaces')}</AppText>
      )}
      <Button
        variant="secondary"
        icon="near-me"
        label={t('compass.findNearby')}
        onPress={openNearby}
      />
      {destination && (
        <Button
          variant="text"
          label={t('compass.clearDestination')}
          onPress={() => onSelect(undefined)}
        />
      )}
    </BottomSheet>
  );
}
