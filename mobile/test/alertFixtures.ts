import { EMPTY_JOB_FILTER } from '../src/lib/jobFilter';
import { createPage } from './fixtures';

export const NOTIFICATION_SETTINGS = { statusPushes: true, alertPushes: true, alertEmails: true };

export function createAlert(fields = {}) {
  return {
    ...EMPTY_JOB_FILTER,
    id: 'alert-1',
    seekerId: 'user-1',
    keyword: 'Java',
    channel: 'both',
    active: true,
    ...fields,
  };
}

export function createAlertList(alerts = []) {
  return createPage(alerts, { maxCount: 10 });
}

export function createMembership(status, expiresAt = '2027-02-09T06:00:00.000Z') {
  return { status, startAt: null, expiresAt, storeReceiptId: 'receipt-1' };
}
