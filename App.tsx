import {useEffect} from 'react';

import {LanyardApp, SetupRequiredScreen} from '@/app';
import {createPhoneServices} from '@/platform/createPhoneServices';
import {findMissingSettings} from '@/platform/findMissingSettings';
import {campusConfig} from '@campus';

const services = createPhoneServices(campusConfig);

export const App = () => {
  const missingSettings = findMissingSettings(campusConfig);
  const isConfigured = missingSettings.length === 0;

  useEffect(() => {
    // `LanyardApp` hides the splash screen itself, once its first screen is ready.
    if (!isConfigured) {
      void services.hideSplashScreen();
    }
  }, [isConfigured]);

  return isConfigured ? (
    <LanyardApp services={services} />
  ) : (
    <SetupRequiredScreen missingSettings={missingSettings} />
  );
};
