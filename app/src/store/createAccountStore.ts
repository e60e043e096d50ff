import { create, type StateCreator, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage } from './accountStorage';
import { onAccountChange } from './session';

/**
 * A zustand store that survives a restart and belongs to the signed-in account: sign-out resets it.
 * Its stored state is there from the first render.
 */
export function createAccountStore<State extends object>(
  name: string,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(initializer, { name, storage: createJSONStorage(() => accountStorage) }),
  );
  onAccountChange((accountId) => {
    if (accountId) void store.persist.rehydrate();
    else store.setState(store.getInitialState(), true);
  });
  return store;
}
