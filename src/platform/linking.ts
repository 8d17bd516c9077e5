import {Linking} from 'react-native';

import type {LinkingService} from '@/di';

export const linking: LinkingService = {
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribeToUrls: onUrl => {
    const subscription = Linking.addEventListener('url', ({url}) => onUrl(url));
    return () => subscription.remove();
  },
};
