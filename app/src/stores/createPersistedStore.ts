import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';

interface PersistedStoreOptions<State, Actions> {
  key: string;
  /** Every field has a `.catch()` default, so that one corrupt field does not discard the others. */
  schema: z.ZodType<State>;
  /** `migrations[n]` converts format version n + 1 to n + 2. The current version is their count plus 1. */
  migrations?: ((state: unknown) => unknown)[];
  createActions(
    setState: (update: Partial<State>) => void,
    getState: () => State,
  ): Actions;
}

/** Resolves once the stored state is loaded. */
export async function createPersistedStore<
  State extends object,
  Actions extends object,
>(
  storage: StateStorage,
  {
    key,
    schema,
    migrations = [],
    createActions,
  }: PersistedStoreOptions<State, Actions>,
): Promise<StoreApi<State & Actions>> {
  const store = createStore<State & Actions>()(
    persist(
      (set, get) => ({
        ...schema.parse({}),
        ...createActions(
          update => set(state => ({ ...state, ...update })),
          get,
        ),
      }),
      {
        name: key,
        version: migrations.length + 1,
        storage: createJSONStorage<unknown>(() => storage),
        skipHydration: true,
        migrate: (storedState, version) =>
          migrations
            .slice(version - 1)
            .reduce((state, migrate) => migrate(state), storedState),
        merge: (storedState, initialState) => ({
          ...initialState,
          ...schema.safeParse(storedState).data,
        }),
      },
    ),
  );
  await store.persist.rehydrate();
  return store;
}
