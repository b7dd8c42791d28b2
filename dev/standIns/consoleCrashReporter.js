export const consoleCrashReporter = {
  setUser: uid => console.debug('Crash reports belong to user', uid),
  notify: error => console.error(error),
};
