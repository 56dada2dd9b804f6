import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as Zustand from 'zustand';

type RegisteredStore = Zustand.StoreApi<unknown> & {
  persist?: { rehydrate: () => unknown };
};

const zustand = jest.requireActual<typeof Zustand>('zustand');
const stores = new Set<RegisteredStore>();

function createRegisteredStore(initializer: Zustand.StateCreator<unknown>) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

export const zustandWithRegistry = {
  ...zustand,
  create: (initializer?: Zustand.StateCreator<unknown>) =>
    initializer ? createRegisteredStore(initializer) : createRegisteredStore,
};

/** Returns every store to its state at launch, and leaves AsyncStorage as it was. */
export async function resetStores(): Promise<void> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  stores.forEach((store) => store.setState(store.getInitialState(), true));
  // A persisted store has just written its initial state.
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries as [string, string][]);
  await Promise.all([...stores].map((store) => store.persist?.rehydrate()));
}
