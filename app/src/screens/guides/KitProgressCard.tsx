import { KIT_ITEM_IDS } from '@farol/core/guides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  Card,
  Column,
  Icon,
  IconCircle,
  Row,
} from '../../components/common';
import { useStores } from '../../runtime/RuntimeContext';
import { createThemedStyles, radii, spacing } from '../../theme';

export function KitProgressCard({
  onPress,
}: {
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const checkedCount = useStore(
    useStores().emergencyKit,
    state => state.checkedItemIds.length,
  );
  const itemCount = KIT_ITEM_IDS.length;
  const title = t('guides.kit.title');
  const progress = t('guides.kit.progress', { checkedCount, itemCount });

  return (
    <Card accessibilityLabel={`${title}. ${progress}`} onPress={onPress}>
      <Row>
        {checkedCount === itemCount ? (
          <IconCircle name="check" tone="green" />
        ) : (
          <IconCircle name="backpack" />
        )}
        <Column isFlexible>
          <AppText variant="section">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {progress}
          </AppText>
        </Column>
        {onPress && <Icon name="chevron-right" size={22} />}
      </Row>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * checkedCount) / itemCount}%` },
          ]}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.neutral.tint,
  },
  bar: {
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
