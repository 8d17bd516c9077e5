import {execFileSync} from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT_DIRECTORY = '.cache/native';

/** Returns the command's standard output, and throws if it fails. */
export const runReactNativeCli = (args: string[]): string =>
  execFileSync('react-native', args, {encoding: 'utf8', stdio: 'pipe'});
