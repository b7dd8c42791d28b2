import {getPlainText} from './pdfValues';

export const REVIEW_STATE_MODEL = 'Review';

export const STATES_BY_STATUS = {
  none: 'None',
  accepted: 'Accepted',
  rejected: 'Rejected',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** Returns undefined for another state model, such as the Marked check mark. */
export function readReviewStatus(dictionary) {
  const model = getPlainText(dictionary, 'StateModel') || REVIEW_STATE_MODEL;
  const status = getPlainText(dictionary, 'State').toLowerCase();
  return model === REVIEW_STATE_MODEL && Object.hasOwn(STATES_BY_STATUS, status)
    ? status
    : undefined;
}
