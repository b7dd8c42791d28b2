import {formatDateTime, formatFileSize} from './format';

const NOW = new Date(2026, 0, 10, 12, 0).getTime();

test.each([
  [new Date(2026, 0, 10, 9, 41), 'Today 9:41'],
  [new Date(2026, 0, 9, 23, 59), 'Yesterday 23:59'],
  [new Date(2026, 0, 8, 14, 2), 'Jan 8, 14:02'],
  [new Date(2025, 0, 10, 9, 41), 'Jan 10, 2025, 9:41'],
])('formats %p as "%s"', (date, expected) => {
  expect(formatDateTime(date.getTime(), NOW)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [1500, '1.5 KB'],
  [999_999, '1 MB'],
  [250_000_000, '250 MB'],
])('formats %i bytes as "%s"', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
