import {writeFile} from 'node:fs/promises';
import path from 'node:path';

import {build} from 'esbuild';

import {dependencies} from './package.json';
import type {PassPageAssets} from './src/dependencies';

const SOURCE_DIRECTORY = path.join(__dirname, 'src');
const OUTPUT_DIRECTORY = path.join(__dirname, 'lib');

/** Guests open the pass page on whatever phone they have. */
const BROWSER_TARGETS = ['chrome80', 'safari14.1'];

const bundleForBrowser = async (fileName: string): Promise<string> => {
  const {outputFiles} = await build({
    entryPoints: [path.join(SOURCE_DIRECTORY, 'passPage/browser', fileName)],
    target: BROWSER_TARGETS,
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
};

export const buildPassPageAssets = async (): Promise<PassPageAssets> => ({
  script: await bundleForBrowser('main.ts'),
  styles: await bundleForBrowser('styles.css'),
});

/**
 * Writes functions/lib. Only functions/ is uploaded, so everything but the
 * dependencies in its package.json is bundled in.
 */
export const buildFunctions = async (): Promise<void> => {
  await build({
    entryPoints: [path.join(SOURCE_DIRECTORY, 'index.ts')],
    outdir: OUTPUT_DIRECTORY,
    external: Object.keys(dependencies),
    platform: 'node',
    target: 'node20',
    bundle: true,
  });
  const {script, styles} = await buildPassPageAssets();
  await writeFile(path.join(OUTPUT_DIRECTORY, 'passPage.js'), script);
  await writeFile(path.join(OUTPUT_DIRECTORY, 'passPage.css'), styles);
};
