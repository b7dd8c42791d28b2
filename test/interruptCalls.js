const listMethods = (target, methodNames) =>
  methodNames.map(methodName => [target, methodName]);

/** The storage methods that need free space, as `[target, methodName]`. */
export function listAllocatingMethods({fileSystem, keyValueStorage}) {
  return [
    ...listMethods(fileSystem, [
      'appendBase64',
      'copyFile',
      'writeBase64',
      'writeText',
    ]),
    ...listMethods(keyValueStorage, ['setItem', 'setMany']),
  ];
}

/** Every storage method that changes what is stored, as `[target, methodName]`. */
function listWriteMethods({fileSystem, keyValueStorage}) {
  return [
    ...listAllocatingMethods({fileSystem, keyValueStorage}),
    ...listMethods(fileSystem, ['moveFile', 'remove']),
    ...listMethods(keyValueStorage, ['removeItem', 'removeMany']),
  ];
}

/**
 * Counts the calls of all `methods` together, and replaces each from the `failingCall`th on with
 * `fail(callOriginal)`, until `jest.restoreAllMocks`. Calls whose arguments match `isExempt` are left alone.
 * Returns a function that says whether any was replaced.
 */
export function failFromCall(
  methods,
  failingCall,
  fail,
  isExempt = () => false,
) {
  let callCount = 0;
  for (const [target, methodName] of methods) {
    const original = target[methodName];
    jest.spyOn(target, methodName).mockImplementation((...args) => {
      if (isExempt(...args)) {
        return original(...args);
      }
      callCount += 1;
      return callCount < failingCall
        ? original(...args)
        : fail(() => original(...args));
    });
  }
  return () => callCount >= failingCall;
}

/** Simulates a stop of the app: from the `failingCall`th write on, nothing reaches storage, clean-up included. */
export function stopAtWrite(services, failingCall) {
  return failFromCall(listWriteMethods(services), failingCall, () =>
    Promise.reject(new Error('The app has stopped')),
  );
}
