/** A React Native global that its TypeScript definitions omit. */
declare const performance: {now: () => number};
