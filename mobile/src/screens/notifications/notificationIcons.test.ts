import { getNotificationIcon } from './notificationIcons';

it.each([
  ['status', 'You have an offer', { name: 'trophy', tone: 'success' }],
  ['status', 'An update on your application', { name: 'briefcase', tone: 'neutral' }],
  ['digest', '2 new jobs match your alerts', { name: 'newspaper', tone: 'info' }],
])('getNotificationIcon maps the %s notification "%s" to %j', (kind, title, expectedIcon) => {
  expect(getNotificationIcon({ kind, title })).toEqual(expectedIcon);
});
