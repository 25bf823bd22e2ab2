rules_version = '2';

// Everything that is not allowed here is denied. Clients write only what their user owns.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function getStaff() {
      return get(/databases/$(database)/documents/staff/$(request.auth.uid)).data;
    }

    // The token and the staff document must agree, so a revoked grant stops working at once.
    function isStaff() {
      return request.auth != null
        && request.auth.token.get('tenantId', null) != null
        && request.auth.token.tenantId == getStaff().tenantId;
    }

    function hasRole(role) {
      return isStaff() && role in request.auth.token.roles && role in getStaff().roles;
    }

    function isTenantAdmin(tenantId) {
      return hasRole('tenantAdmin') && request.auth.token.tenantId == tenantId;
    }

    function isDepartmentAdmin(departmentId) {
      return hasRole('admin') && departmentId in getStaff().adminDepartmentIds;
    }

    function isDesigner(departmentId) {
      return hasRole('designer') && departmentId in getStaff().designerDepartmentIds;
    }

    function isApplicantSide(application) {
      return isUser(application.applicantUid) || (isUser(application.operatorUid) && hasRole('operator'));
    }

    function isInvolvedStaff(application) {
      return (isStaff() && application.officeKeys.hasAny(getStaff().officeKeys))
        || isDepartmentAdmin(application.departmentId);
    }

    function isInOwnQueue(application) {
      return isStaff()
        && (application.queueKey in getStaff().queueKeys || application.escalationQueueKey in getStaff().queueKeys);
    }

    function getApplication(applicationId) {
      return get(/databases/$(database)/documents/applications/$(applicationId)).data;
    }

    function canReadApplication(application) {
      return isApplicantSide(application) || isInvolvedStaff(application);
    }

    // Staff do not see the internal record of their own application.
    function canReadInternalData(application) {
      return isInvolvedStaff(application) && !isUser(application.applicantUid);
    }

    function getChangedKeys() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isValidPerson(person) {
      return person.get('name', '') is string && person.get('name', '').size() <= 120
        && (person.get('dob', null) == null || person.dob.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'))
        && person.get('gender', null) in [null, 'female', 'male', 'transgender'];
    }

    match /tenants/{tenantId} {
      allow read: if true;
    }

    match /departments/{departmentId} {
      allow read: if true;
    }

    match /offices/{officeId} {
      allow read: if true;
    }

    match /services/{serviceId} {
      allow read: if true;

      match /versions/{version} {
        allow read: if true;
      }
    }

    match /endpoints/{endpointId} {
      allow read: if isTenantAdmin(resource.data.tenantId)
        || (hasRole('designer') && request.auth.token.tenantId == resource.data.tenantId);
    }

    match /users/{uid} {
      function isValidProfile(profile) {
        return profile.uid == uid && profile.formatVersion == 1
          && isValidPerson(profile)
          && profile.get('language', 'en') in ['en', 'hi', 'mr', 'ta'];
      }

      // The owner can clear identityVerified and never set it. Editing the matched details must clear it.
      function keepsIdentityHonest(profile) {
        return profile.get('identityVerified', false) == false
          || !getChangedKeys().hasAny(['name', 'dob', 'gender', 'identityVerified']);
      }

      allow get: if isUser(uid);
      allow create: if isUser(uid) && isValidProfile(request.resource.data)
        && request.resource.data.keys().hasOnly(['formatVersion', 'uid', 'name', 'dob', 'gender', 'language', 'identityVerified'])
        && request.resource.data.get('identityVerified', false) == false;
      allow update: if isUser(uid) && isValidProfile(request.resource.data)
        && getChangedKeys().hasOnly(['name', 'dob', 'gender', 'language', 'identityVerified'])
        && keepsIdentityHonest(request.resource.data);

      match /drafts/{draftId} {
        // Submit checks the answers. This checks what the server's queries and the other phone's sync rely on.
        function isValidDraft(draft) {
          return draft.keys().hasOnly(['formatVersion', 'id', 'tenantId', 'serviceId', 'version', 'values', 'fileIds',
              'mode', 'walkIn', 'deliveryMode', 'eligibilityAnswers', 'identity', 'signature', 'isEdited', 'hasConflict',
              'updatedAt', 'revision', 'writerId'])
            && draft.formatVersion == 1 && draft.id == draftId
            && draft.serviceId is string && draft.version is int && draft.revision is int
            && draft['values'] is map
            && draft.fileIds is list && draft.fileIds.size() <= 200;
        }

        allow read, delete: if isUser(uid);
        allow create, update: if isUser(uid) && isValidDraft(request.resource.data);
      }

      match /beneficiaries/{beneficiaryId} {
        function isValidBeneficiary(beneficiary) {
          return beneficiary.keys().hasOnly(['formatVersion', 'id', 'name', 'dob', 'gender'])
            && beneficiary.formatVersion == 1 && beneficiary.id == beneficiaryId
            && beneficiary.name != '' && isValidPerson(beneficiary);
        }

        allow read, delete: if isUser(uid);
        allow create, update: if isUser(uid) && isValidBeneficiary(request.resource.data);
      }

      match /subscriptions/{subscriptionId} {
        function isValidSubscription(subscription) {
          return subscription.keys().hasOnly(['formatVersion', 'id', 'uid', 'targetType', 'targetId', 'targetName', 'channels'])
            && subscription.formatVersion == 1 && subscription.id == subscriptionId && subscription.uid == uid
            && subscription.targetName is string && subscription.targetName.size() <= 1000
            && subscriptionId == subscription.targetType + '_' + subscription.targetId
            && subscription.channels.hasOnly(['push', 'sms', 'email']) && subscription.channels.size() <= 3
            && (subscription.targetType == 'service'
              || (subscription.targetType == 'application' && isApplicantSide(getApplication(subscription.targetId))));
        }

        allow read, delete: if isUser(uid);
        allow create, update: if isUser(uid) && isValidSubscription(request.resource.data);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(uid);
        allow update: if isUser(uid) && getChangedKeys().hasOnly(['read', 'acknowledged'])
          && request.resource.data.read is bool
          && request.resource.data.get('acknowledged', false) is bool;
      }
    }

    match /staff/{uid} {
      allow read: if isUser(uid) || isTenantAdmin(resource.data.tenantId);
    }

    match /applications/{applicationId} {
      allow read: if canReadApplication(resource.data) || isInOwnQueue(resource.data);

      match /actions/{actionId} {
        allow read: if canReadApplication(getApplication(applicationId));
      }

      match /notes/{actionId} {
        allow read: if canReadInternalData(getApplication(applicationId));
      }
    }

    match /officialData/{applicationId} {
      allow get: if canReadInternalData(getApplication(applicationId));
    }

    match /documents/{documentId} {
      allow read: if canReadApplication(getApplication(resource.data.applicationId));
    }

    match /payments/{paymentId} {
      allow read: if isUser(resource.data.walletUid)
        || canReadApplication(getApplication(resource.data.applicationId));
    }

    match /wallets/{uid} {
      allow read: if isUser(uid) || isTenantAdmin(resource.data.tenantId);

      match /ledger/{sequence} {
        allow read: if isUser(uid) || isTenantAdmin(resource.data.tenantId);
      }
    }

    match /handovers/{documentId} {
      allow read: if (isUser(resource.data.staffUid) && isStaff())
        || canReadApplication(getApplication(resource.data.applicationId));
    }

    match /feedback/{applicationId} {
      allow get: if canReadApplication(getApplication(applicationId));
    }

    match /dailyTotals/{totalsId} {
      allow read: if isDepartmentAdmin(resource.data.departmentId);
    }

    match /exports/{exportId} {
      allow read: if hasRole('admin') && resource.data.departmentIds.hasAny(getStaff().adminDepartmentIds);

      match /parts/{partNumber} {
        allow read: if hasRole('admin')
          && isUser(get(/databases/$(database)/documents/exports/$(exportId)).data.requestedByUid);
      }
    }

    match /definitionDrafts/{draftId} {
      function isOwnedDraft(draft) {
        return isUser(draft.ownerUid) && isDesigner(draft.departmentId);
      }

      allow read: if isDesigner(resource.data.departmentId);
      allow create: if isOwnedDraft(request.resource.data);
      allow update: if isOwnedDraft(resource.data) && isOwnedDraft(request.resource.data);
      allow delete: if isOwnedDraft(resource.data);
    }
  }
}
