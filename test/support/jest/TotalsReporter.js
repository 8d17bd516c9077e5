/** Ends the run with one plain line. A file that fails to run is one failure. */
module.exports = class TotalsReporter {
  onRunComplete(_testContexts, results) {
    const failedCount =
      results.numFailedTests + results.numRuntimeErrorTestSuites;
    // Jest prints its own summary after every custom reporter has run.
    setImmediate(() =>
      console.log(`${results.numPassedTests} passed, ${failedCount} failed`),
    );
  }
};
