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

    function isMember(projectId) {
      return isSignedIn()
        && request.auth.uid in get(/databases/$(database)/documents/projects/$(projectId)).data.memberIds;
    }

    function getAttendeePath(sessionId) {
      return /databases/$(database)/documents/sessions/$(sessionId)/attendees/$(request.auth.uid);
    }

    function isAttendee(sessionId) {
      return isSignedIn() && exists(getAttendeePath(sessionId));
    }

    // Membership, the administrator, locks and versions are written only by functions.
    match /projects/{projectId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;

      match /files/{fileId} {
        allow read: if isMember(projectId);

        match /versions/{versionId} {
          allow read: if isMember(projectId);
        }

        function getLock() {
          return get(/databases/$(database)/documents/projects/$(projectId)/files/$(fileId)).data.lock;
        }

        // After a session ends, its guests keep the records that were written in it.
        function canReadRecord() {
          return isMember(projectId)
            || (getLock() != null && getLock().kind == 'session' && isAttendee(getLock().id))
            || isAttendee(resource.data.lockId);
        }

        function holdsLock(lock) {
          return lock != null
            && request.resource.data.lockId == lock.id
            && (lock.kind == 'checkout'
              ? isUser(lock.holderId)
              : request.time.toMillis() < lock.expiresAt && get(getAttendeePath(lock.id)).data.permissions.markup);
        }

        function canWriteRecord(record, contentKeys) {
          return isUser(record.authorId)
            && hasOnlyKeys(contentKeys.concat(
              ['authorId', 'authorName', 'importedAuthorName', 'createdAt',
                'modifiedAt', 'deleted', 'lockId', 'operationId', 'updatedAt']))
            && isText(record.authorName, 1, 300)
            && isText(record.operationId, 1, 128)
            && record.createdAt is number
            && record.modifiedAt is number
            && hasServerTime()
            && holdsLock(getLock());
        }

        function keepsAuthorship() {
          return isUser(resource.data.authorId) && request.resource.data.createdAt == resource.data.createdAt;
        }

        function isTombstone(record) {
          return record.deleted == true && canWriteRecord(record, []);
        }

        function isValidMarkup(record) {
          return canWriteRecord(record, ['pageId', 'type', 'geometry', 'style', 'properties', 'subject',
              'comment', 'zIndex', 'isLocked', 'mediaId'])
            && isText(record.pageId, 1, 128)
            && isText(record.type, 1, 40)
            && record.geometry is list && record.geometry.size() <= 20000
            && record.style is map
            && record.properties is map
            && isText(record.subject, 0, 300)
            && isText(record.comment, 0, 4000);
        }

        function isValidAttachment(record) {
          return canWriteRecord(record, ['markupId', 'mediaId', 'kind', 'name', 'mimeType', 'sizeBytes', 'width',
              'height', 'durationSeconds', 'capturedAt', 'caption', 'order', 'drawings'])
            && isText(record.markupId, 1, 200)
            && record.kind in ['photo', 'video', 'file']
            && isText(record.caption, 0, 500);
        }

        match /markups/{markupId} {
          allow read: if canReadRecord();
          allow create, update: if (resource == null || keepsAuthorship())
            && (isTombstone(request.resource.data) || isValidMarkup(request.resource.data));
        }

        match /attachments/{attachmentId} {
          allow read: if canReadRecord();
          allow create, update: if (resource == null || keepsAuthorship())
            && (isTombstone(request.resource.data) || isValidAttachment(request.resource.data));
        }

        // A status, custom value or calibration is a record of whoever changed it, so no user writes another's markup.
        match /changes/{changeId} {
          allow read: if canReadRecord();
          allow create: if canWriteRecord(request.resource.data, ['targetId', 'field', 'value'])
            && isText(request.resource.data.targetId, 1, 200)
            && isText(request.resource.data.field, 1, 200)
            && (request.resource.data.value == null
              || request.resource.data.value is map
              || isText(request.resource.data.value, 0, 4000));
        }

        match /replies/{replyId} {
          allow read: if canReadRecord();
          allow create: if canWriteRecord(request.resource.data, ['markupId', 'text'])
            && isText(request.resource.data.markupId, 1, 200)
            && (isText(request.resource.data.text, 1, 2000)
              // Other PDF software allows an empty or a longer reply.
              || ('importedAuthorName' in request.resource.data && isText(request.resource.data.text, 0, 100000)));
        }
      }
    }

    // Lets a user list the sessions that they attend.
    match /{path=**}/attendees/{attendeeId} {
      allow read: if isUser(resource.data.userId);
    }

    // Sessions, attendees, their permissions and the activity record are written only by functions.
    match /sessions/{sessionId} {
      allow get: if isAttendee(sessionId);

      function isActive(session) {
        return session.state == 'active' && request.time.toMillis() < session.endsAt;
      }

      function canParticipate(userId) {
        return isUser(userId)
          && isAttendee(sessionId)
          && isActive(get(/databases/$(database)/documents/sessions/$(sessionId)).data)
          && hasServerTime();
      }

      match /attendees/{userId} {
        allow read: if isAttendee(sessionId);
      }

      match /activity/{entryId} {
        allow read: if isAttendee(sessionId);
      }

      match /presence/{userId} {
        allow read: if isAttendee(sessionId);
        allow create, update: if canParticipate(userId)
          && hasOnlyKeys(['online', 'followingId', 'updatedAt'])
          && request.resource.data.online is bool
          && (request.resource.data.followingId == null || isText(request.resource.data.followingId, 1, 128));
      }

      match /viewports/{userId} {
        allow get: if isAttendee(sessionId);
        allow create, update: if canParticipate(userId)
          && hasOnlyKeys(['fileId', 'pageId', 'x', 'y', 'zoom', 'updatedAt'])
          && isText(request.resource.data.fileId, 1, 128)
          && isText(request.resource.data.pageId, 1, 128)
          && request.resource.data.x is number
          && request.resource.data.y is number
          && request.resource.data.zoom is number;
      }

      match /messages/{messageId} {
        allow read: if isAttendee(sessionId);
        allow create: if canParticipate(request.resource.data.authorId)
          && hasOnlyKeys(['authorId', 'text', 'updatedAt'])
          && isText(request.resource.data.text, 1, 1000);
      }
    }
  }
}
