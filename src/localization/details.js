import {formatCount} from './format';

export const detailsText = {
  tabs: 'Markup properties',
  detailsTab: 'Details',
  styleTab: 'Style',
  subject: 'Subject',
  comment: 'Comment',
  commentPlaceholder: 'Describe the issue',
  noComment: 'No comment.',
  selectionTitle: count => formatCount(count, 'markup'),
  mixedSubjects: 'Several subjects',
  partlyEditable: (editableCount, count) =>
    `Subject and style apply to ${editableCount} of ${count}. The rest are locked or belong to someone else.`,
  noneEditable: 'These markups are locked or belong to someone else.',
  otherAuthor: name =>
    `Only ${name} can edit this markup. You can reply and change its status.`,
  foreign:
    'This markup was made in another app and stays as it is. You can reply and change its status.',
  locked: 'This markup is locked.',
  unlock: 'Unlock',
  rotate: 'Rotate 90°',
  flip: 'Flip',
};
