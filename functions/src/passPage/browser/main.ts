import type {PassView} from '../passView';
import {fetchPassView} from './fetchPassView';
import {getPageContent, type PageState} from './pageContent';
import {renderPage} from './renderPage';

const RENDER_INTERVAL_MS = 250;
const RETRY_DELAY_MS = 5000;
const CHECKED_IN_POLL_DELAY_MS = 30_000;

let state: PageState = {
  view: null,
  receivedAtMs: 0,
  isAgeUnknown: false,
  isOffline: false,
};
let latestRequestNumber = 0;
let refreshTimer: number | undefined;

const renderState = (): void =>
  renderPage(getPageContent(state, performance.now()));

const updateState = (changes: Partial<PageState>): void => {
  state = {...state, ...changes};
  renderState();
};

/** Returns null for a status that is final. An officer can undo a check-in. */
const getRefreshDelayMs = (view: PassView | null): number | null => {
  if (!view) {
    return RETRY_DELAY_MS;
  }
  if (view.status === 'unused') {
    return view.code.refreshInMs;
  }
  return view.status === 'checked_in' ? CHECKED_IN_POLL_DELAY_MS : null;
};

const refreshView = async (): Promise<void> => {
  window.clearTimeout(refreshTimer);
  latestRequestNumber += 1;
  const requestNumber = latestRequestNumber;
  const view = await fetchPassView();
  if (requestNumber !== latestRequestNumber) {
    return;
  }

  if (view) {
    const receivedAtMs = performance.now();
    updateState({view, receivedAtMs, isAgeUnknown: false, isOffline: false});
  } else {
    updateState({isOffline: true});
  }

  const delayMs = getRefreshDelayMs(view);
  if (delayMs !== null && !document.hidden) {
    refreshTimer = window.setTimeout(refreshView, delayMs);
  }
};

document.addEventListener('visibilitychange', () => {
  if (document.hidden) {
    window.clearTimeout(refreshTimer);
  } else {
    updateState({isAgeUnknown: true});
    void refreshView();
  }
});
window.addEventListener('online', refreshView);
window.addEventListener('offline', () => updateState({isOffline: true}));
// Opening another pass's link in the same tab changes only the fragment.
window.addEventListener('hashchange', () => window.location.reload());

window.setInterval(renderState, RENDER_INTERVAL_MS);
renderState();
void refreshView();
