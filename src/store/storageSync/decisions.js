// What the user can decide about a document that did not sync. Each decision is stored first,
// so it can be made offline, and the next sync carries it out.
import {connectionsText} from 'localization/connections';
import {updateConnection} from 'store/connections/storage';
import {getDocumentName} from 'store/imports/thunks';
import {noticePosted} from 'store/notices/slice';
import {linkToNewFile, unlinkDocument, updateLink} from './links';
import {getConflictName} from './names';
import {runBetweenSyncs} from './scheduling';
import {getPasswordKey} from './staging';
import {DISCARDED_REVISION} from './status';

const SETTLED_FIELDS = {conflictRevision: null, uploadAttempts: []};

const DECISIONS = {
  /** Overwrites only the revision that the user was told about; a newer one is a new conflict. */
  keepMine: ({id, remote}) =>
    updateLink(id, {
      ...SETTLED_FIELDS,
      revision: remote.conflictRevision,
      syncedVersion: null,
    }),

  /** Discards only the edits made so far; a later one is a new conflict. */
  keepTheirs: ({id, updatedAt}) =>
    updateLink(id, {
      ...SETTLED_FIELDS,
      revision: DISCARDED_REVISION,
      syncedVersion: updatedAt,
      isOutdated: true,
      versions: [],
    }),

  /** The original file is left without a document, so the sync downloads it. */
  keepBoth: ({id, remote}) =>
    linkToNewFile(id, remote, getConflictName(getDocumentName(remote.name))),

  uploadAgain: ({id, remote}) =>
    linkToNewFile(id, remote, getDocumentName(remote.name)),

  retry: ({id}) => updateLink(id, {errorCode: null}),

  keepLocal: ({id}) => unlinkDocument(id),
};

/** `decision` is a key of DECISIONS. */
export const applyDecision =
  (document, decision) => async (dispatch, getState) => {
    await dispatch(
      runBetweenSyncs(document.remote.connectionId, () =>
        dispatch(DECISIONS[decision](document)),
      ),
    );
    if (
      decision === 'keepTheirs' &&
      getState().viewer.documentId === document.id
    ) {
      dispatch(
        noticePosted({
          tone: 'information',
          text: connectionsText.closeToReplace,
        }),
      );
    }
  };

/** Syncs again with the password of the PDF `fileName`, which is kept in memory only. */
export const retryWithPassword =
  (connectionId, fileName, password) =>
  async (dispatch, getState, {storagePasswords}) => {
    storagePasswords.set(getPasswordKey(connectionId, fileName), password);
    await dispatch(
      runBetweenSyncs(connectionId, () =>
        dispatch(
          updateConnection(connectionId, ({failures}) => ({
            failures: failures.filter(failure => failure.name !== fileName),
          })),
        ),
      ),
    );
  };
