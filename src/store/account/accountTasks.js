import {loadDocuments} from 'store/documents/thunks';
import {watchUnsavedRecords} from 'store/records/saveRecords';

/** Thunks that read an account's stored records. They finish before its first screen, so they never use the network. */
export const ACCOUNT_LOADERS = [loadDocuments];

/** Thunks that start background work for the open account. Each returns a function that stops it. */
export const ACCOUNT_WATCHERS = [watchUnsavedRecords];
