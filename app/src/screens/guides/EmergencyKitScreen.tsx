import { getEmergencyKit } from '@farol/core/guides';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  AppText,
  Button,
  CheckboxRow,
  ListGroup,
  Screen,
  ScrollBody,
  showToast,
} from '../../components/common';
import { AttributionSection } from '../../components/references/AttributionSection';
import { useLanguage } from '../../hooks/useLanguage';
import { useStores } from '../../runtime/RuntimeContext';
import { KitProgressCard } from './KitProgressCard';

export function EmergencyKitScreen(): ReactElement {
  const { t } = useTranslation();
  const kit = getEmergencyKit(useLanguage());
  const { checkedItemIds, toggleItem, checkItems, uncheckAllItems } = useStore(
    useStores().emergencyKit,
  );

  function clearChecklist(): void {
    uncheckAllItems();
    showToast({
      message: t('guides.kit.cleared'),
      action: {
        label: t('common.undo'),
        onPress: () => checkItems(checkedItemIds),
      },
    });
  }

  return (
    <Screen title={t('guides.kit.title')}>
      <ScrollBody>
        <KitProgressCard />
        <AppText color="textSecondary">{t('guides.kit.introduction')}</AppText>
        <ListGroup>
          {kit.items.map(({ id, name, detail }) => (
            <CheckboxRow
              key={id}
              title={name}
              subtitle={detail}
              isChecked={checkedItemIds.includes(id)}
              onPress={() => toggleItem(id)}
            />
          ))}
        </ListGroup>
        {checkedItemIds.length > 0 && (
          <Button
            variant="text"
            label={t('guides.kit.clear')}
            onPress={clearChecklist}
          />
        )}
        <AttributionSection attribution={kit} />
      </ScrollBody>
    </Screen>
  );
}
