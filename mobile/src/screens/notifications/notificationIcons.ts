import type { InboxNotification, NotificationKind } from '../../api/generated';
import type { IconName } from '../../components/base/Icon';
import { APPLICATION_STATUS_TAGS } from '../../lib/labels';
import type { Tone } from '../../theme';

interface NotificationIcon {
  name: IconName;
  tone: Tone;
}

const ICONS_BY_KIND: Record<NotificationKind, NotificationIcon> = {
  status: { name: 'briefcase', tone: 'neutral' },
  newJob: { name: 'flash', tone: 'warning' },
  digest: { name: 'newspaper', tone: 'info' },
};

/** The API names the status only in the title. A rejection keeps the neutral icon, to match its neutral title. */
const ICONS_BY_TITLE: Record<string, NotificationIcon> = {
  'Your profile was viewed': { name: 'eye', tone: APPLICATION_STATUS_TAGS.viewed.tone },
  "You've been shortlisted": { name: 'star', tone: APPLICATION_STATUS_TAGS.shortlisted.tone },
  "You're invited to interview": { name: 'calendar', tone: APPLICATION_STATUS_TAGS.interview.tone },
  'You have an offer': { name: 'trophy', tone: APPLICATION_STATUS_TAGS.offered.tone },
};

export function getNotificationIcon({ kind, title }: Pick<InboxNotification, 'kind' | 'title'>): NotificationIcon {
  return ICONS_BY_TITLE[title] ?? ICONS_BY_KIND[kind];
}
