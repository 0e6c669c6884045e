import dayjs from 'dayjs';
import type {GenerationLabel} from 'domain/backup/generations';
import {translate} from 'i18n';

/** Returns, for example, "Today, 09:12". The time follows the device's locale. */
export function formatBackupTime(timeMs: number, nowMs: number): string {
  const time = new Date(timeMs).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  const day = dayjs(timeMs);
  const today = dayjs(nowMs);
  if (day.isSame(today, 'day')) {
    return translate('backup.time.today', {time});
  }
  if (day.isSame(today.subtract(1, 'day'), 'day')) {
    return translate('backup.time.yesterday', {time});
  }
  const date = day.format(day.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
  return translate('backup.time.earlier', {date, time});
}

/** Returns, for example, "12 plays · 2 frames". */
export function formatBackupContent({
  playCount,
  frameCount,
}: GenerationLabel): string {
  return [
    translate('backup.playCount', {count: playCount}),
    translate('backup.frameCount', {count: frameCount}),
  ].join(' · ');
}

/** A name in another script leaves nothing in a file name, which holds only ASCII. */
export function formatDeviceName({deviceName}: GenerationLabel): string {
  return deviceName || translate('backup.restore.otherDevice');
}
