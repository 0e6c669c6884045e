import dayjs from 'dayjs';
import {translate} from 'i18n';

/** Returns a short age for a recent time, then the weekday, then the date. */
export function formatUpdatedTime(updatedAtMs: number, nowMs: number): string {
  const updatedAt = dayjs(updatedAtMs);
  const now = dayjs(nowMs);
  const minuteCount = now.diff(updatedAt, 'minute');
  if (minuteCount < 1) {
    return translate('playbook.updated.now');
  }
  if (minuteCount < 60) {
    return translate('playbook.updated.minutes', {count: minuteCount});
  }
  if (minuteCount < 24 * 60) {
    return translate('playbook.updated.hours', {
      count: Math.floor(minuteCount / 60),
    });
  }
  if (now.diff(updatedAt, 'day') < 6) {
    return updatedAt.format('ddd');
  }
  return updatedAt.format(
    updatedAt.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY',
  );
}
