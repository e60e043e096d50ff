import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'account/';

export interface AccountStorage {
  getItem: (name: string) => string | null;
  setItem: (name: string, value: string) => Promise<void>;
  removeItem: (name: string) => Promise<void>;
}

// The open account's rows are mirrored in memory, so that a draft is there on a screen's first render.
let open: { accountId: string; rows: Map<string, string> } | null = null;

async function storedKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function openAccountStorage(accountId: string): Promise<void> {
  const entries = await AsyncStorage.multiGet(await storedKeys(`${PREFIX}${accountId}/`));
  open = {
    accountId,
    rows: new Map(entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]]))),
  };
}

export async function wipeAccountStorage(): Promise<void> {
  open = null;
  await AsyncStorage.multiRemove(await storedKeys(PREFIX));
}

/** The storage of one account, or of whichever is open. A write that arrives after sign-out is dropped. */
export function storageOf(accountId?: string): AccountStorage {
  function locate(name: string): { key: string; rows: Map<string, string> } | undefined {
    if (!open || (accountId && accountId !== open.accountId)) return undefined;
    return { key: `${PREFIX}${open.accountId}/${name}`, rows: open.rows };
  }
  return {
    getItem(name) {
      const place = locate(name);
      return place?.rows.get(place.key) ?? null;
    },
    async setItem(name, value) {
      const place = locate(name);
      if (!place || place.rows.get(place.key) === value) return;
      place.rows.set(place.key, value);
      // A full disk must not stop a booking: the mirror serves until the app closes.
      await AsyncStorage.setItem(place.key, value).catch(() => undefined);
    },
    async removeItem(name) {
      const place = locate(name);
      if (place?.rows.delete(place.key)) await AsyncStorage.removeItem(place.key);
    },
  };
}

export const accountStorage = storageOf();
