rules_version = '2';

// Anything not matched below is denied. The server writes with the Admin SDK, which bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token outlives its account by up to an hour, so deletion leaves a tombstone.
    function isUser(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && !exists(/databases/$(database)/documents/deletedUsers/$(request.auth.uid));
    }

    function getGym(gymId) {
      return get(/databases/$(database)/documents/gyms/$(gymId)).data;
    }

    function canManageGym(gymId) {
      return request.auth != null && isUser(getGym(gymId).ownerId);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    match /users/{userId} {
      function isValidProfile(profile) {
        let toggles = ['messages', 'reminders', 'sales', 'push', 'email', 'sms'];
        return isText(profile.displayName, 1, 80)
          && profile.language in ['en', 'es', 'de', 'hi', 'ar']
          && profile.notifications.keys().toSet() == toggles.toSet()
          && profile.notifications.values().hasOnly([true, false]);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'language', 'notifications'])
        && isValidProfile(request.resource.data);
    }

    match /savedGyms/{savedGymId} {
      function isOwnId() {
        return isUser(savedGymId.split('_')[0]);
      }

      function isValidSavedGym(savedGym) {
        return savedGym.keys().hasOnly(['userId', 'gymId', 'savedAt'])
          && savedGym.userId == request.auth.uid
          && isText(savedGym.gymId, 1, 128)
          && savedGym.savedAt is int
          && savedGymId == savedGym.userId + '_' + savedGym.gymId;
      }

      allow list: if isUser(resource.data.userId);
      allow get, delete: if isOwnId();
      allow create, update: if isOwnId() && isValidSavedGym(request.resource.data);
    }

    match /gyms/{gymId} {
      allow get: if resource.data.status == 'published' || canManageGym(gymId);
      allow list: if resource.data.status == 'published';
    }

    match /gymDrafts/{gymId} {
      function isOptionalText(value, maxLength) {
        return value == null || isText(value, 0, maxLength);
      }

      function isCoordinate(value, maxDegrees) {
        return value == null || (value is number && value >= -maxDegrees && value <= maxDegrees);
      }

      function isList(value, maxSize) {
        return value is list && value.size() <= maxSize;
      }

      // Rules cannot iterate, so the server validates list items when it applies the draft.
      function isValidDraft(draft) {
        return isText(draft.name, 0, 80)
          && isText(draft.gymType, 1, 40)
          && isText(draft.description, 0, 2000)
          && isText(draft.address, 0, 200)
          && isCoordinate(draft.lat, 90)
          && isCoordinate(draft.lng, 180)
          && isText(draft.countryCode, 2, 2)
          && isText(draft.timeZone, 1, 64)
          && isList(draft.hours, 42)
          && isList(draft.specialHours, 120)
          && isOptionalText(draft.hoursNote, 200)
          && isList(draft.amenities, 60)
          && isOptionalText(draft.phone, 40)
          && draft.showPhone is bool
          && isOptionalText(draft.website, 200)
          && isOptionalText(draft.houseRules, 2000)
          && isOptionalText(draft.wizardStep, 20);
      }

      allow get: if canManageGym(gymId);
      allow update: if canManageGym(gymId)
        && changesOnly([
          'name', 'gymType', 'description', 'address', 'lat', 'lng', 'countryCode', 'timeZone', 'hours',
          'specialHours', 'hoursNote', 'amenities', 'phone', 'showPhone', 'website', 'houseRules', 'wizardStep'
        ])
        && isValidDraft(request.resource.data);
    }

    match /plans/{planId} {
      function isPublicPlan(plan) {
        return plan.status == 'active' && plan.listed == true && getGym(plan.gymId).status == 'published';
      }

      allow read: if canManageGym(resource.data.gymId) || isPublicPlan(resource.data);
    }

    match /threads/{threadId} {
      // The id is gymId_memberId, so both sides can listen before the first message creates the thread.
      allow get: if isUser(threadId.split('_')[1]) || canManageGym(threadId.split('_')[0]);
      allow list: if isUser(resource.data.memberId) || canManageGym(resource.data.gymId);
    }

    match /inboxes/{inboxId} {
      // The id is that of the member or the gym whose unread messages the document counts.
      allow get: if isUser(inboxId) || canManageGym(inboxId);
    }

    match /messages/{messageId} {
      allow read: if isUser(resource.data.memberId) || canManageGym(resource.data.gymId);
    }

    match /{collection}/{documentId} {
      function isOwnerCollection() {
        return collection in [
          'customers', 'customerEvents', 'gymTotals', 'imports', 'reminderRules', 'outreaches', 'deliveries'
        ];
      }

      function isMemberCollection() {
        return collection in ['memberships', 'transactions', 'visits'];
      }

      allow read: if isMemberCollection() && isUser(resource.data.memberUserId);
      allow read: if (isOwnerCollection() || isMemberCollection()) && canManageGym(resource.data.gymId);
    }

    match /gymTotals/{totalsId} {
      // The id starts with gymId_, so the owner can listen before the period's first sale creates it.
      allow get: if canManageGym(totalsId.split('_')[0]);
    }
  }
}
