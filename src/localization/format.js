import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameYear} from 'date-fns/isSameYear';
import {subDays} from 'date-fns/subDays';
import {commonText} from './common';

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];

/** Formats epoch milliseconds as "9:41". */
export function formatTime(time) {
  return format(time, 'H:mm');
}

/** Formats epoch milliseconds as "Jan 8, 2026". */
export function formatDate(time) {
  return format(time, 'MMM d, yyyy');
}

/** Formats epoch milliseconds as "Today 9:41", "Jan 8, 14:02" or "Jan 8, 2025, 14:02". */
export function formatDateTime(time, now = Date.now()) {
  if (isSameDay(time, now)) {
    return commonText.today(formatTime(time));
  }
  if (isSameDay(time, subDays(now, 1))) {
    return commonText.yesterday(formatTime(time));
  }
  const date = isSameYear(time, now) ? format(time, 'MMM d') : formatDate(time);
  return `${date}, ${formatTime(time)}`;
}

/** Uses decimal units, as the iOS and Android file managers do. */
export function formatFileSize(sizeBytes) {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}
