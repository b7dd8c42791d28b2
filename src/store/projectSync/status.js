import {getActiveLock} from 'shared/locks';
import {isProjectDocument} from 'store/records/pendingRecords';

const CHECKOUT_STATUSES = {
  requested: 'checkingOut',
  active: 'checkedOut',
  checkingIn: 'checkInPending',
  undoing: 'pending',
  adding: 'uploadPending',
  filling: 'uploadPending',
  refused: 'pending',
};

/** Returns `{name, holderName}` for a file's lock: 'locked' or 'inSession', or null when the file is free. */
function getLockStatus(lock) {
  const activeLock = getActiveLock(lock, Date.now());
  if (!activeLock) {
    return null;
  }
  return activeLock.kind === 'session'
    ? {name: 'inSession', holderName: activeLock.sessionName}
    : {name: 'locked', holderName: activeLock.holderName};
}

/** Returns `{name, holderName}`: what the badge of a project document says. */
export function getProjectStatus({remote, pendingCount, filePath}) {
  if (remote.errorCode) {
    return {name: 'error'};
  }
  if (remote.checkout) {
    return {name: CHECKOUT_STATUSES[remote.checkout.state]};
  }
  if (pendingCount > 0) {
    return {name: 'pending'};
  }
  if (filePath === null) {
    return {name: 'downloading'};
  }
  if (remote.session?.isActive) {
    return {name: 'inSession', holderName: remote.session.name};
  }
  return getLockStatus(remote.lock) ?? {name: 'synced'};
}

/** The status of a file in the Project Browser. `document` is its download, if there is one. */
export function getFileStatus(file, document) {
  return document
    ? getProjectStatus(document)
    : (getLockStatus(file.lock) ?? {name: 'online'});
}

export const isCheckedOut = document =>
  isProjectDocument(document) && document.remote.checkout?.state === 'active';

/** Whether the file is free as far as this device knows. `file` stands in when there is no download. */
export function canCheckOut(document, file) {
  if (!document) {
    return Boolean(file) && !getLockStatus(file.lock);
  }
  const {remote} = document;
  return (
    isProjectDocument(document) &&
    !remote.isGuest &&
    !remote.checkout &&
    !remote.session?.isActive &&
    !getLockStatus(remote.lock)
  );
}

export function needsAttention(document) {
  return Boolean(document.isConflictCopy || document.remote?.errorCode);
}
