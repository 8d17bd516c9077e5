import setUpEmulators from './setUpEmulators';
import {addCleanup} from './tearDown';
import {findChromium} from '../browser/findChromium';
import {servePreviewBuild} from '../browser/servePreviewBuild';

/** Builds and serves the preview once per run, while the emulators start. */
export default async function setUpPreview() {
  process.env.CHROMIUM_PATH = findChromium();
  const [preview] = await Promise.all([servePreviewBuild(), setUpEmulators()]);
  addCleanup(preview.stop);
  process.env.PREVIEW_ORIGIN = preview.origin;
}
