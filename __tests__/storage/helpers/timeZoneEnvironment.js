const PresetEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// A test sees only a copy of process.env, so it cannot set the time zone itself.
module.exports = class extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.firstZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = this.firstZone;
    await super.teardown();
  }
};
