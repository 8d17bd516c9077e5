import {createElement} from 'react';
import {createRoot} from 'react-dom/client';

const MIN_WORKBENCH_WIDTH = 900;

const isPhone =
  new URLSearchParams(window.location.search).has('phoneId') ||
  window.innerWidth < MIN_WORKBENCH_WIDTH;

// A phone has its fonts at launch, so no text is laid out before they load.
const [{Page}] = await Promise.all([
  isPhone ? import('./phone/main') : import('./workbench/main'),
  Promise.all([...document.fonts].map(font => font.load())),
]);

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(container).render(createElement(Page));
