/**
 * A file's lock is null, `{kind: 'checkout', id, holderId, holderName}` or
 * `{kind: 'session', id, sessionName, expiresAt}`. An expired session's lock counts as free.
 */
export function getActiveLock(lock, now) {
  return lock?.kind === 'session' && lock.expiresAt <= now ? null : lock;
}

export function isSessionActive(session, now) {
  return session.state === 'active' && now < session.endsAt;
}
