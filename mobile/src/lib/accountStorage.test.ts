import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { clearAccountStorage, readAccountValue, writeAccountValue } from './accountStorage';

const keywordsSchema = z.array(z.string());

describe('readAccountValue', () => {
  it('returns the written value', async () => {
    await writeAccountValue('recentSearches', ['java']);

    expect(await readAccountValue('recentSearches', keywordsSchema)).toEqual(['java']);
  });

  it('returns null for a missing key', async () => {
    expect(await readAccountValue('recentSearches', keywordsSchema)).toBeNull();
  });

  it.each([
    ['malformed JSON', '["java'],
    ['a value of another shape', '[1]'],
  ])('returns null for %s', async (_description, storedText) => {
    await AsyncStorage.setItem('recentSearches', storedText);

    expect(await readAccountValue('recentSearches', keywordsSchema)).toBeNull();
  });
});

describe('clearAccountStorage', () => {
  it("removes only the account's keys", async () => {
    await writeAccountValue('user', { id: 'user-1' });
    await writeAccountValue('onboardingDraft', { stepNumber: 2 });
    await AsyncStorage.setItem('unrelatedKey', 'value');

    await clearAccountStorage();

    expect(await AsyncStorage.getAllKeys()).toEqual(['unrelatedKey']);
  });
});
