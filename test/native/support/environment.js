const {testEnvironment} = require('@react-native/jest-preset');

/** Adds `browser`, which selects Firebase's CommonJS builds over its ES modules. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  exportConditions() {
    return [...super.exportConditions(), 'browser'];
  }
};
