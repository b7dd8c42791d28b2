export const STATUSES = [
  'none',
  'accepted',
  'rejected',
  'completed',
  'cancelled',
];

export const CUSTOM_COLUMN_KINDS = ['text', 'number', 'choice'];

/** A custom value is a change whose field is this prefix and the column's id. */
export const CUSTOM_FIELD_PREFIX = 'custom.';
