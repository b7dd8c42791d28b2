import {formatDateTime} from './format';
import {markupText} from './markup';

const joinWithTime = (text, time) =>
  time ? `${text} · ${formatDateTime(time)}` : text;

export const reviewText = {
  status: 'Status',
  statusNames: {
    none: 'None',
    accepted: 'Accepted',
    rejected: 'Rejected',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  mixedStatus: 'Mixed',
  statusSetBy: (authorName, time) => joinWithTime(`Set by ${authorName}`, time),
  unknownAuthor: 'Unknown author',
  byline: ({authorName, importedAuthorName, createdAt}) =>
    joinWithTime(
      importedAuthorName || authorName || reviewText.unknownAuthor,
      createdAt,
    ),
  replies: 'Replies',
  noReplies: 'No replies yet.',
  writeReply: 'Write a reply',
  sendReply: 'Send reply',
};

/** Returns the subject or else the type's name, followed by a punch item's number: "Drywall 12". */
export function getMarkupTitle({type, subject, properties}) {
  const name = subject?.trim() || markupText.typeNames[type];
  return properties?.punchNumber ? `${name} ${properties.punchNumber}` : name;
}
