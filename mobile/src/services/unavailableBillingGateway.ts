import type { BillingGateway } from './billingGateway';

/** The gateway of a build that has no store billing. */
export const unavailableBillingGateway: BillingGateway = {
  getPrice: async () => null,
  purchase: async () => null,
  restore: async () => [],
  cancelInfo: async () => 'You will not be charged again.',
};
