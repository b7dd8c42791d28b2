import {getActiveLock} from 'shared/locks';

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
export function getLockStatus(lock) {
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
