export const STATUS_TONES = {
  none: 'neutral',
  accepted: 'information',
  rejected: 'error',
  completed: 'success',
  cancelled: 'neutral',
};
