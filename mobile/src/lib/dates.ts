import { UTCDate } from '@date-fns/utc';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const IST_OFFSET_MINUTES = 330;
const MAX_RELATIVE_AGE_DAYS = 30;

type Instant = string | number;

/** IST has no daylight saving time, so a fixed shift gives its wall clock in any device time zone. */
function toIndiaTime(instant: Instant): UTCDate {
  return addMinutes(new UTCDate(instant), IST_OFFSET_MINUTES);
}

export function countDaysSince(instant: Instant): number {
  return differenceInCalendarDays(toIndiaTime(Date.now()), toIndiaTime(instant));
}

/** "4 Jan", with the year when it is not the current one. */
export function formatDate(instant: Instant): string {
  const time = toIndiaTime(instant);
  return format(time, isSameYear(time, toIndiaTime(Date.now())) ? 'd MMM' : 'd MMM yyyy');
}

/** "today", "yesterday" or the date. */
export function formatDay(instant: Instant): string {
  return ['today', 'yesterday'][countDaysSince(instant)] ?? formatDate(instant);
}

/** "today, 9:12 am" or "4 Jan, 9:12 am". */
export function formatDayAndTime(instant: Instant): string {
  return `${formatDay(instant)}, ${format(toIndiaTime(instant), 'h:mm aaa')}`;
}

/** "just now", "5m ago", "2h ago", "3d ago", and the date for anything older than a month. */
export function formatAge(instant: Instant): string {
  const minutes = differenceInMinutes(Date.now(), instant);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);

  if (days > MAX_RELATIVE_AGE_DAYS) {
    return formatDate(instant);
  }
  if (days > 0) {
    return `${days}d ago`;
  }
  if (hours > 0) {
    return `${hours}h ago`;
  }
  return minutes > 0 ? `${minutes}m ago` : 'just now';
}
