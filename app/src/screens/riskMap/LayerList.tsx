import { formatTime, getEmptyResultStatus } from '@farol/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  AppText,
  Column,
  FreshnessBanner,
  LoadingState,
  RefreshButton,
  Row,
  screenStyles,
  SourceLine,
  StatusCard,
} from '../../components/common';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { spacing } from '../../theme';
import { LAYER_SOURCE_IDS, type Layer } from './layers';
import { useLayerCollections } from './useLayerCollections';

function EmptyLayerCard({ layer }: { layer: Layer }): ReactElement {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions();
  const { data, isLoading } = useLayerCollections()[layer];
  if (isLoading) {
    return <LoadingState label={t('maps.list.loading')} />;
  }
  if (!data?.fetchedAt) {
    return <StatusCard icon="cloud-off" title={t('maps.list.unavailable')} />;
  }
  const isCurrent =
    getEmptyResultStatus(data.fetchedAt, timeFormatOptions.now) === 'current';
  const time = formatTime(data.fetchedAt, timeFormatOptions);
  return (
    <StatusCard
      icon={isCurrent ? 'check' : 'history'}
      title={
        isCurrent ? t('maps.list.none') : t('warnings.noneKnownAt', { time })
      }
    >
      <SourceLine
        sourceId={LAYER_SOURCE_IDS[layer]}
        fetchedAt={data.fetchedAt}
      />
    </StatusCard>
  );
}

interface LayerListProps<Item> {
  layer: Layer;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** Controls above the items. */
  children?: ReactNode;
  /** Replaces the card that explains an empty list from the layer's freshness. */
  emptyState?: ReactElement;
}

export function LayerList<Item extends { id: string }>({
  layer,
  items,
  renderItem,
  children,
  emptyState,
}: LayerListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const collection = useLayerCollections()[layer];
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[screenStyles.content, styles.content]}
      ListEmptyComponent={emptyState ?? <EmptyLayerCard layer={layer} />}
      ListHeaderComponent={
        <Column gap="sm">
          <FreshnessBanner collection={collection} />
          <Row gap="xs" align="flex-start">
            <Column isFlexible>
              <AppText variant="secondary" color="textSecondary">
                {t(`maps.description.${layer}`)}
              </AppText>
            </Column>
            <RefreshButton
              isRefreshing={collection.isRefreshing}
              onPress={collection.refresh}
            />
          </Row>
          {children}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.md },
});
