// firebase-functions reads all of this once, so import this module before it.

// The Functions emulator's own settings. Without them the Admin SDK checks each
// ID token for revocation against the Auth emulator, which production does not.
process.env.FIREBASE_DEBUG_MODE = 'true';
process.env.FIREBASE_DEBUG_FEATURES = JSON.stringify({
  skipTokenVerification: true,
});

// The SDK writes a debug line for every callable request.
console.debug = () => {};
