import AsyncStorage from '@react-native-async-storage/async-storage';
import type { BillingGateway } from '../../src/services/billingGateway';
import type { Dialogs } from '../../src/services/services';

const PRICE = '₹199';
const RECEIPTS_KEY = 'fakeStoreReceiptIds';
/** The dev server's verifier accepts receipts with this prefix. */
const RECEIPT_PREFIX = 'fake-store-receipt-';

export function createFakeBillingGateway(dialogs: Dialogs): BillingGateway {
  return {
    getPrice: async () => PRICE,

    async purchase() {
      const isPaid = await dialogs.requestConfirmation({
        title: 'Test store',
        message: `Mauka Early Applicant, 30 days, ${PRICE}. No money is taken.`,
        confirmLabel: `Pay ${PRICE}`,
        cancelLabel: 'Decline',
      });
      if (!isPaid) {
        return null;
      }

      const receiptId = RECEIPT_PREFIX + Math.random().toString(36).slice(2);
      await AsyncStorage.setItem(RECEIPTS_KEY, [...(await readReceiptIds()), receiptId].join(','));
      return receiptId;
    },

    restore: readReceiptIds,

    cancelInfo: async () => 'The store will not charge you again, and does not refund the days that remain.',
  };
}

async function readReceiptIds(): Promise<string[]> {
  return (await AsyncStorage.getItem(RECEIPTS_KEY))?.split(',') ?? [];
}
