import { getSource } from '@farol/core';
import { MAX_RESULT_COUNT, type PlaceCategory } from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionState } from '../../api/useCollection';
import { AppText, Column, RefreshButton, Row } from '../../components/common';

interface ResultsFooterProps {
  category: PlaceCategory;
  collection: CollectionState;
  resultCount: number;
}

export function ResultsFooter({
  category,
  collection,
  resultCount,
}: ResultsFooterProps): ReactElement {
  const { t } = useTranslation();
  const footnotes = [
    resultCount === MAX_RESULT_COUNT &&
      t('places.resultLimit', { resultCount }),
    t('places.straightLine'),
    category === 'pharmacy' && t('places.dutyRotaUnknown'),
    getSource('osm').fullName,
  ];
  return (
    <Row>
      <Column isFlexible>
        <AppText variant="caption" color="textSecondary">
          {footnotes.filter(Boolean).join('\n')}
        </AppText>
      </Column>
      <RefreshButton
        isRefreshing={collection.isRefreshing}
        onPress={collection.refresh}
      />
    </Row>
  );
}
