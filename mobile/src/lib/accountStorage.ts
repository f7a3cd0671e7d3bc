import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Everything that the phone keeps about the signed-in account, apart from the token. */
const ACCOUNT_STORAGE_KEYS = ['user', 'queryCache', 'onboardingDraft', 'recentSearches', 'pendingReceiptId'] as const;
export type AccountStorageKey = (typeof ACCOUNT_STORAGE_KEYS)[number];

/** Returns null when the value is missing, unreadable or does not fit `schema`. */
export async function readAccountValue<Value>(key: AccountStorageKey, schema: z.ZodType<Value>): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'));
  } catch {
    return null;
  }
}

export async function writeAccountValue(key: AccountStorageKey, value: unknown): Promise<void> {
  await AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function deleteAccountValue(key: AccountStorageKey): Promise<void> {
  await AsyncStorage.removeItem(key);
}

export async function clearAccountStorage(): Promise<void> {
  await AsyncStorage.multiRemove(ACCOUNT_STORAGE_KEYS);
}
