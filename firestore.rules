rules_version = '2';

// Everything that is not allowed here is denied, so only the Admin SDK can write an entitlement, delete a
// document, or reach accounts, signInCodes and rateLimits.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid}/{collectionName}/{documentId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // No rule compares against the stored document: a transaction that lost a race would be denied
      // instead of retried.
      function isValidRecord(record) {
        return collectionName in ['expenses', 'income', 'trips', 'drafts', 'categories', 'keywordRules',
            'clients', 'payers', 'templates', 'assets', 'homeOffice', 'k1', 'payments', 'profile', 'counters']
          && record.keys().hasOnly(['data', 'deleted', 'updatedAt', 'changeIds', 'sequence'])
          && record.data is map && record.deleted is bool && record.updatedAt is int
          && record.changeIds is list && record.sequence is int;
      }

      function isValidHead(head) {
        return collectionName == 'sync' && documentId == 'head'
          && head.keys().hasOnly(['sequence']) && head.sequence is int;
      }

      allow read: if isOwner();
      allow create, update: if isOwner() && isValidRecord(request.resource.data);
      // Only the server creates the head, so no phone can push to a deleted account.
      allow update: if isOwner() && isValidHead(request.resource.data);
    }
  }
}
