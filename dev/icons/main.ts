// Redraws the app icons and the splash screen in the campus's brand colour.
import {execFileSync} from 'node:child_process';

import {campusConfig} from '@campus';

import {drawIcon, MARK_PATH} from './drawIcon';

const BRAND_COLOR = campusConfig.brandColors.light.color;
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_BACKGROUNDS = {light: BRAND_COLOR, dark: 'none', tinted: 'black'};

const drawAndroidIcons = async () => {
  for (const [density, pixelsPerDp] of Object.entries(ANDROID_DENSITIES)) {
    const directory = `android/app/src/main/res/mipmap-${density}`;
    await drawIcon(`${directory}/ic_launcher.png`, {
      sizePx: 48 * pixelsPerDp,
      markScale: 0.66,
      background: BRAND_COLOR,
      isRound: true,
    });
    // Launchers may crop the 108 dp adaptive layer to its central 66 dp.
    await drawIcon(`${directory}/ic_launcher_foreground.png`, {
      sizePx: 108 * pixelsPerDp,
      markScale: 48 / 108,
      background: 'none',
    });
  }
};

/** Xcode derives the smaller sizes. */
const drawIosIcons = async () => {
  const directory = 'ios/Lanyard/Images.xcassets/AppIcon.appiconset';
  for (const [appearance, background] of Object.entries(IOS_BACKGROUNDS)) {
    await drawIcon(`${directory}/${appearance}.png`, {
      sizePx: 1024,
      markScale: 0.75,
      background,
    });
  }
};

const drawSplashScreens = () => {
  execFileSync(
    'react-native-bootsplash',
    [
      'generate',
      MARK_PATH,
      '--platforms=android,ios',
      `--background=${BRAND_COLOR}`,
      '--logo-width=128',
      '--assets-output=.cache/bootsplash',
    ],
    {stdio: 'inherit'},
  );
};

const main = async () => {
  await drawAndroidIcons();
  await drawIosIcons();
  drawSplashScreens();
};

void main();
