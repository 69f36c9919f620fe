import { KIT_ITEM_IDS } from '@farol/core/guides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card, CardHeading, ProgressBar } from '../../components/common';
import { useStores } from '../../runtime/RuntimeContext';

export function KitProgressCard({
  onPress,
}: {
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const checkedCount = useStore(
    useStores().emergencyKit,
    state => state.checkedItemIds.length,
  );
  const itemCount = KIT_ITEM_IDS.length;
  const isComplete = checkedCount === itemCount;
  const title = t('guides.kit.title');
  const progress = t('guides.kit.progress', { checkedCount, itemCount });

  return (
    <Card accessibilityLabel={`${title}. ${progress}`} onPress={onPress}>
      <CardHeading
        icon={isComplete ? 'check' : 'backpack'}
        tone={isComplete ? 'green' : 'primary'}
        title={title}
        subtitle={progress}
        trailingIcon={onPress && 'chevron-right'}
      />
      <ProgressBar fraction={checkedCount / itemCount} />
    </Card>
  );
}
