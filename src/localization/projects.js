import {MAX_FILE_PAGES, MAX_PROJECT_MEMBERS} from 'shared/commandSchemas';
import {formatCount} from './format';
import {pdfErrors} from './pdf';

const ROLLBACK_CAUSES = {
  lockLost: name => `Your checkout of “${name}” was released.`,
  accessLost: name => `You no longer have access to “${name}”.`,
  sessionRefused: name =>
    `The session didn’t accept your last changes to “${name}”, so they were undone.`,
};

export const projectsText = {
  title: 'Projects',
  newProject: 'New project',
  projectName: 'Project name',
  create: 'Create',
  emptyTitle: 'No projects yet',
  emptyMessage:
    'A project keeps one current set of drawings for the whole team. Start one, or ask a colleague to add your email address to theirs.',
  offlineMessage:
    'Files that you’ve downloaded or checked out are in Documents, and work without a connection.',
  openDocuments: 'Open Documents',
  failedTitle: 'Projects couldn’t be loaded',
  failedMessage: 'Keelmark keeps trying. Check your connection.',
  goneTitle: 'This project isn’t available',
  goneMessage: 'You’re no longer one of its members.',
  allProjects: 'All projects',
  loading: 'Loading',
  administrator: 'Administrator',
  projectSummary: (fileCount, memberCount) =>
    `${formatCount(fileCount, 'file')} · ${formatCount(memberCount, 'member')}`,
  directorySummary: count => `Project · ${formatCount(count, 'document')}`,
  fileCount: count => formatCount(count, 'file'),
  checkedOutCount: count => `${count} checked out`,
  fileSummary: ({version, sheetCount, size}) =>
    `Version ${version} · ${formatCount(sheetCount, 'sheet')} · ${size}`,
  searchFiles: 'Search files',
  noMatchTitle: 'No matching files',
  noMatchMessage: 'Try another part of the name.',
  emptyProjectTitle: 'No drawings here yet',
  emptyProjectMessage:
    'Add PDFs from Documents. Their markups and photos come along.',
  addFiles: 'Add PDFs',
  addFilesMessage:
    'They move into the project, with their markups and attachments.',
  addCount: count => (count > 0 ? `Add ${formatCount(count, 'PDF')}` : 'Add'),
  noLocalDocuments: 'Import a PDF in Documents first.',
  noLocalDocumentsTitle: 'No PDFs to add',
  directoryField: 'Folder (optional)',
  directoryPlaceholder: 'Issued / Architectural',
  directoryInvalid:
    'Use up to 10 folder names of up to 120 characters, separated by “/”.',
  keepOffline: 'Keep offline',
  actionsFor: name => `Actions for ${name}`,
  open: name => `Open ${name}`,
  download: 'Download for offline use',
  removeDownload: 'Remove download',
  removeDownloadTitle: name => `Remove “${name}” from this device?`,
  removeDownloadMessage:
    'It stays in the project, and you can download it again.',
  transfer: name => `Transferring ${name}`,
  checkOut: 'Check out',
  checkOutTitle: name => `Check out “${name}”?`,
  checkOutMessage:
    'You get the latest version and can edit it, online or off. For everyone else it is read-only until you check it in.',
  showSyncError: 'Show sync error',
  syncErrorTitle: name => `“${name}” didn’t sync`,
  directories: 'Folders',
  topLevel: 'Project files',
  uploading: count =>
    `${formatCount(count, 'PDF')} will appear in the project once uploaded.`,
  checkIn: 'Check in',
  checkInTitle: name => `Check in “${name}”?`,
  checkInMessage:
    'Your changes become the next version, and others can check the file out.',
  checkInOfflineMessage:
    'You’re offline. Your changes are sent when you reconnect, and the file is read-only until then.',
  undoCheckout: 'Undo checkout',
  undoCheckoutTitle: name => `Undo the checkout of “${name}”?`,
  undoCheckoutMessage: ({changeCount, hasEditedPages}) => {
    const losses = [
      changeCount > 0 && formatCount(changeCount, 'change'),
      hasEditedPages && 'your page and bookmark edits',
    ].filter(Boolean);
    return losses.length > 0
      ? `This discards ${losses.join(' and ')} for good.`
      : 'You haven’t changed anything, so nothing is lost.';
  },
  releaseLock: 'Release lock',
  releaseLockTitle: holderName => `Release ${holderName}’s lock?`,
  releaseLockMessage:
    'They can no longer check in. Their unsent work stays on their device as a conflict copy.',
  members: 'Members',
  memberEmail: 'Email address',
  memberPlaceholder: 'name@company.com',
  addMember: 'Add',
  removeMember: name => `Remove ${name}`,
  remove: 'Remove',
  removeMemberTitle: name => `Remove ${name}?`,
  removeMemberMessage:
    'They lose access to the project, and their checkouts are released. Their markups stay.',
  leave: 'Leave',
  leaveTitle: name => `Leave “${name}”?`,
  leaveMessage:
    'You lose access to the project, and its files are removed from this device. Unsent work is kept as a copy in Documents.',
  you: name => `${name} (you)`,
  unknownMember: 'Member',
  invalidEmail: 'Enter an email address like name@company.com.',
  conflictName: name => `${name} (conflict)`,
  checkedIn: (name, version) =>
    `“${name}” is checked in as version ${version}.`,
  notSent: (name, cause) => `“${name}” wasn’t sent. ${cause}`,
  notDownloaded: (name, cause) => `“${name}” wasn’t downloaded. ${cause}`,
  rolledBack: ({reason, name, copyName}) =>
    [
      ROLLBACK_CAUSES[reason](name),
      copyName && `Your unsent work is in Documents as “${copyName}”.`,
    ]
      .filter(Boolean)
      .join(' '),
  statuses: {
    checkingOut: () => 'Checking out',
    checkedOut: () => 'Checked out by you',
    checkInPending: () => 'Check-in pending',
    uploadPending: () => 'Upload pending',
    pending: () => 'Pending',
    downloading: () => 'Downloading',
    synced: () => 'Synced',
    online: () => 'Online only',
    locked: holderName => `Locked by ${holderName}`,
    inSession: () => 'In a live session',
    conflict: () => 'Conflict',
    error: () => 'Sync error',
  },
};

const SERVER_FAILED =
  'The server couldn’t complete the request. Nothing on this device is lost. Try again in a few minutes.';

export const projectErrors = {
  ...pdfErrors,
  fileCheckedOut: ({fileName, holderName}) =>
    `“${fileName}” is checked out by ${holderName}.`,
  fileInSession: ({fileName, holderName}) =>
    `“${fileName}” is in the live session “${holderName}”.`,
  fileNotFound: 'That file is no longer in the project.',
  fileExists: 'The project already has this file.',
  notMember: 'You’re no longer a member of this project.',
  notAdmin: 'Only the project’s administrator can do that.',
  adminCannotLeave: 'The administrator can’t leave the project.',
  noVerifiedAccount:
    'No Keelmark account has verified that address. Ask them to sign up and open their verification email.',
  tooManyMembers: `A project can have up to ${MAX_PROJECT_MEMBERS} members.`,
  tooManyPages: `A project file can have up to ${formatCount(MAX_FILE_PAGES, 'page')}.`,
  quotaExceeded: 'Your cloud storage is full.',
  serverError: SERVER_FAILED,
  fileServerFailed: SERVER_FAILED,
  hashMismatch: 'The file was damaged on its way. Try again.',
  mediaNotConfigured:
    'The server has no file storage set up. Tell your administrator.',
};
