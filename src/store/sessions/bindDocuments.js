import {selectDocuments} from 'store/documents/selectors';
import {updateRemote} from 'store/projectSync/remote';
import {isProjectDocument} from 'store/records/pendingRecords';
import {selectSessions} from './selectors';

/** The `remote.session` of a document in `session`. */
export const createBinding = ({id, name, endsAt, isActive, permissions}) => ({
  id,
  name,
  endsAt,
  isActive,
  permissions,
});

const isSameBinding = (a, b) => JSON.stringify(a) === JSON.stringify(b);

function findBinding(state, {id: fileId, remote}) {
  const sessions = selectSessions(state);
  const current = remote.session;
  if (!sessions) {
    // Offline, only the end time can change.
    return (
      current && {
        ...current,
        isActive: current.isActive && state.sessions.now < current.endsAt,
      }
    );
  }
  const holdsFile = session =>
    session.projectId === remote.projectId &&
    Object.hasOwn(session.files, fileId);
  const session =
    sessions.find(candidate => candidate.isActive && holdsFile(candidate)) ??
    sessions.find(({id}) => id === current?.id);
  return session
    ? createBinding(session)
    : current && {...current, isActive: false};
}

/** Stores `session` on a project document. Entering or leaving a session makes the sync fetch the file again. */
export const setBinding =
  ({id, remote}, session) =>
  async dispatch => {
    if (!isSameBinding(session, remote.session)) {
      const isSameAccess =
        session.id === remote.session?.id &&
        session.isActive === remote.session.isActive;
      await dispatch(
        updateRemote(id, isSameAccess ? {session} : {session, revision: null}),
      );
    }
  };

/** Copies each session's state and the user's permissions onto its documents, where `selectDocumentAccess` reads them. */
export const bindDocuments = () => (dispatch, getState) =>
  Promise.all(
    selectDocuments(getState())
      .filter(isProjectDocument)
      .map(document =>
        dispatch(setBinding(document, findBinding(getState(), document))),
      ),
  );
