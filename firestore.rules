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

    // The email address stays in Firebase Authentication. Without `list`, users cannot be enumerated.
    match /users/{userId} {
      allow get: if isSignedIn();
      allow create, update: if isUser(userId)
        && hasOnlyKeys(['displayName', 'initials', 'color', 'updatedAt'])
        && isText(request.resource.data.displayName, 1, 80)
        && isText(request.resource.data.initials, 1, 3)
        && request.resource.data.color.matches('#[0-9A-Fa-f]{6}')
        && hasServerTime();
    }

    // Media usage and entitlements. Only functions write them.
    match /accounts/{userId} {
      allow get: if isUser(userId);
    }
  }
}
