import { getNotificationIcon } from './notificationIcons';

it.each([
  ['status', 'offered', { name: 'trophy', tone: 'success' }],
  ['status', 'rejected', { name: 'briefcase', tone: 'neutral' }],
  ['digest', null, { name: 'newspaper', tone: 'info' }],
])('getNotificationIcon maps the kind %s with the status %s to %j', (kind, applicationStatus, expectedIcon) => {
  expect(getNotificationIcon({ kind, applicationStatus })).toEqual(expectedIcon);
});
