const cleanups: (() => Promise<void>)[] = [];

export const addCleanup = (cleanup: () => Promise<void>) => {
  cleanups.push(cleanup);
};

/** Stops all that the global set-up started. */
export default async function tearDown() {
  await Promise.all(cleanups.splice(0).map(cleanup => cleanup()));
}
