// Checks the parts of a release build that need neither Xcode nor the Android SDK.
import {mkdirSync, rmSync} from 'node:fs';

import {
  checkFirebaseBuilds,
  checkOnlyAppCode,
  checkWorklets,
} from './bundleChecks';
import {checkAutolinking, checkCodegen} from './nativeLibraries';
import {OUTPUT_DIRECTORY, type Platform, PLATFORMS} from './reactNativeCli';
import {buildBundle, compileBytecode, HOST_PLATFORM} from './releaseBundle';

const checkPlatform = (platform: Platform) => {
  const printResult = (result: string) => console.log(`${platform}: ${result}`);

  printResult(`${checkAutolinking(platform)} native libraries autolink`);
  printResult(`codegen generated ${checkCodegen(platform)} specs`);

  const bundle = buildBundle(platform);
  checkOnlyAppCode(bundle);
  checkFirebaseBuilds(bundle);
  printResult(
    `${bundle.sourcePaths.length} modules, with no dev code, login or secret`,
  );
  printResult(`${checkWorklets(bundle)} worklets compiled`);

  const byteCount = compileBytecode(bundle);
  printResult(
    byteCount === null
      ? `bytecode skipped: hermes-compiler has no ${HOST_PLATFORM} binary`
      : `${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
};

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
PLATFORMS.forEach(checkPlatform);
