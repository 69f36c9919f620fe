import { kitItemIdSchema, type KitItemId } from '@farol/core/guides';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';
import { createStoredListSchema } from './storedListSchema';

const stateSchema = z.object({
  checkedItemIds: createStoredListSchema(kitItemIdSchema),
});
type EmergencyKitState = z.infer<typeof stateSchema>;

interface EmergencyKitActions {
  toggleItem(itemId: KitItemId): void;
  checkItems(itemIds: KitItemId[]): void;
  uncheckAllItems(): void;
}

export type EmergencyKitStore = StoreApi<
  EmergencyKitState & EmergencyKitActions
>;

export function createEmergencyKitStore(
  storage: StateStorage,
): Promise<EmergencyKitStore> {
  return createPersistedStore<EmergencyKitState, EmergencyKitActions>(storage, {
    key: STORE_KEYS.emergencyKit,
    schema: stateSchema,
    createActions: (setState, getState) => ({
      toggleItem(itemId) {
        const { checkedItemIds } = getState();
        setState({
          checkedItemIds: checkedItemIds.includes(itemId)
            ? checkedItemIds.filter(id => id !== itemId)
            : [...checkedItemIds, itemId],
        });
      },
      checkItems: itemIds =>
        setState({
          checkedItemIds: [
            ...new Set([...getState().checkedItemIds, ...itemIds]),
          ],
        }),
      uncheckAllItems: () => setState({ checkedItemIds: [] }),
    }),
  });
}
