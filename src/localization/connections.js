import {isToday} from 'date-fns/isToday';
import {formatCount, formatDate, formatDateTime, formatTime} from './format';
import {pdfErrors} from './pdf';

export const providerNames = {
  dropbox: 'Dropbox',
  box: 'Box',
  sharefile: 'ShareFile',
  webdav: 'WebDAV',
};

/** The provider's name as it reads after "in" or "from". */
const describeLocation = provider =>
  provider === 'webdav' ? 'your WebDAV storage' : providerNames[provider];

const formatSyncTime = time =>
  isToday(time) ? formatTime(time) : formatDate(time);

export const connectionsText = {
  title: 'Connections',
  subtitle: 'Keep drawings in step with your company’s storage.',
  emptyTitle: 'No storage connected',
  empty:
    'Connect an account to take its drawings on site. Your markups go back as standard PDF annotations.',
  connectStorage: 'Connect storage',
  addAccount: 'Add an account',
  connect: provider => `Connect ${providerNames[provider]}`,
  signInHint: 'Sign in with your browser',
  webdavHint: 'Nextcloud, NAS or server',
  notConfigured: 'Not set up for this app',
  connecting: 'Connecting…',
  offline: 'Offline — reconnect to continue. Your changes sync afterwards.',

  syncNow: 'Sync now',
  stopSync: 'Stop',
  reconnect: 'Reconnect',
  reconnected: provider => `Reconnected to ${providerNames[provider]}`,
  chooseFiles: 'Choose files',
  actionsFor: provider => `Actions for ${providerNames[provider]}`,
  remove: 'Remove connection',
  nothingChosen: 'Nothing chosen yet. Choose folders or single PDFs to sync.',
  moreChosen: count => `+${count} more`,
  neverSynced: 'Not synced yet',
  lastSync: (time, documentCount) =>
    `Last sync: ${formatDateTime(time)} · ${formatCount(documentCount, 'document')}`,
  checking: 'Checking for changes…',
  progress: ({name, doneCount, totalCount}) =>
    `Syncing ${doneCount + 1} of ${totalCount} · ${name}`,
  states: {
    synced: 'Synced',
    pending: 'Pending',
    conflict: 'Conflict',
    error: 'Sync error',
    syncing: 'Syncing',
    expired: 'Sign-in needed',
  },
  directorySummary: (provider, time) =>
    `${providerNames[provider]} · ${time ? formatSyncTime(time) : 'pending'}`,
  notSynced: 'Not synced',
  unsyncedDirectory: provider =>
    `This folder isn’t in ${describeLocation(provider)}, so PDFs that you add here stay on this device. To upload one, move it to a synced folder.`,
  showAllProblems: count => `Show all ${count}`,
  resolve: 'Resolve',
  resolveFile: name => `Resolve ${name}`,

  removeTitle: provider => `Remove ${providerNames[provider]}?`,
  removeMessage: unsyncedCount =>
    'Keelmark deletes its sign-in for this account, on all your devices. Documents stay on this device and stop syncing.' +
    (unsyncedCount > 0
      ? ` Changes in ${formatCount(unsyncedCount, 'document')} have not been uploaded and will be only here.`
      : ''),
  removeConfirm: 'Remove',

  serverAddress: 'Server address',
  serverAddressExample: 'https://files.example.com/dav/',
  serverAddressHint: 'The server must be reachable from the internet.',
  serverAddressInvalid:
    'Enter an address such as https://files.example.com/dav/',
  username: 'User name',
  password: 'Password',
  passwordHint: 'With two-step sign-in, use an app password.',
  connectConfirm: 'Connect',

  browseTitle: 'Choose what to sync',
  parentDirectory: 'Parent folder',
  openDirectory: name => `Open folder ${name}`,
  syncEntry: name => `Sync ${name}`,
  wholeDirectory: 'Syncs with everything in it',
  directory: 'Folder',
  loading: 'Loading files',
  noEntries: 'No folders or PDFs in here.',
  deselectedNote: 'Documents you untick stay on this device and stop syncing.',
  saveSelection: 'Sync',

  conflictName: name => `${name} (conflict)`,
  conflictNotice: name =>
    `“${name}” has a sync conflict. Nothing was overwritten.`,
  conflictSummary: 'The two versions differ. Choose which to keep.',
  keptAfterDeletion: (name, provider) =>
    `“${name}” was deleted from ${describeLocation(provider)}. Your copy stays on this device.`,
  resolveConflict: 'Resolve conflict…',
  showSyncError: 'Fix sync error…',
  conflictTitle: 'Which version do you want to keep?',
  conflictMessage: provider =>
    `This document has markups or changes that the newer file in ${describeLocation(provider)} doesn’t have.`,
  deletedTitle: 'This file was deleted',
  deletedMessage: provider =>
    `Somebody deleted or moved it in ${describeLocation(provider)} before your changes were uploaded.`,
  decisions: {
    keepBoth: {
      label: 'Keep both',
      describe: ({name}) =>
        `Nothing is discarded. Your version is uploaded as “${name.replace(/\.pdf$/i, '')} (conflict).pdf”.`,
    },
    keepMine: {
      label: 'Keep mine',
      describe: ({provider}) =>
        `Your version replaces the file in ${describeLocation(provider)}. Your colleagues’ changes since the last sync are discarded.`,
    },
    keepTheirs: {
      label: 'Keep theirs',
      describe: ({provider}) =>
        `The file in ${describeLocation(provider)} replaces your version. Your markups and changes that aren’t in it are discarded.`,
    },
    uploadAgain: {
      label: 'Upload again',
      describe: () => 'Puts the file back, with your changes.',
    },
    retry: {
      label: 'Try again',
      describe: () => 'Your work stays on this device until the sync succeeds.',
    },
    keepLocal: {
      label: 'Keep on this device',
      describe: () => 'The document stays here and stops syncing.',
    },
  },
  closeToReplace: 'Close this document to get their version.',
  decideLater: 'Decide later',
  errorTitle: 'This document didn’t sync',
  passwordMessage: name =>
    `“${name}” is protected. Enter its password to sync it. Keelmark forgets the password when it closes.`,

  deleteMessage: (provider, unsyncedCount) =>
    `This removes it from this device and stops syncing it. Nothing is deleted from ${describeLocation(provider)}.` +
    (unsyncedCount > 0
      ? ` Changes in ${formatCount(unsyncedCount, 'document')} have not been uploaded and will be lost.`
      : ''),
};

