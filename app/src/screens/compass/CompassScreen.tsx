import { getGuidance } from '@farol/core/compass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  AppText,
  Column,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScrollBody,
} from '../../components/common';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useLivePosition } from '../../hooks/useLivePosition';
import type {
  CompassDestination,
  StackScreenProps,
} from '../../navigation/routes';
import { CompassDial } from './CompassDial';
import { DestinationCard } from './DestinationCard';
import { DestinationPicker } from './DestinationPicker';
import { PositionStatus } from './PositionStatus';
import { SpeakSwitch } from './SpeakSwitch';
import { useCompassStore } from './useCompassStore';

export function CompassScreen({
  navigation,
  route,
}: StackScreenProps<'Compass'>): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isScreenActive = useIsScreenActive();
  const position = useLivePosition();
  const store = useCompassStore(position, isScreenActive);
  const isUnavailable = useStore(store, state => state.isUnavailable);
  const hint = useStore(store, state => state.hint);

  const destination = route.params?.destination;
  const guidance =
    position && destination ? getGuidance(position, destination) : null;

  function selectDestination(selection: CompassDestination | undefined): void {
    setIsPickerOpen(false);
    navigation.setParams({ destination: selection });
  }

  return (
    <Screen title={t('compass.title')}>
      <ScrollBody>
        {isUnavailable ? (
          <EmptyState
            icon="explore-off"
            title={t('compass.unavailable')}
            message={t('compass.unavailableMessage')}
          />
        ) : (
          <CompassDial
            store={store}
            destinationBearing={
              guidance?.status === 'enRoute' ? guidance.bearing : null
            }
          />
        )}
        {hint && (
          <Notice
            isAnnounced
            tone="yellow"
            icon={hint === 'calibrate' ? 'all-inclusive' : 'screen-rotation'}
            title={t(`compass.hint.${hint}.title`)}
            message={t(`compass.hint.${hint}.message`)}
          />
        )}
        {destination ? (
          <Column gap="sm">
            <DestinationCard
              store={store}
              name={destination.name}
              guidance={guidance}
              onPress={() => setIsPickerOpen(true)}
            />
            <PositionStatus />
          </Column>
        ) : (
          <ListGroup>
            <ListRow
              icon="place"
              title={t('compass.chooseDestination')}
              subtitle={t('compass.chooseDestinationHint')}
              onPress={() => setIsPickerOpen(true)}
            />
          </ListGroup>
        )}
        {!isUnavailable && (
          <SpeakSwitch
            store={store}
            guidance={guidance}
            isScreenActive={isScreenActive}
          />
        )}
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('compass.footnote')}
        </AppText>
      </ScrollBody>
      {isPickerOpen && (
        <DestinationPicker
          destination={destination}
          onSelect={selectDestination}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
