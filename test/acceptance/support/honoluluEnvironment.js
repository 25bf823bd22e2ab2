const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** A phone set to UTC−10. A test file cannot set this itself, since its `process.env` is a copy. */
module.exports = class HonoluluEnvironment extends ReactNativeEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    process.env.TZ = 'Pacific/Honolulu';
    await super.setup();
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
