import type { SavedPlace } from '@farol/core/device';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../runtime/RuntimeContext';
import { sizes, spacing } from '../../theme';
import {
  AppText,
  Button,
  Card,
  CardHeading,
  Column,
  IconButton,
  Row,
  screenStyles,
  SourceLine,
  StatusCard,
  Touchable,
} from '../common';
import { CATEGORY_STYLES } from './categoryStyles';
import { SavedPlaceEditor } from './SavedPlaceEditor';
import { useSavedPlace } from './useSavedPlace';

interface SavedPlaceCardProps {
  savedPlace: SavedPlace;
  onEdit(): void;
}

function SavedPlaceCard({
  savedPlace: { placeId, category, name, note },
  onEdit,
}: SavedPlaceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snapshot } = useSavedPlace(placeId);
  const { icon, tone } = CATEGORY_STYLES[category];
  const subtitle =
    note ?? snapshot?.address ?? t(`places.category.${category}`);
  return (
    <Card tone={tone}>
      <Row gap="xs" align="flex-start" style={styles.heading}>
        <Touchable
          aria-label={`${name}, ${subtitle}`}
          onPress={() =>
            navigation.navigate('PlaceDetail', { placeId, category })
          }
          style={styles.summary}
        >
          <CardHeading
            icon={icon}
            tone={tone}
            title={name}
            subtitle={subtitle === name ? undefined : subtitle}
          />
        </Touchable>
        <IconButton
          icon="edit"
          accessibilityLabel={t('places.saved.editNamed', { name })}
          onPress={onEdit}
        />
      </Row>
      {snapshot && (
        <SourceLine
          sourceId={snapshot.sourceId}
          fetchedAt={snapshot.fetchedAt}
        />
      )}
    </Card>
  );
}

/** A virtualised list that fills the screen. `header` scrolls with it. */
export function SavedPlaceList({
  header,
}: {
  header: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedPlaces = useStore(
    useStores().savedPlaces,
    state => state.savedPlaces,
  );
  const [editedPlace, setEditedPlace] = useState<SavedPlace | null>(null);
  return (
    <>
      <FlatList
        data={savedPlaces}
        keyExtractor={savedPlace => savedPlace.id}
        renderItem={({ item }) => (
          <SavedPlaceCard
            savedPlace={item}
            onEdit={() => setEditedPlace(item)}
          />
        )}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={
          <Column gap="base">
            {header}
            <AppText role="heading" variant="section">
              {t('places.saved.title')}
            </AppText>
          </Column>
        }
        ListEmptyComponent={
          <StatusCard
            icon="bookmark-border"
            title={t('places.saved.empty')}
            message={t('places.saved.emptyHint')}
          />
        }
        ListFooterComponent={
          <Button
            variant="secondary"
            icon="near-me"
            label={t('places.saved.findPlaces')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Nearby' })}
          />
        }
      />
      {editedPlace && (
        <SavedPlaceEditor
          savedPlace={editedPlace}
          onClose={() => setEditedPlace(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginRight: -spacing.md },
  summary: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
