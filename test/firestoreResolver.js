/**
 * Resolves Firestore's browser build, which uses WebChannel as the app does on a device. The Node.js
 * build uses gRPC, whose frames the emulator corrupts (firebase/firebase-tools#8654).
 */
module.exports = function resolveModule(request, options) {
  return options.defaultResolver(
    request,
    request === '@firebase/firestore'
      ? {...options, conditions: ['browser', 'require']}
      : options,
  );
};
