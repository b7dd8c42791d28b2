import {watchFirestoreNetwork} from 'store/cloud/watchConnection';
import {loadConnections} from 'store/connections/storage';
import {loadDocumentPreferences} from 'store/documents/preferences';
import {loadDocuments} from 'store/documents/thunks';
import {loadDrafts, watchDrafts} from 'store/drafts/storage';
import {watchExportFiles} from 'store/export/exportFiles';
import {loadMedia} from 'store/media/thunks';
import {watchMediaFiles} from 'store/media/watchMediaFiles';
import {watchUploads} from 'store/media/watchUploads';
import {watchPdfFiles} from 'store/pdf/watchPdfFiles';
import {watchProjects} from 'store/projects/watchProjects';
import {
  watchOpenProjectDocument,
  watchProjectSync,
} from 'store/projectSync/watchProjectSync';
import {watchUnsavedRecords} from 'store/records/saveRecords';
import {loadChatReadMarks} from 'store/sessions/chat';
import {watchLiveSession} from 'store/sessions/watchLiveSession';
import {watchSessions} from 'store/sessions/watchSessions';
import {watchStorageSync} from 'store/storageSync/watchStorageSync';
import {loadToolPreferences} from 'store/tools/thunks';
import {loadToolSets} from 'store/toolSets/storage';
import {watchAuthSession} from './watchAuthSession';

/** Thunks that read an account's stored records. They finish before its first screen, so they never use the network. */
export const ACCOUNT_LOADERS = [
  loadChatReadMarks,
  loadConnections,
  loadDocumentPreferences,
  loadDocuments,
  loadDrafts,
  loadMedia,
  loadToolPreferences,
  loadToolSets,
];

/** Thunks that start background work for the open account. Each returns a function that stops it. */
export const ACCOUNT_WATCHERS = [
  watchAuthSession,
  watchDrafts,
  watchExportFiles,
  watchMediaFiles,
  watchPdfFiles,
  watchFirestoreNetwork,
  watchLiveSession,
  watchOpenProjectDocument,
  watchProjects,
  watchProjectSync,
  watchSessions,
  watchStorageSync,
  watchUnsavedRecords,
  watchUploads,
];
