import { randomUUID } from 'node:crypto';
import { ReceiptVerifier } from '../../src/membership/receipt-verifier.js';

/** The app's fake billing gateway issues receipts with the same prefix. */
const RECEIPT_PREFIX = 'fake-store-receipt-';

export function createFakeReceiptId(): string {
  return RECEIPT_PREFIX + randomUUID();
}

export class FakeReceiptVerifier extends ReceiptVerifier {
  verifyReceipt(storeReceiptId: string): Promise<boolean> {
    return Promise.resolve(storeReceiptId.startsWith(RECEIPT_PREFIX));
  }
}