export const connectionErrors = {
  ...pdfErrors,
  accountFull:
    'The storage account is full. Free up space there, then sync again.',
  authExpired:
    'Keelmark’s access to this account has expired. Reconnect to keep syncing.',
  authorizationDenied: 'Access wasn’t allowed, so nothing was connected.',
  authorizationExpired: 'That sign-in took too long. Please try again.',
  conflict: 'The file kept changing during the upload. Sync again in a moment.',
  connectionRemoved:
    'This connection was removed on another device. Reconnect to keep syncing.',
  directoryTooLarge:
    'This folder has more than 20,000 items. Choose a smaller one.',
  exportTooLarge:
    'With its photos and videos, this PDF is too large to upload.',
  fileTooLarge:
    'This PDF is too large to sync. The limit is 300 MB, or less if your storage plan says so.',
  hostUnreachable:
    'The storage server didn’t answer. Check its address and that it is running.',
  invalidLogin: 'The server didn’t accept that user name and password.',
  invalidName: 'The storage account doesn’t accept this file name.',
  mediaNotConfigured:
    'File transfers aren’t set up for this app. Ask your administrator.',
  mediaUnavailable:
    'A photo or video of this document isn’t on this device yet.',
  notConfigured:
    'This provider isn’t set up for this app. Ask your administrator.',
  notFound: 'This item, or its folder, is no longer in the storage account.',
  notWebdav:
    'No WebDAV folder was found at that address. Copy the WebDAV address from your server’s settings.',
  permissionDenied:
    'The storage account doesn’t allow this. The file may be locked or read-only.',
  providerFailed: 'The storage provider reported a problem. Try again later.',
  quotaExceeded:
    'Your Keelmark media storage is full, and files pass through it. Remove some videos.',
  rateLimited: 'The storage provider is busy. Sync again in a few minutes.',
  remoteDeleted:
    'Deleted from the storage account before your changes were uploaded.',
  tooManyConnections: 'You have 20 connections. Remove one first.',
  treeTooLarge:
    'The chosen folders hold too many subfolders. Choose smaller ones.',
  urlNotAllowed:
    'The address must start with https:// and be reachable from the internet.',
};

export const webdavErrors = {
  ...connectionErrors,
  authExpired:
    'The server no longer accepts the saved password. Reconnect and enter the current one.',
};
