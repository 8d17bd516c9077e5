rules_version = '2';

// No client reads or writes a document directly. The functions and the admin
// command line use the Admin SDK, which these rules do not apply to, and each
// function checks the caller's role and ownership itself.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
