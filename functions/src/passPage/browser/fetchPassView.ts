import type {PassView} from '../passView';

const REQUEST_TIMEOUT_MS = 8000;

/** Returns the view of the pass in the URL's fragment, or null on any failure. */
export const fetchPassView = async (): Promise<PassView | null> => {
  // `AbortSignal.timeout` needs Safari 16, which older phones cannot install.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(window.location.pathname, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({linkSecret: window.location.hash.slice(1)}),
      signal: controller.signal,
    });
    return response.ok ? await response.json() : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
};
