import {createContext, useContext} from 'react';

import type {Profile} from '@contract';

import {useCallableQuery} from './useCallableQuery';

const PROFILE_MAX_AGE_MS = 60_000;

/** Provided by the role guard, which renders no screen without a profile. */
export const ProfileContext = createContext<Profile | null>(null);

export const useProfileQuery = () =>
  useCallableQuery('getProfile', {}, {maxAgeMs: PROFILE_MAX_AGE_MS});

export const useProfile = (): Profile => {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('useProfile was called outside ProfileContext');
  }
  return profile;
};
