export abstract class ReceiptVerifier {
  /** Resolves to true when the store confirms a paid purchase. Rejects when the store cannot be reached. */
  abstract verifyReceipt(storeReceiptId: string): Promise<boolean>;
}
