export const STATUSES = [
  'none',
  'accepted',
  'rejected',
  'completed',
  'cancelled',
];

export const CUSTOM_COLUMN_KINDS = ['text', 'number', 'choice'];
