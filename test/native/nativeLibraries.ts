import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import path from 'node:path';

import {
  OUTPUT_DIRECTORY,
  type Platform,
  runReactNativeCli,
} from './reactNativeCli';
import packageJson from '../../package.json';
import cliConfig from '../../react-native.config';

const hasNativeCode = (packageName: string): boolean =>
  readdirSync(`node_modules/${packageName}`).some(
    entry => entry === 'android' || entry.endsWith('.podspec'),
  );

const isExcluded = (packageName: string, platform: Platform): boolean =>
  packageName === 'react-native' ||
  cliConfig.dependencies[packageName]?.platforms[platform] === null;

const readLinkedLibraries = () =>
  JSON.parse(runReactNativeCli(['config'])).dependencies;

/** Returns the number of libraries that `platform` links. */
export const checkAutolinking = (platform: Platform): number => {
  const libraries = readLinkedLibraries();
  const actualNames = Object.keys(libraries).filter(
    name => libraries[name].platforms[platform],
  );
  const expectedNames = Object.keys(packageJson.dependencies).filter(
    name => hasNativeCode(name) && !isExcluded(name, platform),
  );

  assert.deepEqual(actualNames.sort(), expectedNames.sort());
  return actualNames.length;
};

/** Returns the number of library specs that codegen generated for `platform`. */
export const checkCodegen = (platform: Platform): number => {
  const outputDirectory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedNames = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).map(file => path.basename(file));
  const specNames = Object.values<{root: string}>(
    readLinkedLibraries(),
  ).flatMap(
    ({root}) => require(`${root}/package.json`).codegenConfig?.name ?? [],
  );

  for (const name of specNames) {
    assert(
      generatedNames.includes(`${name}.h`),
      `Codegen wrote no ${name}.h for ${platform}`,
    );
  }
  return specNames.length;
};
