import {
  MAX_SESSION_ATTENDEES,
  MAX_SESSION_DAYS,
  MAX_SESSION_FILES,
} from 'shared/commandSchemas';
import {formatCount, formatDateTime} from './format';
import {projectErrors} from './projects';

const PERMISSION_LABELS = {
  markup: 'Mark up',
  save: 'Save and share',
  print: 'Print',
  addDocuments: 'Add documents',
};

const describePermissionChanges = permissions =>
  Object.entries(permissions)
    .map(
      ([name, isAllowed]) =>
        `${isAllowed ? 'on' : 'off'} “${PERMISSION_LABELS[name]}”`,
    )
    .join(' and ');

export const sessionsText = {
  title: 'Sessions',
  start: 'Start session',
  join: 'Join session',
  joinShort: 'Join',
  emptyTitle: 'Review drawings together',
  emptyMessage:
    'In a live session everyone marks up the same sheets, chats, and can follow each other’s view.',
  offlineMessage:
    'Changes that you’ve already made in a session are sent when you reconnect.',
  failedTitle: 'Sessions couldn’t be loaded',
  active: 'Active',
  ended: 'Ended',
  live: 'Live',
  liveId: id => `Live · ${id}`,
  sessionEnded: 'Session ended',
  offline: 'Offline',
  open: name => `Open ${name}`,
  hostedBy: name => `Hosted by ${name}`,
  hostedByYou: 'Hosted by you',
  endsAt: time => `Ends ${formatDateTime(time)}`,
  endedAt: time => `Ended ${formatDateTime(time)}`,
  documentCount: count => formatCount(count, 'document'),
  sheetCount: count => formatCount(count, 'sheet'),

  setupTitle: 'New session',
  details: 'Details',
  name: 'Session name',
  namePlaceholder: 'Level 2 coordination',
  endDate: 'Last day',
  endDateInvalid: `Choose today or a day within the next ${MAX_SESSION_DAYS - 1} days.`,
  project: 'Project',
  newProject: 'New project',
  documents: 'Documents',
  chooseDocuments: 'Choose at least one document.',
  tooManyDocuments: `Choose up to ${MAX_SESSION_FILES} documents.`,
  inProject: 'In the project',
  onDevice: 'On this device',
  joinsProject: 'Moves into the project, with its markups',
  sharesCopy: 'A copy is added to the session',
  checkInFirst: 'Check it in first',
  noDocumentsTitle: 'No PDFs to choose from',
  noDocumentsMessage: 'Import a PDF in Documents first.',
  defaultPermissions: 'Attendees can',
  permissionLabels: PERMISSION_LABELS,
  permissionDescriptions: {
    markup: 'Draw, reply and change a status',
    save: 'Export PDFs, reports and CSV files',
    print: 'Send sheets to a printer',
    addDocuments: 'Bring more PDFs into the session',
  },
  readyTitle: 'Your session is live',
  readyMessage: 'Anyone with this ID and a Keelmark account can join.',
  sessionId: 'Session ID',
  shareId: 'Share ID',
  openSession: 'Open session',
  invitation: (name, id) =>
    `Join “${name}” in Keelmark: open Sessions, choose Join session and enter ${id}.`,

  idPlaceholder: '000 000 000',
  idHint: 'The host has the 9-digit ID.',
  idInvalid: 'A session ID has 9 digits.',
  find: 'Find session',

  panel: 'Session',
  panelButton: unreadCount =>
    unreadCount > 0
      ? `Session, ${formatCount(unreadCount, 'unread message')}`
      : 'Session',
  tabs: {people: 'People', chat: 'Chat', activity: 'Activity', files: 'Files'},
  chatTab: unreadCount => (unreadCount > 0 ? `Chat ${unreadCount}` : 'Chat'),
  pendingChanges: count => `${formatCount(count, 'change')} pending`,
  you: name => `${name} (you)`,
  host: 'Host',
  online: 'Online',
  away: 'Offline',
  viewOnly: 'View only',
  follow: 'Follow',
  followName: name => `Follow ${name}`,
  following: name => `Following ${name}`,
  stop: 'Stop',
  stopFollowing: 'Stop following',
  permissionsOf: name => `Permissions for ${name}`,
  permissionsMessage: 'Changes apply at once.',
  remove: 'Remove from session',
  removeTitle: name => `Remove ${name}?`,
  removeMessage: 'They can’t join this session again. Their markups stay.',
  end: 'End session',
  endTitle: name => `End “${name}”?`,
  endMessage:
    'It becomes read-only for everyone and can’t be restarted. The markups stay in the project’s documents.',
  addDocument: 'Add document',
  add: 'Add',
  writeMessage: 'Write a message',
  sendMessage: 'Send message',
  noMessagesTitle: 'No messages yet',
  noMessagesMessage: 'Everyone in the session sees what you write here.',
  formerAttendee: 'Former attendee',
  unavailableTitle: 'You’re no longer in this session',
  activityEntries: {
    started: ({actorName}) => `${actorName} started the session`,
    joined: ({actorName}) => `${actorName} joined`,
    removed: ({actorName, subjectName}) =>
      `${actorName} removed ${subjectName}`,
    permissionsChanged: ({actorName, subjectName, permissions = {}}) =>
      `${actorName} turned ${describePermissionChanges(permissions)} for ${subjectName}`,
    fileAdded: ({actorName, subjectName}) =>
      `${actorName} added “${subjectName}”`,
    markupAdded: ({actorName, subjectName}) =>
      `${actorName} added ${subjectName}`,
    ended: () => 'The session ended',
  },
};

export const sessionErrors = {
  ...projectErrors,
  sessionUnavailable:
    'There’s no active session with that ID. Check the number with the host.',
  tooManyAttempts: 'Too many IDs didn’t match. Try again in an hour.',
  sessionFull: `This session already has ${MAX_SESSION_ATTENDEES} attendees.`,
  tooManyFiles: `A session can have up to ${MAX_SESSION_FILES} documents.`,
  invalidEndDate: sessionsText.endDateInvalid,
  notHost: 'Only the host can do that.',
  attendeeNotFound: 'That person is no longer in the session.',
  alreadyFollowingYou:
    'They’re following you, so you already see the same view.',
};
