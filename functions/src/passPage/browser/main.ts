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
  receivedAtWallMs: 0,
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
    updateState({
      view,
      receivedAtMs: performance.now(),
      receivedAtWallMs: Date.now(),
      isOffline: false,
    });
  } else {
    updateState({isOffline: true});
  }

  const delayMs = getRefreshDelayMs(view);
  if (delayMs !== null && !document.hidden) {
    refreshTimer = window.setTimeout(refreshView, delayMs);
  }
};

/** The monotonic clock can stop while a phone sleeps; the wall clock does not. */
const addSleepTimeToAge = (): void => {
  const wallAgeMs = Date.now() - state.receivedAtWallMs;
  // A negative age means that the clock was changed, so assume the code expired.
  const ageMs = wallAgeMs < 0 ? Infinity : wallAgeMs;
  updateState({
    receivedAtMs: Math.min(state.receivedAtMs, performance.now() - ageMs),
  });
};

document.addEventListener('visibilitychange', () => {
  if (document.hidden) {
    window.clearTimeout(refreshTimer);
  } else {
    addSleepTimeToAge();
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
