import { tz } from '@date-fns/tz';
import { format } from 'date-fns';

const INDIA_TIME_ZONE = tz('Asia/Kolkata');

/** Returns the IST calendar date of `instant` as `yyyy-MM-dd`. */
export function formatIndiaDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd', { in: INDIA_TIME_ZONE });
}
