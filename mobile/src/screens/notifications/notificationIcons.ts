import type { ApplicationStatus, InboxNotification, NotificationKind } from '../../api/generated';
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

/** A rejection keeps the neutral icon, to match its neutral title. */
const ICON_NAMES_BY_STATUS: Partial<Record<ApplicationStatus, IconName>> = {
  viewed: 'eye',
  shortlisted: 'star',
  interview: 'calendar',
  offered: 'trophy',
};

export function getNotificationIcon({ kind, applicationStatus }: InboxNotification): NotificationIcon {
  const name = applicationStatus && ICON_NAMES_BY_STATUS[applicationStatus];
  return name ? { name, tone: APPLICATION_STATUS_TAGS[applicationStatus].tone } : ICONS_BY_KIND[kind];
}
