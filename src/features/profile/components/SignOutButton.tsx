import {useState} from 'react';

import {Button, ConfirmSheet} from '@/shared/design-system';
import {useSessionManager} from '@/shared/session';

export const SignOutButton = () => {
  const sessionManager = useSessionManager();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Sign out"
        variant="tinted"
        tone="red"
        icon="log-out-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message="Your card and all saved data will be removed from this phone. You need a connection to sign in again."
          confirmLabel="Sign out"
          cancelLabel="Stay signed in"
          onConfirm={() => sessionManager.signOut()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
