import {getReactNativePersistence} from 'firebase/auth';

import type {Services} from '@/di';
import type {CampusConfig} from '@contract';

import {useCameraAccess} from './camera/useCameraAccess';
import {Viewfinder} from './camera/Viewfinder';
import {clock} from './clock';
import {createBrightnessService} from './createBrightnessService';
import {credentialStorage, deleteCredentials} from './credentialStorage';
import {connectFirebase} from './firebase/connectFirebase';
import {createFirebaseServices} from './firebase/createFirebaseServices';
import {haptics} from './haptics';
import {hideSplashScreen} from './hideSplashScreen';
import {isForeground} from './isForeground';
import {linking} from './linking';
import {observeIsOnline} from './observeIsOnline';
import {share} from './share';
import {storage} from './storage';

export const createPhoneServices = (
  campus: CampusConfig,
  openConnection = connectFirebase,
): Services => {
  const {auth, functions} = createFirebaseServices(() =>
    openConnection(
      campus.firebase,
      getReactNativePersistence(credentialStorage),
    ),
  );

  // The SDK queues a sign-out behind its start-up request, which can take 60 s
  // on a bad network. The credentials must be gone if the app closes sooner.
  const signOut = async () => {
    await Promise.all([deleteCredentials(), auth.signOut()]);
  };

  return {
    campus,
    auth: {...auth, signOut},
    functions,
    storage,
    clock,
    isOnline: observeIsOnline(),
    isForeground,
    camera: {useCameraAccess, Viewfinder},
    brightness: createBrightnessService(),
    share,
    haptics,
    linking,
    hideSplashScreen,
  };
};
