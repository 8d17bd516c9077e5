import {execFileSync} from 'node:child_process';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {
  OUTPUT_DIRECTORY,
  type Platform,
  runReactNativeCli,
} from './reactNativeCli';

const HERMESC_DIRECTORIES: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

export const HOST_PLATFORM = `${process.platform}-${process.arch}`;

export interface Bundle {
  filePath: string;
  code: string;
  /** The bundled modules, relative to the project root. */
  sourcePaths: string[];
}

export const buildBundle = (platform: Platform): Bundle => {
  const filePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode do not minify for Hermes either.
    '--minify=false',
    // A stale cache can silently leave worklets uncompiled.
    '--reset-cache',
    `--bundle-output=${filePath}`,
    `--sourcemap-output=${filePath}.map`,
  ]);

  const {sources} = JSON.parse(readFileSync(`${filePath}.map`, 'utf8'));
  return {
    filePath,
    code: readFileSync(filePath, 'utf8'),
    sourcePaths: sources.map((source: string) => path.relative('.', source)),
  };
};

/** Returns the size in bytes, or null if Hermes has no compiler for this host. */
export const compileBytecode = ({filePath}: Bundle): number | null => {
  const compilerDirectory = HERMESC_DIRECTORIES[HOST_PLATFORM];
  if (!compilerDirectory) {
    return null;
  }
  const outputPath = `${filePath}.hbc`;
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${compilerDirectory}/hermesc`,
    [
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-w',
      `-out=${outputPath}`,
      filePath,
    ],
  );
  return statSync(outputPath).size;
};
