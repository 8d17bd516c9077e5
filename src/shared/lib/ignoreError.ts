/** A rejection handler for best-effort work that must never block a screen. */
export const ignoreError = (): void => {};
