const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);

const INITIAL_TIME_ZONE = process.env.TZ;

/** Adds the global `setTimeZone(name)`. A test's own `process.env` is a copy, which `Date` does not read. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    if (INITIAL_TIME_ZONE === undefined) delete process.env.TZ;
    else process.env.TZ = INITIAL_TIME_ZONE;
    await super.teardown();
  }
};
