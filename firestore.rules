rules_version = '2';

// Whatever no rule allows is denied. Functions use the Admin SDK, which bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function hasOnlyKeys(keys) {
      return request.resource.data.keys().hasOnly(keys);
    }

    function hasServerTime() {
      return request.resource.data.updatedAt == request.time;
    }

    // Media usage and entitlements. Only functions write them.
    match /accounts/{userId} {
      allow get: if isUser(userId);
    }
  }
}
