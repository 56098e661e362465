import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Formats `updatedAt` to follow the word "Updated": `2 min ago`, `yesterday` or `4 Jan`. */
export function formatUpdatedTime(updatedAt: Date, now: Date): string {
  const minuteCount = differenceInMinutes(now, updatedAt);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;

  const dayCount = differenceInCalendarDays(now, updatedAt);
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
  if (dayCount === 1) return 'yesterday';
  return format(updatedAt, isSameYear(updatedAt, now) ? 'd MMM' : 'd MMM yyyy');
}
