import { getArea } from '@farol/core';
import type { WatchedArea } from '@farol/core/device';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAreaSubtitle } from '../../components/areas/formatAreaSubtitle';
import {
  AppText,
  Badge,
  Card,
  CardHeading,
  Column,
  IconButton,
  Touchable,
} from '../../components/common';
import { createThemedStyles, spacing } from '../../theme';
import { formatPreferences } from './formatPreferences';
import { NotifySwitchRow } from './NotifySwitchRow';
import { useWarningSummary } from './useWarningSummary';

interface WatchedAreaCardProps {
  watchedArea: WatchedArea;
  isUnsynchronized: boolean;
}

export function WatchedAreaCard({
  watchedArea,
  isUnsynchronized,
}: WatchedAreaCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { id: watchedAreaId, label } = watchedArea;
  const area = getArea(watchedArea);
  const { icon, tone, title, details, sourceText } = useWarningSummary(area);
  const areaSubtitle = formatAreaSubtitle(area, t);
  const subtitle =
    label === area.name ? areaSubtitle : `${area.name} · ${areaSubtitle}`;
  const accessibilityLabel = [
    `${label}, ${subtitle}`,
    title,
    details,
    sourceText,
    isUnsynchronized && t('saved.notSynchronized'),
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.heading}>
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => navigation.navigate('WatchedArea', { watchedAreaId })}
          style={styles.summary}
        >
          <CardHeading
            icon={icon}
            tone={tone}
            align="flex-start"
            title={label}
            subtitle={subtitle}
          >
            <Column>
              <AppText variant="label" tone={tone}>
                {title}
              </AppText>
              {details !== undefined && (
                <AppText variant="secondary">{details}</AppText>
              )}
            </Column>
            {sourceText !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {sourceText}
              </AppText>
            )}
            {isUnsynchronized && (
              <Badge icon="sync-problem" label={t('saved.notSynchronized')} />
            )}
          </CardHeading>
        </Touchable>
        <IconButton
          icon="edit"
          accessibilityLabel={t('saved.editArea', { name: label })}
          onPress={() =>
            navigation.navigate('EditWatchedArea', { watchedAreaId })
          }
        />
      </View>
      <View style={styles.footer}>
        <NotifySwitchRow
          watchedArea={watchedArea}
          subtitle={formatPreferences(watchedArea, t)}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, paddingBottom: 0 },
  heading: { flexDirection: 'row', marginRight: -spacing.md },
  summary: { flex: 1 },
  // The row has the card's padding itself.
  footer: {
    marginHorizontal: -spacing.base,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
