import {readName, readText} from './pdfValues';

export const REVIEW_STATE_MODEL = 'Review';

export const STATES_BY_STATUS = {
  none: 'None',
  accepted: 'Accepted',
  rejected: 'Rejected',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

// The standard requires strings, but some writers use names.
function readStateEntry(dictionary, key) {
  return readName(dictionary, key) ?? readText(dictionary, key);
}

/** Returns undefined for another state model, such as the Marked check mark. */
export function readReviewStatus(dictionary) {
  const model = readStateEntry(dictionary, 'StateModel') || REVIEW_STATE_MODEL;
  const status = readStateEntry(dictionary, 'State').toLowerCase();
  return model === REVIEW_STATE_MODEL && Object.hasOwn(STATES_BY_STATUS, status)
    ? status
    : undefined;
}
