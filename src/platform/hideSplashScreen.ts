import BootSplash from 'react-native-bootsplash';

export const hideSplashScreen = (): Promise<void> =>
  BootSplash.hide({fade: true});
