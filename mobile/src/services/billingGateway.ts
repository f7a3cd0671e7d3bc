export interface BillingGateway {
  /** The store's formatted price of 30 days, or null when membership is not on sale. */
  getPrice(): Promise<string | null>;
  /** Resolves to the receipt id, or to null when the user or the store declines. */
  purchase(): Promise<string | null>;
  /** The receipt ids of the store account's earlier purchases. */
  restore(): Promise<string[]>;
  /** The store's explanation of what cancelling does. */
  cancelInfo(): Promise<string>;
}
