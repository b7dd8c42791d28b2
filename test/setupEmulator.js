// The Firestore emulator of Firebase CLI 14 is not thread-safe. When it answers several listeners of
// one client at once, it sometimes corrupts their gRPC stream ("Received message larger than max"),
// and it can lose a write that commits while a listener starts. Both happen with the bare SDK too.
jest.retryTimes(2, {logErrorsBeforeRetry: true});
